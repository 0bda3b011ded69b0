import { type Draft, getSelections, MAX_SELECTION_COUNT, type Selection, type Session } from "./session";
import { CARD_STEPS, isSkipCardId, type Step } from "./steps";
import { isBlank } from "./text";

export type SelectionIdentity = Pick<Selection, "id" | "createdAt">;

export function getCurrentSelections(draft: Draft): Selection[] {
  return getSelections(draft, draft.currentStep, draft.currentParticipantId);
}

export function isCardSelected(draft: Draft, cardId: string): boolean {
  return getCurrentSelections(draft).some((selection) => selection.cardId === cardId);
}

export function hasTypedText(selection: Selection): boolean {
  return !isBlank(selection.note) || !isBlank(selection.customText);
}

/** Returns the selections of the current turn that toggling `cardId` removes. */
export function getRemovedSelections(draft: Draft, cardId: string): Selection[] {
  const selections = getCurrentSelections(draft);
  if (isCardSelected(draft, cardId)) return selections.filter((selection) => selection.cardId === cardId);
  if (draft.currentStep === 7 || isSkipCardId(cardId)) return selections;
  return selections.filter((selection) => isSkipCardId(selection.cardId));
}

export function exceedsSelectionLimit(draft: Draft, cardId: string): boolean {
  return (
    getCurrentSelections(draft).length >= MAX_SELECTION_COUNT &&
    getRemovedSelections(draft, cardId).length === 0
  );
}

export function getSelectionLimit(step: Step): number {
  return step === 7 ? 1 : MAX_SELECTION_COUNT;
}

/** Returns whether every turn of `session` is within its limit and repeats no card. Empty turns are allowed. */
export function areSelectionsAllowed(session: Session): boolean {
  return session.participants.every(({ id }) =>
    CARD_STEPS.every((step) => {
      const cardIds = getSelections(session, step, id).map(({ cardId }) => cardId);
      return cardIds.length <= getSelectionLimit(step) && new Set(cardIds).size === cardIds.length;
    }),
  );
}

export function toggleSelection(draft: Draft, cardId: string, identity: SelectionIdentity): Draft {
  const { currentStep: step, currentParticipantId: participantId } = draft;
  if (step === 1 || exceedsSelectionLimit(draft, cardId)) return draft;
  const removedSelections = getRemovedSelections(draft, cardId);
  const selections = draft.selections.filter((selection) => !removedSelections.includes(selection));
  if (!isCardSelected(draft, cardId)) selections.push({ ...identity, participantId, step, cardId });
  return { ...draft, selections };
}

export function removeSelection(draft: Draft, selectionId: string): Draft {
  return { ...draft, selections: draft.selections.filter(({ id }) => id !== selectionId) };
}

export function setNote(draft: Draft, selectionId: string, note: string): Draft {
  return updateSelection(draft, selectionId, { note: note || undefined });
}

/** Makes `customText` the current participant's closing phrase. A note on the previous phrase is kept. */
export function setCustomPhrase(draft: Draft, customText: string, identity: SelectionIdentity): Draft {
  const participantId = draft.currentParticipantId;
  const [phrase] = getSelections(draft, 7, participantId);
  if (phrase === undefined) {
    return {
      ...draft,
      selections: [...draft.selections, { ...identity, participantId, step: 7, customText }],
    };
  }
  if (customText === "" && isBlank(phrase.note)) return removeSelection(draft, phrase.id);
  return updateSelection(draft, phrase.id, { cardId: undefined, customText });
}

function updateSelection(draft: Draft, selectionId: string, changes: Partial<Selection>): Draft {
  return {
    ...draft,
    selections: draft.selections.map((selection) =>
      selection.id === selectionId ? { ...selection, ...changes } : selection,
    ),
  };
}
