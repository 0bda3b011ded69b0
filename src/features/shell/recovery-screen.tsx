import { type ReactElement, useState } from "react";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { ScreenBody } from "@/components/screen/screen-body";
import { ScreenFrame } from "@/components/screen/screen-frame";
import { ExitDialog } from "@/features/session/exit-dialog";
import { useIsCollective } from "@/features/session/use-is-collective";
import { useTranslator } from "@/i18n/use-translator";

/** Replaces the navigator after a screen throws, so the crisis notice is text here and not a link. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslator();
  // A retry leads to Home, and a participant may be holding the phone.
  const isCollective = useIsCollective();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  return (
    <ScreenFrame>
      <ScreenBody isCentered>
        <EmptyState icon="leaf-outline" title={t("recovery.title")} body={t("recovery.body")}>
          <Button
            label={t("common.retry")}
            onPress={isCollective ? () => setIsConfirmingExit(true) : onRetry}
          />
        </EmptyState>
        <AppText variant="small" tone="muted" className="max-w-[360px] self-center text-center">
          {t("help.notice")}
        </AppText>
      </ScreenBody>
      {isConfirmingExit && <ExitDialog onConfirm={onRetry} onCancel={() => setIsConfirmingExit(false)} />}
    </ScreenFrame>
  );
}
