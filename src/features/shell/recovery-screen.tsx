import type { ReactElement } from "react";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { useTranslator } from "@/i18n/use-translator";

/** Replaces the navigator after a screen throws, so the crisis notice is text here and not a link. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslator();
  return (
    <ScreenFrame>
      <ScreenBody isCentered>
        <EmptyState icon="leaf-outline" title={t("recovery.title")} body={t("recovery.body")}>
          <Button label={t("recovery.action")} onPress={onRetry} />
        </EmptyState>
        <AppText variant="small" tone="muted" className="max-w-[360px] self-center text-center">
          {t("help.notice")}
        </AppText>
      </ScreenBody>
    </ScreenFrame>
  );
}
