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
      title={t("session.exitTitle")}
      body={t("session.exitBody")}
      actions={[{ label: t("session.exitConfirm"), onPress: onConfirm }]}
      cancelLabel={t("session.exitCancel")}
      onCancel={onCancel}
    />
  );
}
