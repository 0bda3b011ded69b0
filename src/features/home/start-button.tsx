import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { Button } from "@/components/button";
import { ConfirmDialog } from "@/components/confirm-dialog";
import { useTranslator } from "@/i18n/use-translator";
import { retryDocuments } from "@/store/storage-actions";
import { useHasDraft, useStores } from "@/store/stores-provider";

/** Only one draft may exist, so an existing or unreadable one has to be continued or discarded first. */
export function StartButton({ label }: { label: string }): ReactElement {
  const { t } = useTranslator();
  const stores = useStores();
  const hasDraft = useHasDraft();
  const isDraftUnreadable = useStore(stores.draft, ({ readProblem }) => readProblem === "failed");
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openSession(): void {
    setIsDialogOpen(false);
    router.navigate("/session");
  }

  async function retryDraftRead(): Promise<void> {
    await retryDocuments(stores);
    const { value, readProblem } = stores.draft.getState();
    if (value === null && readProblem !== "failed") openSession();
  }

  function discardAndStart(): void {
    void (isDraftUnreadable ? stores.draft.discardUnreadableValue() : stores.draft.discard());
    openSession();
  }

  return (
    <>
      <Button
        label={label}
        variant={hasDraft ? "outline" : "primary"}
        onPress={hasDraft || isDraftUnreadable ? () => setIsDialogOpen(true) : openSession}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t(isDraftUnreadable ? "home.unreadableDraftTitle" : "home.draftExistsTitle")}
          body={t(isDraftUnreadable ? "home.unreadableDraftBody" : "home.draftExistsBody")}
          actions={[
            isDraftUnreadable
              ? { label: t("common.retry"), onPress: () => void retryDraftRead() }
              : { label: t("common.continue"), onPress: openSession },
            { label: t("home.discardAndStart"), variant: "dangerOutline", onPress: discardAndStart },
          ]}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
