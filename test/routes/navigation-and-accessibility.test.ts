import { impactAsync } from "expo-haptics";
import { screen, within } from "expo-router/testing-library";
import { AccessibilityInfo, ScrollView } from "react-native";

import { ScreenList } from "@/components/screen/screen-list";

import { createFakeServices } from "../fakes/create-fake-services";
import {
  longPressCard,
  pressButton,
  pressCheckbox,
  pressHardwareBack,
  pressRadio,
  runAccessibilityAction,
  showKeyboard,
  typeText,
} from "../support/actions";
import { takeConsoleMessages } from "../support/console-messages";
import { device } from "../support/device";
import { launchApp, openDraft, openRoute, openSession } from "../support/launch-app";
import {
  getAccessibleNames,
  getAnnouncements,
  getButton,
  getCheckbox,
  getHeading,
  getSelectionBarLabels,
  getTileLabels,
  PHASE_NAMES,
} from "../support/queries";
import { buildDraft, buildSession } from "../support/sessions";
import { getStoredValue } from "../support/stored-data";

const SMALL_PHONE = { width: 320, height: 568, fontScale: 1 };
const LARGE_TEXT_PHONE = { ...SMALL_PHONE, fontScale: 2 };
const CHOSEN_FEELING = { selections: { 2: [["feeling-drained"]] } };

// The module objects of the mocks, on which a spy sees the app's calls.
const localization = jest.requireMock("expo-localization");
const reanimated = jest.requireMock("react-native-reanimated");

describe("deep links", () => {
  test.each(["/session", "/settings"])("%s shows the disclaimer until it is acknowledged", async (url) => {
    await launchApp(createFakeServices(), { url });
    expect(getButton("I understand")).toBeOnTheScreen();
  });

  test("a draft stored past an incomplete step opens at that step", async () => {
    await openDraft(6, { selections: { 4: [[]] } });
    expect(screen.getByText("Step 4 of 7")).toBeOnTheScreen();
  });

  test.each(["/session/notes", "/session/custom-phrase"])("%s before its step opens Home", async (url) => {
    await openRoute(url, { draft: buildDraft(1) });
    expect(getHeading("Pick up where you left off")).toBeOnTheScreen();
  });

  test.each([
    ["/board/unknown", "This session isn’t here"],
    ["/share/unknown", "This session isn’t here"],
    ["/card/unknown", "This screen doesn’t exist"],
    ["/unknown", "This screen doesn’t exist"],
  ])("%s says “%s” and leads to Home", async (url, expectedHeading) => {
    await openRoute(url);
    expect(getHeading(expectedHeading)).toBeOnTheScreen();
    await pressButton("Go to Home");
    expect(getButton("Start your first session")).toBeOnTheScreen();
  });

  test("a board that is not among the recent sessions opens once history has loaded", async () => {
    const oldSession = buildSession({ title: "Long ago", localDate: "2020-01-01" });
    const sessions = [buildSession(), buildSession(), buildSession(), oldSession];
    await openRoute(`/board/${oldSession.id}`, { sessions });
    expect(screen.getByText("Long ago")).toBeOnTheScreen();
  });

  test("Back from a linked screen leads to Home", async () => {
    await openRoute("/card/need-rest");
    await pressButton("Back");
    expect(screen).toHavePathname("/");
  });
});

test("hardware Back on the notes returns to their step, not the previous one", async () => {
  await openDraft(2, CHOSEN_FEELING);
  await pressButton("Notes");
  await pressHardwareBack();
  expect(screen.getByText("Step 2 of 7")).toBeOnTheScreen();
});

test("a screen that throws shows the translated recovery screen, and the draft survives", async () => {
  await openRoute("/session", { draft: buildDraft(1), language: "it" });
  await typeText(/titolo/, "Il colloquio");
  // The help screen calls `getCalendars` while it renders.
  const getCalendars = jest.spyOn(localization, "getCalendars").mockImplementation(() => {
    throw new Error("Simulated getCalendars failure.");
  });
  await pressButton("Serve aiuto?");
  expect(takeConsoleMessages()).toEqual([expect.stringContaining("Simulated getCalendars failure.")]);
  expect(getHeading("Qualcosa è andato storto")).toBeOnTheScreen();
  getCalendars.mockRestore();
  await pressButton("Riprova");
  await pressButton("Continua");
  expect(screen.getByDisplayValue("Il colloquio")).toBeOnTheScreen();
});

test("the recovery screen of a collective session asks for the phone before it retries", async () => {
  await openDraft(1, { names: ["Marta", "Luca"] });
  const getCalendars = jest.spyOn(localization, "getCalendars").mockImplementation(() => {
    throw new Error("Simulated getCalendars failure.");
  });
  await pressButton("Need help?");
  takeConsoleMessages();
  getCalendars.mockRestore();
  await pressButton("Retry");
  expect(getHeading("Hand the phone back")).toBeOnTheScreen();
});

describe("screen reader", () => {
  test("a new step is announced", async () => {
    await openDraft(1);
    await pressButton("Next");
    expect(getAnnouncements().at(-1)).toBe("Step 2 of 7: Feelings");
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

test("a long press during a step pins the card to the session without selecting it", async () => {
  const draft = buildDraft(2);
  const services = await openRoute("/session", { draft });
  await longPressCard("feeling-drained");
  expect(getStoredValue(services, "pins")).toMatchObject([
    { cardId: "feeling-drained", sessionId: draft.id },
  ]);
  expect(getCheckbox("Drained")).not.toBeChecked();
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

describe("keyboard", () => {
  test("the selection bar gives way to it, and the main button stays", async () => {
    await openDraft(2, CHOSEN_FEELING, SMALL_PHONE);
    await showKeyboard();
    expect(getSelectionBarLabels()).toEqual([]);
    expect(getButton("Next step")).toBeEnabled();
  });

  test.each([1, 2] as const)("at step %i the first tap reaches a control while it is open", async (step) => {
    await openDraft(step, {}, SMALL_PHONE);
    expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe("handled");
  });
});
