import { getDefaultLanguage, type Language } from "@/domain/language";
import { MILLISECONDS_PER_DAY } from "@/domain/local-date";
import type { CompletedSession, Draft, Session } from "@/domain/session";
import type { Step } from "@/domain/steps";
import { encodeDocument } from "@/storage/documents";
import { DOCUMENT_KEYS, getSessionKey } from "@/storage/keys";

import { createFullSession, createTypicalSession } from "./sample-sessions";
import { replaceWithSkipCards, replaceWithUnknownCards } from "./sample-variants";

type Entry = [key: string, value: string];

const DRAFT_SEED = 90_000_000;
const TYPICAL_AGES_IN_DAYS = [
  0, 1, 2, 5, 8, 9, 12, 16, 17, 19, 22, 23, 25, 27, 31, 33, 44, 46, 50, 52, 54, 60, 66, 79,
];
const COUPLE_NAMES = ["Marta", "Luca"];

/**
 * Returns the storage entries of the sample `name`:
 * - `first-launch`, `empty`, `typical`, `unreadable`, `large`
 * - `history-<n>`: n daily sessions
 * - `individual-<position>`, `collective-<position>`, `full-<position>`: a draft beside the typical history,
 *   where position is a step from 1 to 7, `board` or `participants`
 * - `skipped-<position>`, `unknown-<position>`: such a draft with only skip cards, or with unbundled card ids
 */
export function createSampleEntries(name: string, languageCode: string | null): Entry[] {
  const language = getDefaultLanguage([languageCode]);
  const preferences = { language, disclaimerAcknowledged: name !== "first-launch" };
  return [[DOCUMENT_KEYS.preferences, encodeDocument(preferences)], ...createDataEntries(name, language)];
}

function createDataEntries(name: string, language: Language): Entry[] {
  const [kind, parameter = ""] = name.split("-");
  const draftOptions = { seed: DRAFT_SEED, completedAt: new Date(), language };
  const withDraft = (session: Session): Entry[] => [
    ...createTypicalEntries(language),
    createDraftEntry(session, parameter),
  ];
  if (name === "first-launch" || name === "empty") return [];
  if (name === "typical") return createTypicalEntries(language);
  if (name === "unreadable")
    return createTypicalEntries(language).map(([key, value], index) => [
      key,
      index === 1 ? value.slice(0, 40) : value,
    ]);
  if (name === "large") return createHistoryEntries(3650, 100, language);
  if (kind === "history") return createHistoryEntries(Number(parameter), 0, language);
  if (kind === "individual") return withDraft(createTypicalSession(draftOptions));
  if (kind === "collective") return withDraft(createTypicalSession(draftOptions, [...COUPLE_NAMES, "Inés"]));
  if (kind === "full") return withDraft(createFullSession(draftOptions));
  if (kind === "skipped")
    return withDraft(replaceWithSkipCards(createTypicalSession(draftOptions, COUPLE_NAMES)));
  if (kind === "unknown") return withDraft(replaceWithUnknownCards(createTypicalSession(draftOptions)));
  throw new Error(`Unknown sample name: ${name}`);
}

/** One individual session a day up to today, and `fullCount` eight-person sessions spread over the same days. */
function createHistoryEntries(individualCount: number, fullCount: number, language: Language): Entry[] {
  const individualSessions = Array.from({ length: individualCount }, (_, index) =>
    createTypicalSession({ seed: index, completedAt: getPastDate(index), language }),
  );
  const fullSessions = Array.from({ length: fullCount }, (_, index) => {
    const completedAt = getPastDate(((index + 0.5) * individualCount) / fullCount);
    return createFullSession({ seed: individualCount + index, completedAt, language });
  });
  return [...individualSessions, ...fullSessions].map(createSessionEntry);
}

function createSessionEntry(session: CompletedSession): Entry {
  return [getSessionKey(session), encodeDocument(session)];
}

/** The draft keeps the selections of `session` up to and including `position`. */
function createDraftEntry(session: Session, position: string): Entry {
  const screen = position === "board" || position === "participants" ? position : "step";
  const currentStep = (screen === "step" ? Number(position) : screen === "board" ? 7 : 1) as Step;
  const draft: Draft = {
    ...session,
    selections: session.selections.filter(({ step }) => step <= currentStep),
    screen,
    currentStep,
    currentParticipantId: session.participants[0]?.id ?? "",
    hasSeenUrgentCareNotice: false,
  };
  return [DOCUMENT_KEYS.draft, encodeDocument(draft)];
}

function createTypicalEntries(language: Language): Entry[] {
  const sessions = TYPICAL_AGES_IN_DAYS.map((ageInDays, seed) =>
    createTypicalSession(
      { seed, completedAt: getPastDate(ageInDays), language },
      seed % 7 === 1 ? COUPLE_NAMES : undefined,
    ),
  );
  const pinnedAt = getPastDate(1).toISOString();
  const pins = ["feeling-lonely", "need-rest", "phrase-one-step"].map((cardId) => ({ cardId, pinnedAt }));
  return [...sessions.map(createSessionEntry), [DOCUMENT_KEYS.pins, encodeDocument(pins)]];
}

function getPastDate(ageInDays: number): Date {
  return new Date(Date.now() - ageInDays * MILLISECONDS_PER_DAY);
}
