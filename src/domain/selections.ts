import { type Draft, getSelections, MAX_SELECTION_COUNT, type Selection, type Session } from "./session";
import { CARD_STEPS, isSkipCardId, SITUATION_STEP, type Step, STEP_BY_DECK } from "./steps";
import { isBlank } from "./text";

export type SelectionIdentity = Pick<Selection, "id" | "createdAt">;

interface SelectableCard {
  id: string;
  hasUrgentCareNotice?: boolean;
}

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
  if (draft.currentStep === STEP_BY_DECK.phrase || isSkipCardId(cardId)) return selections;
  return selections.filter((selection) => isSkipCardId(selection.cardId));
}

export function exceedsSelectionLimit(draft: Draft, cardId: string): boolean {
  return (
    getCurrentSelections(draft).length >= MAX_SELECTION_COUNT &&
    getRemovedSelections(draft, cardId).length === 0
  );
}

export function getSelectionLimit(step: Step): number {
  return step === STEP_BY_DECK.phrase ? 1 : MAX_SELECTION_COUNT;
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

/** Returns whether toggling `card` selects the session's first card that can signal a medical emergency. */
export function triggersUrgentCareNotice(draft: Draft, card: SelectableCard): boolean {
  return (
    card.hasUrgentCareNotice === true && !draft.hasSeenUrgentCareNotice && !isCardSelected(draft, card.id)
  );
}

export function toggleSelection(draft: Draft, card: SelectableCard, identity: SelectionIdentity): Draft {
  const { currentStep: step, currentParticipantId: participantId } = draft;
  if (step === SITUATION_STEP || exceedsSelectionLimit(draft, card.id)) return draft;
  const removedSelections = getRemovedSelections(draft, card.id);
  const selections = draft.selections.filter((selection) => !removedSelections.includes(selection));
  if (!isCardSelected(draft, card.id)) selections.push({ ...identity, participantId, step, cardId: card.id });
  const hasSeenUrgentCareNotice = draft.hasSeenUrgentCareNotice || triggersUrgentCareNotice(draft, card);
  return { ...draft, selections, hasSeenUrgentCareNotice };
}

export function removeSelection(draft: Draft, selectionId: string): Draft {
  return { ...draft, selections: draft.selections.filter(({ id }) => id !== selectionId) };
}

export function setNote(draft: Draft, selectionId: string, note: string): Draft {
  return updateSelection(draft, selectionId, { note: note || undefined });
}

/**
 * Makes `customText` the current participant's closing phrase. A note on the previous phrase is kept.
 * Blank text replaces no card, and removes a custom phrase that has no note.
 */
export function setCustomPhrase(draft: Draft, customText: string, identity: SelectionIdentity): Draft {
  const participantId = draft.currentParticipantId;
  const [phrase] = getSelections(draft, STEP_BY_DECK.phrase, participantId);
  if (isBlank(customText) && phrase?.customText === undefined) return draft;
  if (phrase === undefined) {
    return {
      ...draft,
      selections: [
        ...draft.selections,
        { ...identity, participantId, step: STEP_BY_DECK.phrase, customText },
      ],
    };
  }
  if (isBlank(customText) && isBlank(phrase.note)) return removeSelection(draft, phrase.id);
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
