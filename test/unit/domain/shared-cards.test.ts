import { type Session } from "@/domain/session";
import { findSharedCards } from "@/domain/shared-cards";
import type { CardStep } from "@/domain/steps";

import { createIdentity, getParticipantId, startDraft } from "../support/draft-actions";

const SKIP_CARD_ID = "feeling-cannot-say";

describe("shared cards", () => {
  /** Each input lists the indexes of the participants, of three, who selected the card. */
  function buildSessionWithSelections(
    ...inputs: [step: CardStep, cardId: string | undefined, indexes: number[]][]
  ): Session {
    const draft = startDraft(["Ana", "Luca", "Sam"]);
    const selections = inputs.flatMap(([step, cardId, indexes]) =>
      indexes.map((index) => ({
        ...createIdentity(),
        step,
        cardId,
        participantId: getParticipantId(draft, index),
      })),
    );
    return { ...draft, selections };
  }

  test("needs come first, then the most shared, then the earlier step", () => {
    const session = buildSessionWithSelections(
      [4, "emotion-a", [0, 1]],
      [2, "feeling-a", [0, 1]],
      [6, "resource-a", [0, 1, 2]],
      [5, "need-a", [1, 2]],
    );
    const cardIds = findSharedCards(session).map(({ cardId }) => cardId);
    expect(cardIds).toEqual(["need-a", "resource-a", "feeling-a", "emotion-a"]);
  });

  test("a card lists who chose it, in turn order", () => {
    expect(findSharedCards(buildSessionWithSelections([5, "need-a", [2, 0]]))).toMatchObject([
      { participants: [{ name: "Ana" }, { name: "Sam" }] },
    ]);
  });

  test.each([
    ["one participant's card", buildSessionWithSelections([2, "feeling-a", [0]])],
    ["the skip card", buildSessionWithSelections([2, SKIP_CARD_ID, [0, 1]])],
    ["a custom phrase", buildSessionWithSelections([7, undefined, [0, 1]])],
  ])("%s is not shared", (_, session) => {
    expect(findSharedCards(session)).toEqual([]);
  });
});
