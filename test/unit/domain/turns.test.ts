import { copyDraft, isDraftEmpty } from "@/domain/draft";
import {
  addParticipant,
  getDistinctName,
  moveParticipant,
  removeParticipant,
  renameParticipant,
} from "@/domain/participants";
import type { Draft } from "@/domain/session";
import {
  canGoBack,
  canGoForward,
  clampPosition,
  getCurrentParticipantIndex,
  moveToNextPosition,
  moveToPreviousPosition,
} from "@/domain/turns";

import { buildDraft, createTestId } from "../../support/sessions";
import { completeScreen, getParticipantId, startDraft, toggleCards } from "../support/draft-actions";

const COUPLE = ["Ana", "Luca"];
const TRIO = ["Ana", "Luca", "Sam"];

function getTurn(draft: Draft) {
  return { step: draft.currentStep, participantIndex: getCurrentParticipantIndex(draft) };
}

function getParticipantNames(draft: Draft) {
  return draft.participants.map(({ name }) => name);
}

function returnToParticipants(draft: Draft): Draft {
  return canGoBack(draft) ? returnToParticipants(moveToPreviousPosition(draft)) : draft;
}

describe("a new draft", () => {
  test("an individual one opens the situation with the participant Me", () => {
    expect(startDraft()).toMatchObject({ screen: "step", currentStep: 1, participants: [{ name: "Me" }] });
  });

  test("a collective one opens the participant list with two blank rows", () => {
    expect(startDraft([])).toMatchObject({
      screen: "participants",
      participants: [{ name: "" }, { name: "" }],
    });
  });

  test.each([
    ["nothing", startDraft(), true],
    ["only spaces", { ...startDraft([" "]), title: " " }, true],
    ["a name", startDraft(["Ana"]), false],
    ["a description", { ...startDraft(), description: "Late" }, false],
  ])("isDraftEmpty with %s", (_, draft, expectedResult) => {
    expect(isDraftEmpty(draft)).toBe(expectedResult);
  });

  test("a copy shares no id with its original", () => {
    const draft = buildDraft(4, { names: COUPLE });
    const copiedText = JSON.stringify(copyDraft(draft, createTestId));
    const ids = [draft, ...draft.participants, ...draft.selections].map(({ id }) => id);
    expect(ids.filter((id) => copiedText.includes(`"${id}"`))).toEqual([]);
  });

  test("a copy stays at the same turn", () => {
    const copy = copyDraft(completeScreen(buildDraft(4, { names: COUPLE })), createTestId);
    expect(getTurn(clampPosition(copy))).toEqual({ step: 4, participantIndex: 1 });
  });
});

describe("going forward", () => {
  test.each([
    ["one name", startDraft(["Ana"])],
    ["a name of spaces", startDraft(["Ana", "  "])],
    ["a title of spaces", { ...startDraft(), title: "  " }],
    ["a turn without a card", buildDraft(2)],
    ["no closing phrase", buildDraft(7)],
    ["the board", buildDraft("board")],
  ])("is refused with %s", (_, draft) => {
    expect(canGoForward(draft)).toBe(false);
    expect(moveToNextPosition(draft)).toBe(draft);
  });

  test("leads to the next participant", () => {
    expect(getTurn(completeScreen(buildDraft(2, { names: COUPLE })))).toEqual({
      step: 2,
      participantIndex: 1,
    });
  });

  test("leads from the last participant to the first one of the next step", () => {
    const lastTurn = completeScreen(buildDraft(2, { names: COUPLE }));
    expect(getTurn(completeScreen(lastTurn))).toEqual({ step: 3, participantIndex: 0 });
  });

  test("leads from the closing phrase to the board", () => {
    expect(completeScreen(buildDraft(7)).screen).toBe("board");
  });

  test("after Back visits the completed turns one by one", () => {
    expect(
      moveToNextPosition(moveToPreviousPosition(moveToPreviousPosition(buildDraft(5)))).currentStep,
    ).toBe(4);
  });

  test("drops the unused rows of the participant list", () => {
    expect(getParticipantNames(moveToNextPosition(startDraft(["Ana", "", "Luca"])))).toEqual(COUPLE);
  });

  test("is refused while a participant with selections has no name", () => {
    const draft = returnToParticipants(buildDraft(3, { names: TRIO }));
    expect(canGoForward(renameParticipant(draft, getParticipantId(draft, 2), ""))).toBe(false);
  });

  test("resumes at the first turn of a participant who joined late", () => {
    const draft = addParticipant(returnToParticipants(buildDraft(5, { names: COUPLE })), "late");
    expect(getTurn(moveToNextPosition(renameParticipant(draft, "late", "Sam")))).toEqual({
      step: 2,
      participantIndex: 2,
    });
  });
});

describe("going back", () => {
  test("leads to the previous participant", () => {
    expect(getTurn(moveToPreviousPosition(completeScreen(buildDraft(3, { names: TRIO }))))).toEqual({
      step: 3,
      participantIndex: 0,
    });
  });

  test("leads from the first participant to the last one of the previous step", () => {
    expect(getTurn(moveToPreviousPosition(buildDraft(3, { names: TRIO })))).toEqual({
      step: 2,
      participantIndex: 2,
    });
  });

  test("leads from a collective situation to the participant list", () => {
    expect(moveToPreviousPosition(buildDraft(1, { names: COUPLE })).screen).toBe("participants");
  });

  test("keeps the selections", () => {
    const draft = toggleCards(buildDraft(3), "sensation-a");
    expect(moveToPreviousPosition(draft).selections).toEqual(draft.selections);
  });

  test("is refused on the first screen", () => {
    expect(canGoBack(startDraft())).toBe(false);
  });
});

describe("clampPosition", () => {
  test("moves back to the first incomplete turn", () => {
    const draft = buildDraft("board");
    const selections = draft.selections.filter(({ step }) => step !== 3);
    expect(clampPosition({ ...draft, selections })).toMatchObject({ screen: "step", currentStep: 3 });
  });

  test("keeps a position before the first incomplete turn", () => {
    const draft = moveToPreviousPosition(buildDraft(5, { names: COUPLE }));
    expect(clampPosition(draft)).toEqual(draft);
  });

  test("replaces an unknown current participant", () => {
    const draft = { ...buildDraft(4, { names: COUPLE }), currentParticipantId: "unknown" };
    expect(getTurn(clampPosition(draft))).toEqual({ step: 4, participantIndex: 0 });
  });
});

describe("participants", () => {
  test("a ninth is refused", () => {
    expect(addParticipant(startDraft([..."ABCDEFGH"]), "ninth").participants).toHaveLength(8);
  });

  test("two must remain", () => {
    const draft = startDraft(COUPLE);
    expect(removeParticipant(draft, getParticipantId(draft, 0))).toBe(draft);
  });

  test("removing one removes only that participant's selections", () => {
    const draft = returnToParticipants(buildDraft(3, { names: TRIO }));
    const { selections } = removeParticipant(draft, getParticipantId(draft, 0));
    expect(selections).toEqual(draft.selections.slice(1));
  });

  test("removing the first leaves no reference to it", () => {
    const draft = startDraft(TRIO);
    const changedDraft = removeParticipant(draft, getParticipantId(draft, 0));
    expect(changedDraft.currentParticipantId).toBe(getParticipantId(draft, 1));
  });

  test("a new one takes the first free colour", () => {
    const draft = startDraft(TRIO);
    const { participants } = addParticipant(removeParticipant(draft, getParticipantId(draft, 1)), "new");
    expect(participants.map(({ colorIndex }) => colorIndex)).toEqual([0, 2, 1]);
  });

  test("moving one changes the turn order", () => {
    expect(getParticipantNames(moveParticipant(startDraft(TRIO), 2, 1))).toEqual(["Ana", "Sam", "Luca"]);
  });

  test.each([-1, 3])("moving one to index %d is refused", (toIndex) => {
    expect(getParticipantNames(moveParticipant(startDraft(TRIO), 1, toIndex))).toEqual(TRIO);
  });

  test("equal names keep their numbers after a move", () => {
    const { participants } = moveParticipant(startDraft(["Ana", "Luca", "ana"]), 2, 0);
    const names = participants.map((participant) => getDistinctName(participant, participants));
    expect(names).toEqual(["ana (2)", "Ana (1)", "Luca"]);
  });
});
