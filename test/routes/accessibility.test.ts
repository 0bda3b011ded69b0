import { impactAsync } from "expo-haptics";
import { fireEvent, screen, within } from "expo-router/testing-library";
import { AccessibilityInfo, ScrollView } from "react-native";

import { ScreenList } from "@/components/screen/screen-list";

import { pressButton, pressCheckbox, pressRadio, runAccessibilityAction, typeText } from "../support/actions";
import { device } from "../support/device";
import { advanceTime, openDraft, openRoute, openSession, SMALL_PHONE } from "../support/launch-app";
import {
  getAccessibleNames,
  getAnnouncements,
  getButton,
  getTileLabels,
  PHASE_NAMES,
} from "../support/queries";
import { buildDraft, buildSession } from "../support/sessions";

const LARGE_TEXT_PHONE = { ...SMALL_PHONE, fontScale: 2 };
const CHOSEN_FEELING = { selections: { 2: [["feeling-drained"]] } };

// The module object of the mock, on which a spy sees the app's calls.
const reanimated = jest.requireMock("react-native-reanimated");

describe("screen reader", () => {
  test("a new step is announced", async () => {
    await openDraft(1);
    await pressButton("Next");
    expect(getAnnouncements().at(-1)).toBe("Step 2 of 7: Feelings");
  });

  test("a new turn is announced", async () => {
    await openDraft(2, { names: ["Marta", "Luca"], ...CHOSEN_FEELING });
    await pressButton("Next person");
    expect(getAnnouncements().at(-1)).toBe("Luca’s turn, 2 of 2");
  });

  test("a moved participant's position is announced", async () => {
    await openDraft("participants", { names: ["Marta", "Luca", "Inés"] });
    await pressButton("Move Inés up");
    expect(getAnnouncements()).toContain("Inés is now 2 of 3");
  });

  test("focus moves to the new step's heading", async () => {
    await openDraft(1);
    await pressButton("Next");
    const [focusedText, eventType] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall!;
    expect(eventType).toBe("focus");
    expect(focusedText).toHaveProperty("props.children", "How are you right now?");
  });

  test("focus returns to the step's heading when the notes close", async () => {
    await openDraft(2, CHOSEN_FEELING);
    await pressButton("Notes");
    await pressButton("Done");
    const [focusedText] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall!;
    expect(focusedText).toHaveProperty("props.children", "How are you right now?");
  });

  test("the limit is announced", async () => {
    const fiveFeelings = ["calm", "okay", "safe", "rested", "present"].map((name) => `feeling-${name}`);
    await openDraft(2, { selections: { 2: [fiveFeelings] } });
    await pressCheckbox("Drained");
    expect(getAnnouncements().at(-1)).toMatch(/^You can choose up to 5 cards/);
  });

  test("a field error is announced", async () => {
    await openDraft(1);
    await typeText("Give it a title", "");
    expect(getAnnouncements().at(-1)).toBe("Write a few words, or pick a suggestion.");
  });

  test("a failed autosave is announced once, although Home stays mounted below the step", async () => {
    const { storage } = await openRoute("/", { draft: buildDraft(1) });
    await pressButton("Continue");
    storage.failWrites();
    await typeText("Give it a title", "The interview");
    expect(getAnnouncements().filter((message) => message.includes("aren’t saved yet"))).toHaveLength(1);
  });

  test("an action pins a card without a long press, and is announced", async () => {
    await openRoute("/cards");
    await runAccessibilityAction("button", "Drained", "Pin this card");
    expect(getAnnouncements().at(-1)).toBe("Drained pinned");
    await pressRadio("Pinned");
    expect(getTileLabels("button")).toEqual(["Drained"]);
  });

  test("a selected card offers the main button as an action, so the grid can be skipped", async () => {
    await openDraft(2, CHOSEN_FEELING);
    await runAccessibilityAction("checkbox", "Drained", "Next step");
    expect(screen.getByText("Step 3 of 7")).toBeOnTheScreen();
  });
});

test.each([
  ["selecting a card", () => openDraft(2), () => pressCheckbox("Drained")],
  ["pinning a card", () => openRoute("/card/need-rest"), () => pressButton("Pin this card")],
  [
    "passing the turn",
    () => openDraft(2, { names: ["A", "B"], ...CHOSEN_FEELING }),
    () => pressButton("Next person"),
  ],
  ["saving", () => openDraft("board"), () => pressButton("Save")],
])("%s gives one light haptic", async (_, openScreen, performAction) => {
  await openScreen();
  await performAction();
  expect(jest.mocked(impactAsync).mock.calls).toEqual([["light"]]);
});

test.each([
  [false, 1],
  [true, 0],
])("with reduced motion %s, Home starts %i repeating animations", async (isMotionReduced, expectedCount) => {
  device.isMotionReduced = isMotionReduced;
  const withRepeat = jest.spyOn(reanimated, "withRepeat");
  await openRoute("/");
  expect(withRepeat).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [false, 1],
  [true, 7],
])(
  "with reduced motion %s, a board shows %i of its phases without a delay",
  async (isMotionReduced, expectedCount) => {
    device.isMotionReduced = isMotionReduced;
    await openRoute("/", { sessions: [buildSession()] });
    fireEvent.press(getButton("Too much at once"));
    // Each phase takes one render, but the clock does not advance.
    for (let renderCount = 0; renderCount < PHASE_NAMES.length; renderCount += 1) await advanceTime(0);
    expect(getAccessibleNames("heading", /^\d\. /)).toEqual(PHASE_NAMES.slice(0, expectedCount));
  },
);

describe("font scale 2 at 320 points", () => {
  test("a card step has one column", async () => {
    await openDraft(2, {}, LARGE_TEXT_PHONE);
    expect(screen.UNSAFE_getByType(ScreenList).props.columnCount).toBe(1);
  });

  test.each([1, 2, "board"] as const)(
    "at %s the header scrolls and the main button does not",
    async (position) => {
      await openDraft(position, {}, LARGE_TEXT_PHONE);
      const scrollingContent = within(screen.UNSAFE_getByType(ScrollView));
      expect(scrollingContent.getByRole("button", { name: "Close" })).toBeOnTheScreen();
      expect(scrollingContent.queryByRole("button", { name: /^(Next|Next step|Save)$/ })).toBeNull();
    },
  );

  test("the board shows all seven phases", async () => {
    await openSession("board", { names: ["Marta", "Luca"] }, LARGE_TEXT_PHONE);
    expect(getAccessibleNames("heading", /^\d\. /)).toEqual(PHASE_NAMES);
  });
});

test("at font scale 1 the header of a step stays fixed", async () => {
  await openDraft(1);
  expect(within(screen.UNSAFE_getByType(ScrollView)).queryByRole("button", { name: "Close" })).toBeNull();
});
