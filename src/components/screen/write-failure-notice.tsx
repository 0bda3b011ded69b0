import type { ReactElement } from "react";

import { Notice } from "@/components/notice";
import { TextButton } from "@/components/text-button";
import { useTranslator } from "@/i18n/use-translator";
import { retryDocuments } from "@/store/storage-actions";
import { useSomeDocumentMatches, useStores } from "@/store/stores-provider";

import { ContentColumn } from "./content-column";

export function WriteFailureNotice(): ReactElement | null {
  const { t } = useTranslator();
  const stores = useStores();
  const hasUnsavedValue = useSomeDocumentMatches((state) => state.hasUnsavedValue);
  if (!hasUnsavedValue) return null;
  return (
    <ContentColumn className="pt-2">
      <Notice message={t("storage.writeFailed")}>
        <TextButton label={t("common.retry")} onPress={() => void retryDocuments(stores)} />
      </Notice>
    </ContentColumn>
  );
}
