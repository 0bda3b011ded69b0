import type { CompletedSession, Draft, Selection } from "@/domain/session";
import { CARD_STEPS, type CardStep, type Step } from "@/domain/steps";

/** A Wednesday. Every route test starts at noon on this date, local time. */
export const TODAY = "2027-03-10";

/** By step, then by participant. They are the first cards of each deck, and no two people share one. */
const DEFAULT_CARD_IDS: Record<CardStep, string[]> = {
  2: ["feeling-overwhelmed", "feeling-drained", "feeling-frustrated"],
  3: ["sensation-head-pressure", "sensation-throat-lump", "sensation-stomach-knot"],
  4: ["emotion-fear", "emotion-sadness", "emotion-anger"],
  5: ["need-rest", "need-to-be-heard", "need-to-feel-safe"],
  6: ["resource-slow-breaths", "resource-talk-it-through", "resource-name-five-things"],
  7: ["phrase-one-step", "phrase-doing-what-i-can", "phrase-not-always-like-this"],
};

/** A card id, or the fields of a selection. */
type SelectionInput = string | Pick<Selection, "cardId" | "customText" | "note">;

export interface SessionOptions {
  title?: string;
  description?: string;
  /** Makes the session collective. */
  names?: string[];
  localDate?: string;
  /** By step, then by participant. Replaces the step's `DEFAULT_CARD_IDS`. */
  selections?: Partial<Record<CardStep, SelectionInput[][]>>;
}

export interface DraftOptions extends SessionOptions {
  /** The participant whose turn it is. */
  turnIndex?: number;
}

export type DraftPosition = Step | "participants" | "board";

let idCount = 0;

export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

export function buildSession({
  title = "Too much at once",
  description = "",
  names,
  localDate = TODAY,
  selections = {},
}: SessionOptions = {}): CompletedSession {
  const createdAt = new Date(`${localDate}T08:00`).toISOString();
  const participants = (names ?? ["Me"]).map((name, colorIndex) => ({
    id: createTestId(),
    name,
    colorIndex,
  }));
  const builtSelections = CARD_STEPS.flatMap((step) =>
    participants.flatMap(({ id: participantId }, index) =>
      (selections[step]?.[index] ?? DEFAULT_CARD_IDS[step].slice(index, index + 1)).map((input) => ({
        id: createTestId(),
        participantId,
        step,
        createdAt,
        ...(typeof input === "string" ? { cardId: input } : input),
      })),
    ),
  );
  return {
    id: createTestId(),
    mode: names ? "collective" : "individual",
    title,
    description,
    participants,
    selections: builtSelections,
    createdAt,
    updatedAt: createdAt,
    completedAt: createdAt,
    completedLocalDate: localDate,
  };
}

/** Every turn before `position` is complete. From there on, only the steps in `selections` have selections. */
export function buildDraft(position: DraftPosition, { turnIndex = 0, ...options }: DraftOptions = {}): Draft {
  const { completedAt, completedLocalDate, ...session } = buildSession(options);
  const currentStep = position === "board" ? 7 : position === "participants" ? 1 : position;
  const participantIds = session.participants.map(({ id }) => id);
  const isPastTurn = ({ step, participantId }: Selection) =>
    position === "board" ||
    step < currentStep ||
    (step === currentStep && participantIds.indexOf(participantId) < turnIndex);
  return {
    ...session,
    selections: session.selections.filter(
      (selection) => isPastTurn(selection) || options.selections?.[selection.step] !== undefined,
    ),
    screen: typeof position === "number" ? "step" : position,
    currentStep,
    currentParticipantId: participantIds[turnIndex]!,
    hasSeenUrgentCareNotice: false,
  };
}

/** Returns `count` sessions on consecutive days up to 2027-01-08, newest first. */
export function buildDailySessions(count: number): CompletedSession[] {
  return Array.from({ length: count }, (_, ageInDays) =>
    buildSession({ localDate: new Date(Date.UTC(2027, 0, 8 - ageInDays)).toISOString().slice(0, 10) }),
  );
}

/** Out of order, over two years and in both modes. */
export const MIXED_SESSIONS = [
  buildSession({ title: "Last year", localDate: "2026-12-31" }),
  buildSession({ title: "Today", localDate: "2027-03-10", description: "Café with Inés" }),
  buildSession({ title: "Sunday", localDate: "2027-03-07", names: ["Marta", "Luca"] }),
  buildSession({ title: "Yesterday", localDate: "2027-03-09" }),
];
