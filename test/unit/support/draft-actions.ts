import { createDraft } from "@/domain/draft";
import { addParticipant, renameParticipant } from "@/domain/participants";
import { toggleSelection } from "@/domain/selections";
import { type Draft } from "@/domain/session";
import { DECK_BY_STEP } from "@/domain/steps";
import { canGoForward, moveToNextPosition } from "@/domain/turns";

import { createTestId } from "../../support/sessions";

export const TIMESTAMP = "2027-01-08T20:15:00.000Z";

export function createIdentity() {
  return { id: createTestId(), createdAt: TIMESTAMP };
}

/** Starts a draft as the app does: collective if `names` is given, else individual. */
export function startDraft(names?: string[]): Draft {
  let draft = createDraft(names ? "collective" : "individual", TIMESTAMP, createTestId);
  names?.forEach((name, index) => {
    if (index >= draft.participants.length) draft = addParticipant(draft, createTestId());
    draft = renameParticipant(draft, getParticipantId(draft, index), name);
  });
  return draft;
}

/** Fills in what the current screen lacks and goes forward. */
export function completeScreen(draft: Draft): Draft {
  if (draft.screen === "board" || canGoForward(draft)) return moveToNextPosition(draft);
  if (draft.screen === "participants") {
    const participants = draft.participants.map((participant) => ({ ...participant, name: "Ana" }));
    return moveToNextPosition({ ...draft, participants });
  }
  if (draft.currentStep === 1) return moveToNextPosition({ ...draft, title: "A hard week" });
  return moveToNextPosition(toggleCards(draft, `${DECK_BY_STEP[draft.currentStep]}-default`));
}

export function completeAllScreens(draft: Draft): Draft {
  if (draft.screen === "board") return draft;
  return completeAllScreens(completeScreen(draft));
}

export function toggleCards(draft: Draft, ...cardIds: string[]): Draft {
  return cardIds.reduce((current, id) => toggleSelection(current, { id }, createIdentity()), draft);
}

export function getParticipantId(draft: Draft, index: number): string {
  return draft.participants[index]!.id;
}
