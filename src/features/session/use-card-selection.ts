import { useCallback, useState } from "react";
import { Keyboard } from "react-native";

import type { Card } from "@/content/card";
import { triggerHaptic } from "@/design-system/haptics";
import {
  exceedsSelectionLimit,
  getRemovedSelections,
  hasTypedText,
  isCardSelected,
  removeSelection,
  toggleSelection,
  triggersUrgentCareNotice,
} from "@/domain/selections";
import type { Selection } from "@/domain/session";
import { createSelectionIdentity } from "@/store/ids";
import { useStores } from "@/store/stores-provider";

export type StepNotice = "limit" | "urgentCare";

type ChangeKind = "remove" | "replace";

interface CardSelection {
  toggleCard: (card: Card) => void;
  requestSelectionRemoval: (selection: Selection) => void;
  notice?: StepNotice;
  /** Set while a change that would remove typed text waits for an answer. */
  removalConfirmation?: { kind: ChangeKind; onConfirm: () => void; onCancel: () => void };
}

export function useCardSelection(positionKey: string | undefined): CardSelection {
  const { draft } = useStores();
  const [notice, setNotice] = useState<StepNotice>();
  const [pendingChange, setPendingChange] = useState<{ kind: ChangeKind; apply: () => void }>();
  const [noticePositionKey, setNoticePositionKey] = useState(positionKey);
  if (noticePositionKey !== positionKey) {
    setNoticePositionKey(positionKey);
    setNotice(undefined);
  }

  const requestChange = useCallback((kind: ChangeKind, removedSelections: Selection[], apply: () => void) => {
    if (removedSelections.some(hasTypedText)) setPendingChange({ kind, apply });
    else apply();
  }, []);

  const toggleCard = useCallback(
    (card: Card) => {
      // The search keyboard would cover the selection bar.
      Keyboard.dismiss();
      const { value } = draft.getState();
      if (value === null) return;
      if (exceedsSelectionLimit(value, card.id)) return setNotice("limit");
      const kind = isCardSelected(value, card.id) ? "remove" : "replace";
      requestChange(kind, getRemovedSelections(value, card.id), () => {
        triggerHaptic();
        setNotice(triggersUrgentCareNotice(value, card) ? "urgentCare" : undefined);
        draft.update((current) => toggleSelection(current, card, createSelectionIdentity()));
      });
    },
    [draft, requestChange],
  );

  function requestSelectionRemoval(selection: Selection): void {
    requestChange("remove", [selection], () => {
      setNotice(undefined);
      draft.update((current) => removeSelection(current, selection.id));
    });
  }

  return {
    toggleCard,
    requestSelectionRemoval,
    notice,
    removalConfirmation: pendingChange && {
      kind: pendingChange.kind,
      onCancel: () => setPendingChange(undefined),
      onConfirm() {
        setPendingChange(undefined);
        pendingChange.apply();
      },
    },
  };
}
