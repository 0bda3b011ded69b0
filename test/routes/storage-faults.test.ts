import { DOCUMENT_KEYS, getSessionKey } from "@/storage/keys";

import { pressButton, pressDialogButton, pressTab, typeText } from "../support/actions";
import { launchApp, openDraft, openRouteWithUnreadableKey } from "../support/launch-app";
import { getAccessibleNames, getAlert, getButton, getHeading, getSessionTitles } from "../support/queries";
import { buildDraft, buildSession } from "../support/sessions";
import { createServices, getStoredValue } from "../support/stored-data";

const SESSIONS = [
  buildSession({ title: "Today" }),
  buildSession({ title: "Monday", localDate: "2027-03-08" }),
];
const SESSION_KEY = getSessionKey(SESSIONS[1]!);
const ALL_DATA = { sessions: SESSIONS, draft: buildDraft(1), pinnedCardIds: ["need-rest"], reminders: {} };

test("a failed autosave keeps the text and says so, and Retry stores it", async () => {
  const services = await openDraft(1);
  services.storage.failWrites();
  await typeText("Give it a title", "The interview");
  expect(getAlert(/Your latest changes aren’t saved yet/)).toBeOnTheScreen();
  services.storage.clearFailures();
  await pressButton("Retry");
  expect(getStoredValue(services, "draft").title).toBe("The interview");
  expect(getAccessibleNames("alert")).toEqual([]);
});

test.each(Object.values(DOCUMENT_KEYS))("with unreadable %s, the app opens and says so", async (key) => {
  await openRouteWithUnreadableKey("/", ALL_DATA, key);
  expect(getAlert("Some saved data couldn’t be read. Nothing was deleted.")).toBeOnTheScreen();
});

test("with an unreadable session, the app shows the others and says how many are missing", async () => {
  await openRouteWithUnreadableKey("/", ALL_DATA, SESSION_KEY);
  expect(getAlert("1 session couldn’t be read. Nothing was deleted.")).toBeOnTheScreen();
  expect(getSessionTitles()).toEqual(["Today"]);
});

test("Retry after a failed read shows the data", async () => {
  const services = createServices(ALL_DATA);
  services.storage.failReads();
  await launchApp(services);
  services.storage.clearFailures();
  await pressButton("Retry");
  expect(getSessionTitles()).toEqual(["Today", "Monday"]);
  expect(getButton("Continue")).toBeOnTheScreen();
});

test("Not now hides an unreadable session’s message on every screen", async () => {
  await openRouteWithUnreadableKey("/", ALL_DATA, SESSION_KEY);
  await pressButton("Not now");
  await pressTab("History");
  expect(getAccessibleNames("alert")).toEqual([]);
});

test("Retry on the mode choice reads the sessions", async () => {
  const services = createServices({ sessions: SESSIONS });
  services.storage.failReads((key) => key === SESSION_KEY);
  await launchApp(services, { url: "/session" });
  services.storage.clearFailures();
  await pressButton("Retry");
  expect(getAccessibleNames("alert")).toEqual([]);
});

test("a retry that finds no draft continues to the mode choice", async () => {
  const services = createServices();
  services.storage.failReads((key) => key === "draft");
  await launchApp(services);
  await pressButton("Start your first session");
  services.storage.clearFailures();
  await pressDialogButton("Retry");
  expect(getHeading("Who is this moment for?")).toBeOnTheScreen();
});

test("a draft whose read failed is replaced only after a question", async () => {
  const services = createServices({ draft: buildDraft(1) });
  services.storage.failReads((key) => key === "draft");
  await launchApp(services);
  await pressButton("Start your first session");
  expect(getStoredValue(services, "draft")).toBeDefined();
  await pressDialogButton("Discard and start new");
  await pressButton(/^Individual\./);
  expect(getStoredValue(services, "draft").title).toBe("");
});

test("Not now on Home leaves a failed document's Retry in Settings", async () => {
  const services = createServices();
  services.storage.failReads((key) => key === "pins");
  await launchApp(services);
  await pressButton("Not now");
  await pressTab("Settings");
  expect(getButton("Retry")).toBeOnTheScreen();
});
