import {
  exceedsSelectionLimit,
  getCurrentSelections,
  removeSelection,
  setCustomPhrase,
  setNote,
  toggleSelection,
  triggersUrgentCareNotice,
} from "@/domain/selections";
import { type Draft } from "@/domain/session";
import { canGoForward, moveToNextPosition } from "@/domain/turns";

import { buildDraft } from "../../support/sessions";
import { createIdentity, toggleCards } from "../support/draft-actions";

const FIVE_CARD_IDS = ["feeling-a", "feeling-b", "feeling-c", "feeling-d", "feeling-e"];
const SKIP_CARD_ID = "feeling-cannot-say";

function getCardIds(draft: Draft) {
  return getCurrentSelections(draft).map(({ cardId }) => cardId);
}

function setFirstNote(draft: Draft, note: string): Draft {
  return setNote(draft, getCurrentSelections(draft)[0]!.id, note);
}

describe("steps 2 to 6", () => {
  test("selecting a card again unselects it", () => {
    expect(getCardIds(toggleCards(buildDraft(2), "feeling-a", "feeling-b", "feeling-a"))).toEqual([
      "feeling-b",
    ]);
  });

  test("a sixth card is refused", () => {
    const draft = toggleCards(buildDraft(2), ...FIVE_CARD_IDS);
    expect(exceedsSelectionLimit(draft, "feeling-f")).toBe(true);
    expect(toggleCards(draft, "feeling-f")).toBe(draft);
  });

  test("one of five cards can be unselected", () => {
    expect(getCardIds(toggleCards(buildDraft(2), ...FIVE_CARD_IDS, "feeling-a"))).toHaveLength(4);
  });

  test("each participant selects independently", () => {
    const secondTurn = moveToNextPosition(
      toggleCards(buildDraft(2, { names: ["Ana", "Luca"] }), ...FIVE_CARD_IDS),
    );
    const draft = toggleCards(secondTurn, "feeling-a");
    expect(getCardIds(draft)).toEqual(["feeling-a"]);
    expect(draft.selections).toHaveLength(6);
  });

  test("the skip card replaces the other selections, even five", () => {
    expect(getCardIds(toggleCards(buildDraft(2), ...FIVE_CARD_IDS, SKIP_CARD_ID))).toEqual([SKIP_CARD_ID]);
  });

  test("another card replaces the skip card", () => {
    expect(getCardIds(toggleCards(buildDraft(2), SKIP_CARD_ID, "feeling-a"))).toEqual(["feeling-a"]);
  });

  test("the skip card completes the turn", () => {
    expect(canGoForward(toggleCards(buildDraft(2), SKIP_CARD_ID))).toBe(true);
  });

  test("removeSelection removes only the given selection", () => {
    const draft = toggleCards(buildDraft(2), "feeling-a", "feeling-b");
    expect(getCardIds(removeSelection(draft, draft.selections[0]!.id))).toEqual(["feeling-b"]);
  });

  test("a note belongs to one selection", () => {
    const draft = setFirstNote(toggleCards(buildDraft(2), "feeling-a", "feeling-b"), "Since Monday");
    expect(draft.selections.map(({ note }) => note)).toEqual(["Since Monday", undefined]);
  });

  test("the situation takes no card", () => {
    expect(toggleCards(buildDraft(1), "feeling-a").selections).toEqual([]);
  });
});

describe("the closing phrase", () => {
  const writePhrase = (draft: Draft, text: string) => setCustomPhrase(draft, text, createIdentity());

  test("a second phrase replaces the first", () => {
    expect(getCardIds(toggleCards(buildDraft(7), "phrase-a", "phrase-b"))).toEqual(["phrase-b"]);
  });

  test("custom text replaces the card and keeps its note", () => {
    const draft = writePhrase(setFirstNote(toggleCards(buildDraft(7), "phrase-a"), "Note"), "Mine");
    expect(getCurrentSelections(draft)).toMatchObject([
      { cardId: undefined, customText: "Mine", note: "Note" },
    ]);
  });

  test("blank custom text leaves the chosen card", () => {
    const draft = toggleCards(buildDraft(7), "phrase-a");
    expect(writePhrase(draft, " ")).toBe(draft);
  });

  test("a card replaces custom text", () => {
    expect(getCardIds(toggleCards(writePhrase(buildDraft(7), "Mine"), "phrase-a"))).toEqual(["phrase-a"]);
  });

  test("custom text completes the turn", () => {
    expect(canGoForward(writePhrase(buildDraft(7), "Mine"))).toBe(true);
  });

  test("custom text of spaces does not complete the turn", () => {
    expect(canGoForward(writePhrase(buildDraft(7), "  "))).toBe(false);
  });

  test("emptying the text removes the phrase", () => {
    expect(getCurrentSelections(writePhrase(writePhrase(buildDraft(7), "Mine"), ""))).toEqual([]);
  });

  test("emptying the text keeps its note", () => {
    const draft = setFirstNote(writePhrase(buildDraft(7), "Mine"), "Note");
    expect(getCurrentSelections(writePhrase(draft, ""))).toMatchObject([{ note: "Note" }]);
  });
});

describe("the urgent care notice", () => {
  const CHEST_CARD = { id: "sensation-tight-chest", hasUrgentCareNotice: true };
  const BREATH_CARD = { id: "sensation-short-breath", hasUrgentCareNotice: true };

  test("the first marked card triggers it", () => {
    expect(triggersUrgentCareNotice(buildDraft(3), CHEST_CARD)).toBe(true);
  });

  test("an unmarked card does not trigger it", () => {
    expect(triggersUrgentCareNotice(buildDraft(3), { id: "sensation-stomach-knot" })).toBe(false);
  });

  test("a second marked card does not trigger it", () => {
    const draft = toggleSelection(buildDraft(3), CHEST_CARD, createIdentity());
    expect(triggersUrgentCareNotice(draft, BREATH_CARD)).toBe(false);
  });
});
