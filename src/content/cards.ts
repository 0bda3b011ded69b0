import type { Language } from "@/domain/language";
import { type Deck, DECKS, getSkipCardId } from "@/domain/steps";
import { filterByQuery, normalizeForSearch } from "@/domain/text";

import type { Card, CardGroup, CardGroupDefinition } from "./card";
import { EMOTION_GROUPS } from "./decks/emotion";
import { FEELING_GROUPS } from "./decks/feeling";
import { NEED_GROUPS } from "./decks/need";
import { PHRASE_GROUPS } from "./decks/phrase";
import { RESOURCE_GROUPS } from "./decks/resource";
import { SENSATION_GROUPS } from "./decks/sensation";
import { SKIP_CARD } from "./decks/skip";

export interface DeckContent {
  groups: CardGroup[];
  /** In grid order, without the skip card. */
  cards: Card[];
  skipCard: Card;
}

export const DECK_CONTENTS: Record<Deck, DeckContent> = {
  feeling: createDeckContent("feeling", FEELING_GROUPS),
  sensation: createDeckContent("sensation", SENSATION_GROUPS),
  emotion: createDeckContent("emotion", EMOTION_GROUPS),
  need: createDeckContent("need", NEED_GROUPS),
  resource: createDeckContent("resource", RESOURCE_GROUPS),
  phrase: createDeckContent("phrase", PHRASE_GROUPS),
};

export const ALL_CARDS: Card[] = DECKS.flatMap((deck) => DECK_CONTENTS[deck].cards);

const cardsById = new Map(
  [...ALL_CARDS, ...DECKS.map((deck) => DECK_CONTENTS[deck].skipCard)].map((card) => [card.id, card]),
);

/** Returns `undefined` for a custom phrase and for an id that this release does not bundle. */
export function findCard(cardId: string | undefined): Card | undefined {
  return cardId === undefined ? undefined : cardsById.get(cardId);
}

export function searchCards(cards: Card[], query: string, language: Language): Card[] {
  return filterByQuery(cards, query, ({ label, description, keywords }) =>
    normalizeForSearch(`${label[language]} ${description[language]} ${keywords[language]}`),
  );
}

/** Interleaves the groups, so that the first screen of a grid shows several of them. */
function createDeckContent(deck: Deck, groups: CardGroupDefinition[]): DeckContent {
  const cards = groups.flatMap((group, groupIndex) =>
    group.cards.map((card, cardIndex) => ({
      ...card,
      deck,
      group,
      order: cardIndex * groups.length + groupIndex,
    })),
  );
  return {
    groups,
    cards: cards.sort((first, second) => first.order - second.order),
    skipCard: { ...SKIP_CARD, id: getSkipCardId(deck), deck, order: cards.length },
  };
}
