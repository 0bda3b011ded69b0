import { getSelectionLabel } from "@/components/card/card-appearance";
import type { Selection } from "@/domain/session";
import { useTranslator } from "@/i18n/use-translator";

import { useBoard } from "./board-context";

interface SelectionDescription {
  label: string;
  isShared: boolean;
  /** The label, the meaning of the shared badge and the note, for screen readers. */
  accessibleName: string;
}

export function useSelectionDescription(selection: Selection): SelectionDescription {
  const translator = useTranslator();
  const isShared = useBoard().sharedCardIds.has(selection.cardId);
  const label = getSelectionLabel(selection, translator);
  const parts = [label, isShared && translator.t("board.sharedBadge"), selection.note];
  return { label, isShared, accessibleName: parts.filter(Boolean).join(". ") };
}
