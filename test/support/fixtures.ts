import type { Language } from "@/domain/language";
import type { CompletedSession, Draft, Selection } from "@/domain/session";
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from "@/domain/settings";
import { CARD_STEPS, type CardStep, type Step } from "@/domain/steps";
import { encodeDocument } from "@/storage/documents";
import { DOCUMENT_KEYS, getSessionKey } from "@/storage/keys";

import { createFakeServices, type FakeServices } from "../fakes/create-fake-services";

/** A Wednesday. Every launch starts at noon on this date, local time. */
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
type Choice = string | Pick<Selection, "cardId" | "customText" | "note">;

export interface SessionOptions {
  title?: string;
  description?: string;
  /** Makes the session collective. */
  names?: string[];
  localDate?: string;
  /** By step, then by participant. Replaces the step's `DEFAULT_CARD_IDS`. */
  choices?: Partial<Record<CardStep, Choice[][]>>;
}

export interface DraftOptions extends SessionOptions {
  /** The participant whose turn it is. */
  turnIndex?: number;
}

export type DraftPosition = Step | "participants" | "board";

export interface StoredData {
  sessions?: CompletedSession[];
  draft?: Draft;
  pinnedCardIds?: string[];
  reminders?: Partial<ReminderSettings>;
  language?: Language;
}

let idCount = 0;

function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`;
}

export function createSession({
  title = "Too much at once",
  description = "",
  names,
  localDate = TODAY,
  choices = {},
}: SessionOptions = {}): CompletedSession {
  const createdAt = new Date(`${localDate}T08:00`).toISOString();
  const participants = (names ?? ["Me"]).map((name, colorIndex) => ({ id: createId(), name, colorIndex }));
  const selections = CARD_STEPS.flatMap((step) =>
    participants.flatMap(({ id: participantId }, index) =>
      (choices[step]?.[index] ?? DEFAULT_CARD_IDS[step].slice(index, index + 1)).map((choice) => ({
        id: createId(),
        participantId,
        step,
        createdAt,
        ...(typeof choice === "string" ? { cardId: choice } : choice),
      })),
    ),
  );
  return {
    id: createId(),
    mode: names ? "collective" : "individual",
    title,
    description,
    participants,
    selections,
    createdAt,
    updatedAt: createdAt,
    completedAt: createdAt,
    completedLocalDate: localDate,
  };
}

/** Every turn before `position` is complete. From there on, only the steps in `choices` have selections. */
export function createDraft(
  position: DraftPosition,
  { turnIndex = 0, ...options }: DraftOptions = {},
): Draft {
  const { completedAt, completedLocalDate, ...session } = createSession(options);
  const currentStep = position === "board" ? 7 : position === "participants" ? 1 : position;
  const participantIds = session.participants.map(({ id }) => id);
  const isPastTurn = ({ step, participantId }: Selection) =>
    position === "board" ||
    step < currentStep ||
    (step === currentStep && participantIds.indexOf(participantId) < turnIndex);
  return {
    ...session,
    selections: session.selections.filter(
      (selection) => isPastTurn(selection) || options.choices?.[selection.step] !== undefined,
    ),
    screen: typeof position === "number" ? "step" : position,
    currentStep,
    currentParticipantId: participantIds[turnIndex]!,
    hasSeenUrgentCareNotice: false,
  };
}

/** Returns fake services whose storage holds `data`, with the disclaimer acknowledged. */
export function createServices(data: StoredData = {}): FakeServices {
  const { sessions = [], draft, pinnedCardIds, reminders, language = null } = data;
  const documents = {
    [DOCUMENT_KEYS.preferences]: { language, disclaimerAcknowledged: true },
    [DOCUMENT_KEYS.draft]: draft,
    [DOCUMENT_KEYS.pins]: pinnedCardIds?.map((cardId) => ({ cardId, pinnedAt: `${TODAY}T00:00:00.000Z` })),
    [DOCUMENT_KEYS.reminders]: reminders && { ...DEFAULT_REMINDER_SETTINGS, ...reminders },
    ...Object.fromEntries(sessions.map((session) => [getSessionKey(session), session])),
  };
  return createFakeServices(
    Object.entries(documents)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, encodeDocument(value)]),
  );
}

/** Returns the value stored under `key`, or `undefined` if the key is absent. */
export function getStoredValue({ storage }: FakeServices, key: string) {
  const text = storage.entries.get(key);
  return text === undefined ? undefined : JSON.parse(text).value;
}

/** Returns the parsed content of the last file that reached the share sheet. */
export function getSharedExport({ fileSharer }: FakeServices) {
  return JSON.parse(fileSharer.sharedFiles.at(-1)!.content);
}
