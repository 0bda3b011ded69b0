import { screen } from "expo-router/testing-library";

import { pressButton, typeText } from "../support/actions";
import { takeConsoleMessages } from "../support/console-messages";
import { openDraft, openRoute } from "../support/launch-app";
import { getHeading } from "../support/queries";

// The module object of the mock, on which a spy sees the app's calls.
const localization = jest.requireMock("expo-localization");

/** Opens the help screen with `helpLabel` and makes it throw while it renders. */
async function triggerRenderError(helpLabel: string) {
  const getCalendars = jest.spyOn(localization, "getCalendars").mockImplementation(() => {
    throw new Error("Simulated getCalendars failure.");
  });
  await pressButton(helpLabel);
  getCalendars.mockRestore();
  expect(takeConsoleMessages()).toEqual([expect.stringContaining("Simulated getCalendars failure.")]);
}

test("a render error shows the recovery screen in the user's language", async () => {
  await openRoute("/", { language: "it" });
  await triggerRenderError("Serve aiuto?");
  expect(getHeading("Qualcosa è andato storto")).toBeOnTheScreen();
});

test("the draft survives a render error", async () => {
  await openDraft(1);
  await typeText("Give it a title", "The interview");
  await triggerRenderError("Need help?");
  await pressButton("Retry");
  await pressButton("Continue");
  expect(screen.getByDisplayValue("The interview")).toBeOnTheScreen();
});

test("in a collective session, Retry shows the exit dialog first", async () => {
  await openDraft(1, { names: ["Marta", "Luca"] });
  await triggerRenderError("Need help?");
  await pressButton("Retry");
  expect(getHeading("Hand the device back")).toBeOnTheScreen();
});
