import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { useTranslator } from "@/i18n/use-translator";

import { ScreenBody } from "./screen-body";
import { ScreenFrame } from "./screen-frame";

export function NotFoundScreen({ subject }: { subject: "board" | "recovery" }): ReactElement {
  const { t } = useTranslator();
  return (
    <ScreenFrame>
      <ScreenBody isCentered>
        <EmptyState
          icon="compass-outline"
          title={t(`${subject}.notFoundTitle`)}
          body={t(`${subject}.notFoundBody`)}
        >
          <Button label={t("common.goHome")} onPress={() => router.dismissTo("/")} />
        </EmptyState>
      </ScreenBody>
    </ScreenFrame>
  );
}
