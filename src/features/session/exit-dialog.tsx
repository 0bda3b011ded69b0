import type { ReactElement } from "react";

import { ConfirmDialog } from "@/components/confirm-dialog";
import { useTranslator } from "@/i18n/use-translator";

interface ExitDialogProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ExitDialog({ onConfirm, onCancel }: ExitDialogProps): ReactElement {
  const { t } = useTranslator();
  return (
    <ConfirmDialog
      title={t("session.handBackTitle")}
      body={t("session.handBackBody")}
      actions={[{ label: t("session.handBackConfirm"), onPress: onConfirm }]}
      cancelLabel={t("session.handBackCancel")}
      onCancel={onCancel}
    />
  );
}
