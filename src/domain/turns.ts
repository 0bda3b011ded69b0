import { isParticipantListValid, removeUnusedParticipants } from "./participants";
import { getSelectionLimit } from "./selections";
import { type Draft, getSelections } from "./session";
import { CARD_STEPS, SITUATION_STEP, STEP_BY_DECK } from "./steps";
import { isBlank } from "./text";

/** One screen of the flow: the participant list, the situation, one participant's turn at a step, or the board. */
type Position = Pick<Draft, "screen" | "currentStep" | "currentParticipantId">;

/** Returns a string that differs between any two positions of a draft. */
export function getPositionKey({ screen, currentStep, currentParticipantId }: Position): string {
  if (screen !== "step") return screen;
  return currentStep === SITUATION_STEP ? "situation" : `${currentStep}/${currentParticipantId}`;
}

export function canGoForward(draft: Draft): boolean {
  if (draft.screen === "participants")
    return isParticipantListValid(removeUnusedParticipants(draft).participants);
  return draft.screen === "step" && isPositionComplete(draft, draft);
}

export function canGoBack(draft: Draft): boolean {
  return getPositionIndex(draft) > 0;
}

/** Leaving the participant list resumes at the first incomplete turn; any other screen leads to its successor. */
export function moveToNextPosition(draft: Draft): Draft {
  if (!canGoForward(draft)) return draft;
  if (draft.screen === "participants") return moveToFirstIncompletePosition(removeUnusedParticipants(draft));
  return moveToPosition(draft, getPositionIndex(draft) + 1);
}

export function moveToPreviousPosition(draft: Draft): Draft {
  return canGoBack(draft) ? moveToPosition(draft, getPositionIndex(draft) - 1) : draft;
}

/** Moves a draft from storage or from a file back to its first incomplete position, if it is past it. */
export function clampPosition(draft: Draft): Draft {
  const positionIndex = getPositionIndex(draft);
  return positionIndex === -1 ? moveToFirstIncompletePosition(draft) : moveToPosition(draft, positionIndex);
}

export function getCurrentParticipantIndex(draft: Draft): number {
  return draft.participants.findIndex(({ id }) => id === draft.currentParticipantId);
}

/** Moves to `positionIndex`, or to the first incomplete position if that comes earlier. */
function moveToPosition(draft: Draft, positionIndex: number): Draft {
  const positions = listPositions(draft);
  const firstIncompleteIndex = positions.findIndex((position) => !isPositionComplete(draft, position));
  return { ...draft, ...positions[Math.min(positionIndex, firstIncompleteIndex)] };
}

function moveToFirstIncompletePosition(draft: Draft): Draft {
  return moveToPosition(draft, listPositions(draft).length - 1);
}

function getPositionIndex(draft: Draft): number {
  return listPositions(draft).map(getPositionKey).indexOf(getPositionKey(draft));
}

function listPositions({ mode, participants, currentParticipantId }: Draft): Position[] {
  const firstId = participants[0]?.id ?? currentParticipantId;
  const positions: Position[] = [];
  if (mode === "collective")
    positions.push({ screen: "participants", currentStep: SITUATION_STEP, currentParticipantId: firstId });
  positions.push({ screen: "step", currentStep: SITUATION_STEP, currentParticipantId: firstId });
  for (const currentStep of CARD_STEPS) {
    for (const { id } of participants)
      positions.push({ screen: "step", currentStep, currentParticipantId: id });
  }
  positions.push({ screen: "board", currentStep: STEP_BY_DECK.phrase, currentParticipantId: firstId });
  return positions;
}

/** The board is never complete, so every draft has an incomplete position. */
function isPositionComplete(draft: Draft, { screen, currentStep, currentParticipantId }: Position): boolean {
  if (screen === "board") return false;
  if (screen === "participants") return isParticipantListValid(draft.participants);
  if (currentStep === SITUATION_STEP) return !isBlank(draft.title);
  const selections = getSelections(draft, currentStep, currentParticipantId);
  return (
    selections.length >= 1 &&
    selections.length <= getSelectionLimit(currentStep) &&
    selections.every(({ cardId, customText }) => cardId !== undefined || !isBlank(customText))
  );
}
