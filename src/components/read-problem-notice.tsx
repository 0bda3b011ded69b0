import { type ReactElement, useState } from "react";
import { useStore } from "zustand";

import { useTranslator } from "@/i18n/use-translator";
import { discardUnreadableDocuments, retryAllReads } from "@/store/storage-actions";
import { useHistory, useSomeDocumentMatches, useStores } from "@/store/stores-provider";

import { ConfirmDialog } from "./confirm-dialog";
import { Notice } from "./notice";
import { TextButton } from "./text-button";

/** Says that stored data could not be read, and offers to read it again. */
export function ReadProblemNotice(): ReactElement | null {
  const { t } = useTranslator();
  const stores = useStores();
  const unreadableCount = useHistory((history) => history.unreadableCount);
  const hasKeyListFailed = useHistory((history) => history.hasKeyListFailed);
  const hasDocumentProblem = useSomeDocumentMatches(({ readProblem }) => readProblem !== null);
  const canDiscard = useSomeDocumentMatches(({ readProblem }) => readProblem === "failed");
  const dismissedSessionCount = useStore(stores.dismissedSessionCount);
  // Any other problem blocks saving or hides all history, so its dismissal applies to this screen only.
  const [isDismissedLocally, setIsDismissedLocally] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const message = [
    (hasDocumentProblem || hasKeyListFailed) && !isDismissedLocally && t("storage.readProblem"),
    unreadableCount > dismissedSessionCount && t("storage.unreadableSessions", { count: unreadableCount }),
  ]
    .filter(Boolean)
    .join(" ");
  if (message === "") return null;

  function dismissMessage(): void {
    setIsDismissedLocally(hasDocumentProblem || hasKeyListFailed);
    stores.dismissedSessionCount.setState(unreadableCount);
  }

  function discardUnreadableValues(): void {
    setIsConfirmingDiscard(false);
    void discardUnreadableDocuments(stores);
  }

  return (
    <>
      <Notice message={message}>
        {canDiscard && (
          <TextButton
            tone="danger"
            label={t("storage.discardAction")}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
        <TextButton label={t("storage.dismiss")} onPress={dismissMessage} />
        <TextButton label={t("common.retry")} onPress={() => void retryAllReads(stores)} />
      </Notice>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t("storage.discardTitle")}
          body={t("storage.discardBody")}
          actions={[{ label: t("common.discard"), variant: "danger", onPress: discardUnreadableValues }]}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
