import { screen } from "expo-router/testing-library";

import { createFakeServices } from "../fakes/create-fake-services";
import {
  longPressCard,
  pressButton,
  pressCheckbox,
  pressControl,
  pressRadio,
  pressTab,
  typeText,
} from "../support/actions";
import { launchApp, openDraft, openRoute, PHONE, relaunchApp, TABLET } from "../support/launch-app";
import {
  getAccessibleNames,
  getAlert,
  getButton,
  getCheckbox,
  getHeading,
  getPhaseQueries,
  getSelectionBarLabels,
  getSessionTitles,
  getTileLabels,
  PHASE_NAMES,
  queryButton,
} from "../support/queries";
import { buildSession } from "../support/sessions";
import { createServices, getSharedExport } from "../support/stored-data";

const CARD_LABELS = ["Overwhelmed", "Pressure in my head", "Fear", "Rest", "Five slow breaths"];

async function completeSevenSteps(title: string) {
  await pressButton(/^Individual\./);
  await typeText("Give it a title", title);
  await pressButton("Next");
  for (const label of CARD_LABELS) {
    await pressCheckbox(label);
    await pressButton("Next step");
  }
  await pressRadio("I can take this one step at a time.");
  await pressButton("Finish");
}

const NETWORK_GLOBALS = {
  fetch: globalThis.fetch,
  XMLHttpRequest: globalThis.XMLHttpRequest,
  WebSocket: globalThis.WebSocket,
};

afterEach(() => {
  Object.assign(globalThis, NETWORK_GLOBALS);
});

/** Replaces the network globals with one mock, which records every call and construction. */
function recordNetworkCalls() {
  const networkCall = jest.fn();
  Object.assign(globalThis, { fetch: networkCall, XMLHttpRequest: networkCall, WebSocket: networkCall });
  return networkCall;
}

test("1. a fresh install shows the disclaimer, then the empty Home", async () => {
  await launchApp(createFakeServices());
  expect(screen.getByText(/not a substitute for medical, psychological or emergency/)).toBeOnTheScreen();
  expect(queryButton("Start your first session")).toBeNull();
  await pressButton("I understand");
  expect(getButton("Start your first session")).toBeOnTheScreen();
});

test("2. Next is disabled until the situation has a title", async () => {
  await openRoute("/");
  await pressButton("Start your first session");
  await pressButton(/^Individual\./);
  expect(getButton("Next")).toBeDisabled();
  await typeText("Give it a title", "The interview");
  await pressButton("Next");
  expect(screen.getByText("Step 2 of 7")).toBeOnTheScreen();
});

test("3. a sixth card shows the limit message and is not selected", async () => {
  const labels = [
    "Pressure in my head",
    "Lump in my throat",
    "Tight chest",
    "Knot in my stomach",
    "Tense shoulders",
  ];
  await openDraft(3);
  for (const label of labels) await pressCheckbox(label);
  await pressCheckbox("Heavy all over");
  expect(getAlert(/You can choose up to 5 cards/)).toBeOnTheScreen();
  expect(getCheckbox("Heavy all over")).not.toBeChecked();
  expect(getSelectionBarLabels()).toEqual(labels);
});

test("4. a collective session needs two names, and Next person passes the turn", async () => {
  await openRoute("/session");
  await pressButton(/^Collective\./);
  await typeText("Name of person 1", "Marta");
  expect(getButton("Continue")).toBeDisabled();
  await typeText("Name of person 2", "Luca");
  await pressButton("Continue");
  await typeText("Give it a title", "Who does what");
  await pressButton("Next");
  expect(screen.getByText("Marta’s turn")).toBeOnTheScreen();
  await pressCheckbox("Overwhelmed");
  await pressButton("Next person");
  expect(screen.getByText("Luca’s turn")).toBeOnTheScreen();
});

test("5. after a force-quit at step 4, Continue opens step 4 with the prior choices", async () => {
  const services = await openDraft(3);
  await pressCheckbox("Lump in my throat");
  await pressButton("Next step");
  await pressCheckbox("Anger");
  await relaunchApp(services);
  await pressButton("Continue");
  expect(screen.getByText("Step 4 of 7")).toBeOnTheScreen();
  expect(getCheckbox("Anger")).toBeChecked();
  await pressButton("Back");
  expect(getCheckbox("Lump in my throat")).toBeChecked();
});

// Jest has no layout. The end-to-end tests measure that no phase is clipped.
test.each([
  ["phone", PHONE],
  ["tablet", TABLET],
])(
  "6. on a %s the board shows seven numbered phases, and Save puts it first in History",
  async (_, window) => {
    await openRoute("/session", { sessions: [buildSession({ title: "Earlier today" })] }, window);
    await completeSevenSteps("The interview");
    expect(getAccessibleNames("heading", /^\d\. /)).toEqual(PHASE_NAMES);
    CARD_LABELS.forEach((label, index) =>
      expect(getPhaseQueries(index + 2).getByText(label)).toBeOnTheScreen(),
    );
    await pressButton("Save");
    await pressButton("See it in History");
    expect(getSessionTitles()).toEqual(["The interview", "Earlier today"]);
  },
);

test("7. a long press adds a card to Pinned, and another removes it", async () => {
  await openRoute("/cards");
  await longPressCard("feeling-drained");
  await pressRadio("Pinned");
  expect(getTileLabels("button")).toEqual(["Drained"]);
  await longPressCard("feeling-drained");
  expect(getTileLabels("button")).toEqual([]);
});

test("8. with permission denied, reminders return to off and point to system settings", async () => {
  const services = createServices();
  services.notifier.permission = "denied";
  await launchApp(services, { url: "/settings" });
  expect(getCheckbox("Monday")).toBeChecked();
  expect(getButton("Time. 09:00")).toBeOnTheScreen();
  await pressControl("switch", "Reminders");
  expect(screen.getByRole("switch", { name: "Reminders" })).not.toBeChecked();
  expect(getAlert(/Allow them in system settings/)).toBeOnTheScreen();
  expect(services.notifier.scheduled).toEqual([]);
});

test("9. Export shares a JSON file with both sessions and their selections", async () => {
  const sessions = [buildSession(), buildSession({ names: ["Marta", "Luca"], localDate: "2027-03-09" })];
  const services = await openRoute("/settings", { sessions });
  await pressButton("Export data");
  expect(services.fileSharer.sharedFiles).toMatchObject([{ type: "json" }]);
  expect(getSharedExport(services)).toMatchObject({
    sessions: sessions.map(({ id }) => ({ id, status: "completed" })),
    selections: sessions.flatMap(({ id, selections }) =>
      selections.map((selection) => ({ ...selection, sessionId: id })),
    ),
  });
});

test("10. Delete all data empties History and Pinned and turns reminders off", async () => {
  const data = { sessions: [buildSession()], pinnedCardIds: ["need-rest"], reminders: { enabled: true } };
  const { notifier } = await openRoute("/settings", data);
  await pressButton("Delete all data");
  await typeText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete everything");
  await pressButton("I understand");
  await pressTab("History");
  expect(getHeading("No sessions yet.")).toBeOnTheScreen();
  await pressTab("Cards");
  await pressRadio("Pinned");
  expect(screen.getByText("Long-press a card to pin it.")).toBeOnTheScreen();
  await pressTab("Settings");
  expect(screen.getByRole("switch", { name: "Reminders" })).not.toBeChecked();
  expect(notifier.scheduled).toEqual([]);
});

test("11. after a switch to Italian, an existing board shows Italian card labels", async () => {
  await openRoute("/settings", { sessions: [buildSession({ title: "The interview" })] });
  await pressRadio("Italiano");
  await pressTab("Home");
  await pressButton("The interview");
  expect(getPhaseQueries(4).getByText("Paura")).toBeOnTheScreen();
  expect(getPhaseQueries(5).getByText("Riposo")).toBeOnTheScreen();
});

test("12. a run through every feature makes no network request", async () => {
  const networkCall = recordNetworkCalls();
  const services = await launchApp(createFakeServices());
  await pressButton("Need help?");
  await pressButton("Back");
  await pressButton("I understand");
  await pressButton("Start your first session");
  await completeSevenSteps("The interview");
  await pressButton("Share image");
  await pressButton("Share");
  await pressButton("Back");
  await pressButton("Save");
  await pressButton("See it in History");
  await pressRadio("Progress");
  await pressTab("Cards");
  await longPressCard("feeling-drained");
  await pressTab("Settings");
  await pressControl("switch", "Reminders");
  expect(services.notifier.scheduled).toHaveLength(1);
  await pressButton("Export data");
  expect(services.fileSharer.sharedFiles).toMatchObject([{ type: "png" }, { type: "json" }]);
  await pressButton("Delete all data");
  await typeText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete everything");
  await pressButton("I understand");
  services.filePicker.file = { text: JSON.stringify(getSharedExport(services)) };
  await pressButton("Restore from an export");
  await pressButton("Choose a file");
  await pressButton("Restore");
  await pressButton("Done");
  expect(getSessionTitles()).toEqual(["The interview"]);
  expect(networkCall).not.toHaveBeenCalled();
});
