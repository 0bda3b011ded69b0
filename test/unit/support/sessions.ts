import { createDraft } from "@/domain/draft";
import { addParticipant, renameParticipant } from "@/domain/participants";
import { toggleSelection } from "@/domain/selections";
import { completeDraft, type CompletedSession, type Draft } from "@/domain/session";
import { DECK_BY_STEP } from "@/domain/steps";
import { canGoForward, moveToNextPosition } from "@/domain/turns";

export const TIMESTAMP = "2027-01-08T20:15:00.000Z";

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export function createIdentity() {
  return { id: createTestId(), createdAt: TIMESTAMP };
}

/** Returns a draft on its first screen: collective if `names` is given, else individual. */
export function buildNewDraft(names?: string[]): Draft {
  let draft = createDraft(names ? "collective" : "individual", TIMESTAMP, createTestId);
  names?.forEach((name, index) => {
    if (index >= draft.participants.length) draft = addParticipant(draft, createTestId());
    draft = renameParticipant(draft, getParticipantId(draft, index), name);
  });
  return draft;
}

/** Returns a draft at the first turn of `step`, or at the board, with one card in each earlier turn. */
export function buildDraft(step: number | "board", names?: string[]): Draft {
  let draft = buildNewDraft(names);
  while (draft.screen === "participants" || (draft.screen === "step" && draft.currentStep !== step)) {
    draft = completeScreen(draft);
  }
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

export function buildSession(
  localDate = "2027-01-08",
  changes: Partial<CompletedSession> = {},
): CompletedSession {
  const completion = { completedAt: `${localDate}T21:00:00.000Z`, completedLocalDate: localDate };
  return { ...completeDraft(buildDraft("board"), completion), ...changes };
}

/** Returns `count` sessions on consecutive days up to 2027-01-08, newest first. */
export function buildDailySessions(count: number): CompletedSession[] {
  return Array.from({ length: count }, (_, age) =>
    buildSession(new Date(Date.UTC(2027, 0, 8 - age)).toISOString().slice(0, 10)),
  );
}
