import { screen } from "expo-router/testing-library";

import { pressButton, pressDialogButton, returnToForeground } from "../support/actions";
import { openRoute } from "../support/launch-app";
import { getHeading, getSessionTitles, queryButton } from "../support/queries";
import { buildDraft, MIXED_SESSIONS } from "../support/sessions";
import { getStoredValue } from "../support/stored-data";

describe("Home", () => {
  test("the completed count leaves out the draft", async () => {
    await openRoute("/", { sessions: MIXED_SESSIONS, draft: buildDraft("board") });
    expect(screen.getByText("4")).toBeOnTheScreen();
  });

  test("it lists the last three sessions", async () => {
    await openRoute("/", { sessions: MIXED_SESSIONS });
    expect(getSessionTitles()).toEqual(["Today", "Yesterday", "Sunday"]);
  });

  test("it shows the streak of consecutive days", async () => {
    await openRoute("/", { sessions: MIXED_SESSIONS });
    expect(screen.getByText("2 days")).toBeOnTheScreen();
  });

  test("the streak is computed again on return to the foreground", async () => {
    await openRoute("/", { sessions: MIXED_SESSIONS });
    jest.setSystemTime(new Date("2027-03-12T09:00"));
    await returnToForeground();
    expect(screen.getByText("0 days")).toBeOnTheScreen();
  });

  test("Discard asks first, then removes the draft", async () => {
    const services = await openRoute("/", { draft: buildDraft(3) });
    await pressButton("Discard");
    expect(getStoredValue(services, "draft")).toBeDefined();
    await pressDialogButton("Discard session");
    expect(getStoredValue(services, "draft")).toBeUndefined();
    expect(queryButton("Continue")).toBeNull();
  });

  test.each([
    ["Continue", "What’s happening?"],
    ["Discard and start new", "Who is this moment for?"],
  ])("with a draft, Start session asks first, and %s opens “%s”", async (answer, expectedHeading) => {
    await openRoute("/", { draft: buildDraft(1) });
    await pressButton("Start session");
    await pressDialogButton(answer);
    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});
