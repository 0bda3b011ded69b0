import type { Icon } from "phosphor-react-native";

import type { Hue } from "@/design-system/tokens";
import type { LocalizedText } from "@/domain/language";
import type { Deck } from "@/domain/steps";

export interface CardDefinition {
  /** `<deck>-<english-slug>`. Stored sessions refer to it, so it never changes. */
  id: string;
  /**
   * Absent on phrase cards, whose label is the artwork. With inline requires, a function defers evaluating
   * the glyph's module until the card is drawn.
   */
  getGlyph?: () => Icon;
  label: LocalizedText;
  description: LocalizedText;
  /** Space-separated search terms that the label and the description do not contain. */
  keywords: LocalizedText;
  /** Set on sensations that can be a symptom of a medical emergency. */
  hasUrgentCareNotice?: true;
  /** Where the body figure highlights a sensation of the limbs group. Any other sensation highlights its group. */
  bodyParts?: ("shoulders" | "hands" | "legs" | "feet")[];
}

export interface CardGroup {
  id: string;
  hue: Hue;
  name: LocalizedText;
  /** The "Ask yourself" question of the card detail. */
  question: LocalizedText;
}

export interface CardGroupDefinition extends CardGroup {
  cards: CardDefinition[];
}

export interface Card extends CardDefinition {
  deck: Deck;
  /** Index in the unfiltered grid; it also varies the artwork's motif. */
  order: number;
  /** Absent on the skip cards. */
  group?: CardGroup;
}
