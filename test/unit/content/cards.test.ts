import { ALL_CARDS, DECK_CONTENTS, findCard, searchCards } from "@/content/cards";
import { type Language, LANGUAGES } from "@/domain/language";
import { type Deck, DECKS, getSkipCardId, isSkipCardId } from "@/domain/steps";
import { isBlank, normalizeForSearch } from "@/domain/text";

import { findDiscouragedWording } from "../support/wording";

const EXPECTED_DECKS: Record<Deck, { cardCount: number; groupIds: string[] }> = {
  feeling: { cardCount: 48, groupIds: ["tense", "low", "irritated", "lost", "at-ease", "alive"] },
  sensation: { cardCount: 36, groupIds: ["head", "throat", "chest", "belly", "limbs", "whole-body"] },
  emotion: { cardCount: 24, groupIds: ["fear", "sadness", "anger", "shame", "joy", "love"] },
  need: { cardCount: 36, groupIds: ["safety", "body", "connection", "respect", "freedom", "meaning"] },
  resource: { cardCount: 36, groupIds: ["body", "people", "mind", "creativity", "nature", "action"] },
  phrase: { cardCount: 36, groupIds: ["kindness", "patience", "courage", "boundaries", "repair", "hope"] },
};
const CARDS = [...ALL_CARDS, ...DECKS.map((deck) => DECK_CONTENTS[deck].skipCard)];
const GROUPS = DECKS.flatMap((deck) => DECK_CONTENTS[deck].groups);

function findDuplicates<Item>(items: Item[]): Item[] {
  return items.filter((item, index) => items.indexOf(item) !== index);
}

function getLabels(deck: Deck, language: Language): string[] {
  return DECK_CONTENTS[deck].cards.map(({ label }) => normalizeForSearch(label[language]));
}

describe.each(DECKS)("the %s deck", (deck) => {
  const { cards, groups, skipCard } = DECK_CONTENTS[deck];
  const { cardCount, groupIds } = EXPECTED_DECKS[deck];

  test(`has ${cardCount} cards in six equal groups`, () => {
    const groupSizes = groups.map((group) => [group.id, cards.filter((card) => card.group === group).length]);
    expect(Object.fromEntries(groupSizes)).toEqual(
      Object.fromEntries(groupIds.map((id) => [id, cardCount / 6])),
    );
  });

  test("has a skip card outside every group", () => {
    expect(findCard(getSkipCardId(deck))).toBe(skipCard);
    expect(skipCard.group).toBeUndefined();
  });

  test("has ids of the form deck-slug", () => {
    const pattern = new RegExp(`^${deck}(-[a-z]+)+$`);
    expect(cards.map(({ id }) => id).filter((id) => !pattern.test(id) || isSkipCardId(id))).toEqual([]);
  });

  test(deck === "phrase" ? "has no glyphs" : "has a distinct glyph for each card", () => {
    const glyphs = new Set(cards.flatMap(({ getGlyph }) => getGlyph?.() ?? []));
    expect(glyphs.size).toBe(deck === "phrase" ? 0 : cardCount);
  });

  test("shows every group among its first six cards", () => {
    expect(new Set(cards.slice(0, 6).map(({ group }) => group)).size).toBe(6);
  });

  test.each(LANGUAGES)("has distinct labels in %s", (language) => {
    expect(findDuplicates(getLabels(deck, language))).toEqual([]);
  });
});

describe.each(LANGUAGES)("in %s", (language) => {
  const displayedTexts = [
    ...CARDS.flatMap(({ label, description }) => [label[language], description[language]]),
    ...GROUPS.flatMap(({ name, question }) => [name[language], question[language]]),
  ];

  test("no text is blank", () => {
    expect([...displayedTexts, ...CARDS.map(({ keywords }) => keywords[language])].filter(isBlank)).toEqual(
      [],
    );
  });

  test("labels have at most 24 characters, and phrases 70", () => {
    const longCards = CARDS.filter(
      ({ deck, label }) => label[language].length > (deck === "phrase" ? 70 : 24),
    );
    expect(longCards.map(({ id }) => id)).toEqual([]);
  });

  test("descriptions are one sentence of at most 70 characters", () => {
    const descriptions = CARDS.map(({ description }) => description[language]);
    expect(descriptions.filter((text) => text.length > 70 || !/^[^.]+[.?]$/.test(text))).toEqual([]);
  });

  test("no label is both a feeling and an emotion", () => {
    expect(findDuplicates([...getLabels("feeling", language), ...getLabels("emotion", language)])).toEqual(
      [],
    );
  });

  test("gendered and regional forms appear only in keywords", () => {
    expect(findDiscouragedWording(displayedTexts, language)).toEqual([]);
  });
});

test("card ids are unique", () => {
  expect(findDuplicates(CARDS.map(({ id }) => id))).toEqual([]);
});

test("every card id of the first release still exists", () => {
  const releasedIds: string[] = require("../../fixtures/card-ids-v1.json");
  expect(releasedIds.filter((id) => findCard(id) === undefined)).toEqual([]);
});

test("at least six phrases say we", () => {
  expect(getLabels("phrase", "en").filter((label) => /\bwe\b/.test(label)).length).toBeGreaterThanOrEqual(6);
});

test.each(["tight-chest", "heavy-chest", "short-breath", "racing-heart", "dizziness", "numb-body"])(
  "sensation-%s has the urgent care notice",
  (slug) => {
    expect(findCard(`sensation-${slug}`)?.hasUrgentCareNotice).toBe(true);
  },
);

test.each([
  ["en", "OVERWHELMED", "feeling-overwhelmed"],
  ["en", "ignored", "need-to-be-heard"],
  ["es", "ansiosa", "feeling-anxious"],
  ["es", "bronca", "emotion-anger"],
  ["es", "tension", "sensation-tense-shoulders"],
  ["it", "stanca", "feeling-drained"],
] as const)("searching in %s for %s finds %s", (language, query, expectedCardId) => {
  expect(searchCards(ALL_CARDS, query, language).map(({ id }) => id)).toContain(expectedCardId);
});
