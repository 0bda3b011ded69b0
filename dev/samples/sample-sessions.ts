import { DECK_CONTENTS } from "@/content/cards";
import type { Language } from "@/domain/language";
import { getLocalDate } from "@/domain/local-date";
import {
  type CompletedSession,
  MAX_SELECTION_COUNT,
  MAX_TEXT_LENGTHS,
  type Participant,
  type Selection,
} from "@/domain/session";
import { CARD_STEPS, DECK_BY_STEP } from "@/domain/steps";

import { SAMPLE_TEXTS } from "./sample-texts";

const FULL_GROUP_NAMES = [
  "Ana",
  "Luca",
  "Inés",
  "Ana",
  "Niccolò",
  "Maximiliano de la Encarnación",
  "Sam",
  "Yuki",
];

interface SampleOptions {
  /** Seeds the ids and the card choices, so the same `seed` gives the same session. */
  seed: number;
  completedAt: Date;
  language: Language;
}

/** A typical session: one to three cards per step and one note, by one person or by `names`. */
export function createTypicalSession(options: SampleOptions, names?: string[]): CompletedSession {
  const session = createSession(options, names, (random) => 1 + Math.floor(random() * 3));
  const emotion = session.selections.find(({ step }) => step === 4);
  if (emotion) emotion.note = SAMPLE_TEXTS[options.language].note;
  return session;
}

/** The largest possible session: eight people, five cards per step, every text at its limit. */
export function createFullSession(options: SampleOptions): CompletedSession {
  const session = createSession(options, FULL_GROUP_NAMES, () => MAX_SELECTION_COUNT);
  const fillText = (length: number): string =>
    `${SAMPLE_TEXTS[options.language].description} `.repeat(20).slice(0, length);
  return {
    ...session,
    title: fillText(MAX_TEXT_LENGTHS.title),
    description: fillText(MAX_TEXT_LENGTHS.description),
    selections: session.selections.map((selection) => ({
      ...selection,
      ...(selection.step === 7 && { cardId: undefined, customText: fillText(MAX_TEXT_LENGTHS.customText) }),
      note: fillText(MAX_TEXT_LENGTHS.note),
    })),
  };
}

function createSession(
  { seed, completedAt, language }: SampleOptions,
  names: string[] | undefined,
  getCardCount: (random: () => number) => number,
): CompletedSession {
  const random = createRandom(seed);
  const timestamp = completedAt.toISOString();
  let idCount = 0;
  const createId = (): string =>
    `${String(seed).padStart(8, "0")}-0000-4000-8000-${String(idCount++).padStart(12, "0")}`;
  const id = createId();
  const participants: Participant[] = (names ?? ["Me"]).map((name, colorIndex) => ({
    id: createId(),
    name,
    colorIndex,
  }));
  const selections: Selection[] = [];
  for (const step of CARD_STEPS) {
    const { cards } = DECK_CONTENTS[DECK_BY_STEP[step]];
    for (const { id: participantId } of participants) {
      const cardCount = step === 7 ? 1 : getCardCount(random);
      const cardIds = new Set<string | undefined>();
      // Squaring favours the first cards of a deck, which gives rankings and shared cards.
      while (cardIds.size < cardCount) cardIds.add(cards[Math.floor(random() ** 2 * cards.length)]?.id);
      for (const cardId of cardIds)
        selections.push({ id: createId(), participantId, step, cardId, createdAt: timestamp });
    }
  }
  const { titles, collectiveTitle, description } = SAMPLE_TEXTS[language];
  return {
    id,
    mode: names ? "collective" : "individual",
    title: names ? collectiveTitle : (titles[seed % titles.length] ?? collectiveTitle),
    description,
    participants,
    selections,
    createdAt: timestamp,
    updatedAt: timestamp,
    completedAt: timestamp,
    completedLocalDate: getLocalDate(completedAt),
  };
}

/** A linear congruential generator with values in [0, 1). */
function createRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 2654435761);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
