import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { useNavigateHome } from "@/components/hooks/use-navigate-back";
import { useTranslator } from "@/i18n/use-translator";

import { ScreenBody } from "./screen-body";
import { ScreenFrame } from "./screen-frame";

interface NotFoundScreenProps {
  /** The defaults describe an unmatched route. */
  title?: string;
  body?: string;
}

export function NotFoundScreen({ title, body }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslator();
  const navigateHome = useNavigateHome();
  return (
    <ScreenFrame>
      <ScreenBody isCentered>
        <EmptyState
          icon="compass-outline"
          title={title ?? t("recovery.notFoundTitle")}
          body={body ?? t("recovery.notFoundBody")}
        >
          <Button label={t("common.goHome")} onPress={navigateHome} />
        </EmptyState>
      </ScreenBody>
    </ScreenFrame>
  );
}
