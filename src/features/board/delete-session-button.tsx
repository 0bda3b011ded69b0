import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/button";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { useAsyncAction } from "@/components/hooks/use-async-action";
import { Notice } from "@/components/notice";
import { useTranslator } from "@/i18n/use-translator";

export function DeleteSessionButton({ onDelete }: { onDelete: () => Promise<void> }): ReactElement {
  const { t } = useTranslator();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(onDelete);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.run();
  }

  return (
    <View className="w-full max-w-[400px] gap-2 self-center pb-10 pt-4">
      <Button
        label={t("board.delete")}
        variant="dangerOutline"
        icon="trash-outline"
        isBusy={deletion.isRunning}
        onPress={() => setIsConfirming(true)}
      />
      {deletion.hasFailed && <Notice message={t("board.deleteFailed")} />}
      {isConfirming && (
        <ConfirmDialog
          title={t("board.deleteTitle")}
          body={t("board.deleteBody")}
          actions={[{ label: t("common.delete"), variant: "danger", onPress: confirmDeletion }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
