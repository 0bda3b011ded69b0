import { QuestionIcon } from "phosphor-react-native/src/icons/Question";
import { QuotesIcon } from "phosphor-react-native/src/icons/Quotes";

import { findCard } from "@/content/cards";
import type { Selection } from "@/domain/session";
import type { Translator } from "@/i18n/translator";

import type { Artwork } from "./card-artwork";

const CUSTOM_PHRASE_ARTWORK: Artwork = { hue: "lilac", glyph: QuotesIcon, deck: "phrase", order: 0 };
const MISSING_CARD_ARTWORK: Artwork = { hue: "sand", glyph: QuestionIcon, deck: "sensation", order: 0 };

/** `cardId` is undefined for a custom phrase. */
export function getArtwork(cardId: string | undefined): Artwork {
  if (cardId === undefined) return CUSTOM_PHRASE_ARTWORK;
  const card = findCard(cardId);
  if (card === undefined) return MISSING_CARD_ARTWORK;
  return {
    hue: card.group?.hue ?? "sand",
    glyph: card.getGlyph?.() ?? QuotesIcon,
    deck: card.deck,
    order: card.order,
  };
}

export function getSelectionLabel(
  { cardId, customText = "" }: Pick<Selection, "cardId" | "customText">,
  { t, language }: Translator,
): string {
  if (cardId === undefined) return customText;
  return findCard(cardId)?.label[language] ?? t("board.missingCard");
}
