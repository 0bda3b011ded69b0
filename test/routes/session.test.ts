import { fireEvent, screen } from "expo-router/testing-library";

import { BodyFigure } from "@/components/body-figure";
import { getSkipCardId } from "@/domain/steps";

import {
  doubleTapButton,
  longPressCard,
  pressButton,
  pressCheckbox,
  pressDialogButton,
  pressHardwareBack,
  pressRadio,
  typeText,
} from "../support/actions";
import { advanceTime, openDraft, openRoute, relaunchApp } from "../support/launch-app";
import {
  getAccessibleNames,
  getAlert,
  getButton,
  getCheckbox,
  getHeading,
  getSelectionBarLabels,
  getTileLabels,
  queryButton,
} from "../support/queries";
import { buildDraft } from "../support/sessions";
import { getStoredValue } from "../support/stored-data";

const SKIP_LABEL = "I can’t say right now";
const NOTED_FEELING = { selections: { 2: [[{ cardId: "feeling-drained", note: "Since Monday" }]] } };

describe("steps", () => {
  test.each([
    [1, "Situation", "What’s happening?"],
    [2, "Feelings", "How are you right now?"],
    [3, "Body sensations", "Where is it in your body?"],
    [4, "Emotions", "What might be underneath?"],
    [5, "Needs", "What do you need?"],
    [6, "Resources", "What could help?"],
    [7, "Closing phrase", "What do you want to carry with you?"],
  ] as const)("step %i is titled %s and asks “%s”", async (step, phaseName, question) => {
    await openDraft(step);
    expect(screen.getByText(`Step ${step} of 7`)).toBeOnTheScreen();
    expect(screen.getByText(phaseName)).toBeOnTheScreen();
    expect(getHeading(question)).toBeOnTheScreen();
  });

  test.each([
    [2, "Next step"],
    [7, "Finish"],
  ] as const)("at step %i, %s is disabled without a selection", async (step, buttonName) => {
    await openDraft(step);
    expect(getButton(buttonName)).toBeDisabled();
  });

  test("step 4 repeats the feelings in one line", async () => {
    await openDraft(4, { selections: { 2: [["feeling-drained", "feeling-lonely"]] } });
    expect(screen.getByText("You feel: Drained · Lonely")).toBeOnTheScreen();
  });

  test("step 6 repeats the needs in one line", async () => {
    await openDraft(6, { selections: { 5: [["need-rest", "need-space"]] } });
    expect(screen.getByText("You need: Rest · Space")).toBeOnTheScreen();
  });

  test("hardware Back returns to the previous step with its choices", async () => {
    await openDraft(3);
    await pressHardwareBack();
    expect(getCheckbox("Overwhelmed")).toBeChecked();
  });

  test("hardware Back on an untouched first step returns to the mode choice and leaves no draft", async () => {
    const services = await openDraft(1, { title: "" });
    await pressHardwareBack();
    expect(getHeading("Who is this moment for?")).toBeOnTheScreen();
    expect(getStoredValue(services, "draft")).toBeUndefined();
  });

  test("a double tap on Next step does not skip a step that is already complete", async () => {
    await openDraft(4, { selections: { 4: [["emotion-fear"]], 5: [["need-rest"]] } });
    await doubleTapButton("Next step");
    expect(screen.getByText("Step 5 of 7")).toBeOnTheScreen();
  });
});

describe("situation", () => {
  test("a suggestion fills an empty title, and the suggestions then go", async () => {
    await openDraft(1, { title: "" });
    const suggestions = ["Work", "Family", "My partner", "Health", "Hard to say"];
    expect(getAccessibleNames("button")).toEqual(expect.arrayContaining(suggestions));
    await pressButton("My partner");
    expect(screen.getByLabelText("Give it a title")).toHaveDisplayValue("My partner");
    expect(queryButton("Work")).toBeNull();
  });

  test("text over the length limit shows an error and is not stored", async () => {
    const services = await openDraft(1, { title: "Work" });
    await typeText("Give it a title", "x".repeat(81));
    expect(getAlert("Use at most 80 characters.")).toBeOnTheScreen();
    expect(getStoredValue(services, "draft").title).toBe("Work");
  });

  test("typed text survives a force-quit without the field losing focus", async () => {
    const services = await openDraft(1);
    await typeText("Say more, if you like", "It began on Mon");
    await relaunchApp(services, { url: "/session" });
    expect(screen.getByLabelText("Say more, if you like")).toHaveDisplayValue("It began on Mon");
  });

  test.each(["Close", "Back"])("%s leads to Home and keeps the typed text in the draft", async (name) => {
    await openDraft(1, { title: "" });
    await typeText("Give it a title", "The interv");
    await pressButton(name);
    expect(screen).toHavePathname("/");
    await pressButton("Continue");
    expect(screen.getByLabelText("Give it a title")).toHaveDisplayValue("The interv");
  });
});

describe("card grid", () => {
  test("a tile shows the card's description", async () => {
    await openDraft(2);
    expect(getCheckbox("Drained")).toHaveTextContent(/I have given all the energy I had\./);
  });

  test("tapping a selected card unselects it", async () => {
    await openDraft(2, { selections: { 2: [["feeling-drained"]] } });
    await pressCheckbox("Drained");
    expect(getCheckbox("Drained")).not.toBeChecked();
    expect(getButton("Next step")).toBeDisabled();
  });

  test("a card tap makes one storage write, of the draft", async () => {
    const { storage } = await openDraft(2);
    storage.writes.length = 0;
    await pressCheckbox("Drained");
    expect(storage.writes).toMatchObject([{ type: "set", key: "draft" }]);
  });

  test("a group chip filters the deck", async () => {
    await openDraft(4);
    await pressRadio("Anger");
    expect(getTileLabels()).toEqual(["Anger", "Resentment", "Disgust", "Envy"]);
  });

  test("the Pinned chip shows the pinned cards of this deck", async () => {
    await openRoute("/session", { draft: buildDraft(2), pinnedCardIds: ["feeling-lonely", "need-rest"] });
    await pressRadio("Pinned");
    expect(getTileLabels()).toEqual(["Lonely"]);
  });

  test.each([
    ["the label, ignoring case and accents", "DRÁINED"],
    ["the description", "given all the energy"],
    ["a keyword", "burnout"],
  ])("search matches %s", async (_, query) => {
    await openDraft(2);
    await typeText("Search feelings", query);
    expect(getTileLabels()).toEqual(["Drained"]);
  });

  test("a search without a match says so and offers to clear it", async () => {
    await openDraft(2);
    await typeText("Search feelings", "zzz");
    expect(getHeading("No cards match")).toBeOnTheScreen();
    await pressButton("Clear search");
    expect(getCheckbox("Overwhelmed")).toBeOnTheScreen();
  });

  test("tapping a region of the body figure filters the deck and checks its chip", async () => {
    await openDraft(3);
    fireEvent.press(screen.getByTestId("body-region-belly", { includeHiddenElements: true }));
    await advanceTime();
    expect(screen.getByRole("radio", { name: "Belly" })).toBeChecked();
    expect(getTileLabels()).toContain("Queasy");
    expect(getTileLabels()).not.toContain("Tight chest");
  });

  test("the body figure highlights the regions of the selected cards", async () => {
    await openDraft(3);
    await pressCheckbox("Lump in my throat");
    expect(screen.UNSAFE_getByType(BodyFigure).props.highlightedRegions).toEqual(["throat"]);
  });

  test("the skip card replaces the other selections and completes the step", async () => {
    await openDraft(2, { selections: { 2: [["feeling-drained", "feeling-calm"]] } });
    await pressCheckbox(SKIP_LABEL);
    expect(getSelectionBarLabels()).toEqual([SKIP_LABEL]);
    expect(getButton("Next step")).toBeEnabled();
  });

  test("a card replaces the skip card", async () => {
    await openDraft(2, { selections: { 2: [[getSkipCardId("feeling")]] } });
    await pressCheckbox("Drained");
    expect(getSelectionBarLabels()).toEqual(["Drained"]);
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
});

describe("selection bar", () => {
  test("it removes a selection that the search hides from the grid", async () => {
    await openDraft(2, { selections: { 2: [["feeling-drained", "feeling-calm"]] } });
    await typeText("Search feelings", "zzz");
    await pressButton("Remove Drained");
    expect(getSelectionBarLabels()).toEqual(["Calm"]);
  });

  test("a note survives a force-quit without the field losing focus", async () => {
    const services = await openDraft(2, { selections: { 2: [["feeling-drained"]] } });
    await pressButton("Notes");
    await typeText("Note for Drained", "Since Mon");
    await relaunchApp(services, { url: "/session/notes" });
    expect(screen.getByLabelText("Note for Drained")).toHaveDisplayValue("Since Mon");
  });

  test.each([
    ["Keep it", ["Drained"]],
    ["Remove", []],
  ])("removing a card with a note asks first, and follows the answer %s", async (answer, expectedLabels) => {
    await openDraft(2, NOTED_FEELING);
    await pressButton("Remove Drained");
    await pressDialogButton(answer);
    expect(getSelectionBarLabels()).toEqual(expectedLabels);
  });
});

describe("closing phrase", () => {
  test("a card replaces a custom phrase only after a question", async () => {
    await openDraft(7, { selections: { 7: [[{ customText: "I can wait." }]] } });
    await pressRadio("I can ask for help with this.");
    expect(getSelectionBarLabels()).toEqual(["I can wait."]);
    await pressDialogButton("Replace");
    expect(getSelectionBarLabels()).toEqual(["I can ask for help with this."]);
  });

  test("a second phrase replaces the first", async () => {
    await openDraft(7, { selections: { 7: [["phrase-one-step"]] } });
    await pressRadio("I can ask for help with this.");
    expect(getSelectionBarLabels()).toEqual(["I can ask for help with this."]);
  });

  test("a custom phrase replaces the card and completes the step", async () => {
    await openDraft(7, { selections: { 7: [["phrase-one-step"]] } });
    await pressButton("Write my own");
    await typeText("Your phrase", "One call is enough.");
    await pressButton("Done");
    expect(getSelectionBarLabels()).toEqual(["One call is enough."]);
    expect(getButton("Finish")).toBeEnabled();
  });
});

describe("urgent care notice", () => {
  test("a chest card shows it", async () => {
    await openDraft(3);
    await pressCheckbox("Tight chest");
    expect(getAlert("If this is sudden or severe, call emergency services.")).toBeOnTheScreen();
  });

  test("it does not appear again in the same session, even after a force-quit", async () => {
    const services = await openDraft(3);
    await pressCheckbox("Tight chest");
    await pressButton("Remove Tight chest");
    await relaunchApp(services, { url: "/session" });
    await pressCheckbox("Tight chest");
    expect(getAccessibleNames("alert")).toEqual([]);
  });
});
