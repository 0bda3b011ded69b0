import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { useNavigateHome } from "@/components/use-navigate-back";
import { useTranslator } from "@/i18n/use-translator";

import { ScreenBody } from "./screen-body";
import { ScreenFrame } from "./screen-frame";

export function NotFoundScreen({ subject }: { subject: "board" | "recovery" }): ReactElement {
  const { t } = useTranslator();
  const navigateHome = useNavigateHome();
  return (
    <ScreenFrame>
      <ScreenBody isCentered>
        <EmptyState
          icon="compass-outline"
          title={t(`${subject}.notFoundTitle`)}
          body={t(`${subject}.notFoundBody`)}
        >
          <Button label={t("common.goHome")} onPress={navigateHome} />
        </EmptyState>
      </ScreenBody>
    </ScreenFrame>
  );
}
