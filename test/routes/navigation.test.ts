import { readdirSync } from "node:fs";
import path from "node:path";

import { screen } from "expo-router/testing-library";

import { pressButton, pressHardwareBack } from "../support/actions";
import { openDraft, openRoute } from "../support/launch-app";
import { getButton, getHeading } from "../support/queries";
import { buildDraft, buildSession } from "../support/sessions";

const CHOSEN_FEELING = { selections: { 2: [["feeling-drained"]] } };

const APP_DIRECTORY = path.resolve(__dirname, "../../app");
const UNGUARDED_ROUTE_FILES = ["help.tsx", "disclaimer.tsx", "+not-found.tsx"];

function listGuardedRouteFiles(): string[] {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: "utf8" })
    .map((fileName) => fileName.replaceAll(path.sep, "/"))
    .filter((fileName) => /\.tsx?$/.test(fileName) && !fileName.endsWith("_layout.tsx"))
    .filter((fileName) => !UNGUARDED_ROUTE_FILES.includes(fileName));
}

/** Maps "(tabs)/index.tsx" to "/" and "board/[id].tsx" to "/board/any". */
function getRouteUrl(fileName: string): string {
  const segments = fileName
    .replace(/\.tsx?$/, "")
    .split("/")
    .filter((segment) => segment !== "index" && !segment.startsWith("("))
    .map((segment) => (segment.startsWith("[") ? "any" : segment));
  return `/${segments.join("/")}`;
}

test.each(listGuardedRouteFiles())(
  "app/%s shows the disclaimer until it is acknowledged",
  async (fileName) => {
    // A draft at step 7 passes the guards of the notes and the custom phrase, so only the disclaimer's guard applies.
    await openRoute(getRouteUrl(fileName), { draft: buildDraft(7), disclaimerAcknowledged: false });
    expect(getButton("I understand")).toBeOnTheScreen();
  },
);

describe("deep links", () => {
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
