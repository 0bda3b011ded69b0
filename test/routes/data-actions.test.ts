import { fireEvent, screen } from "expo-router/testing-library";

import { getSessionKey } from "@/storage/keys";
import { MAX_EXPORT_FILE_BYTES } from "@/storage/parse-export";
import { type ExportContent, serializeExport } from "@/storage/serialize-export";

import type { FakeServices } from "../fakes/create-fake-services";
import { pressButton, typeText } from "../support/actions";
import { advanceTime, openRoute, openRouteWithUnreadableKey } from "../support/launch-app";
import { getAccessibleNames, getAlert, getButton, getHeading, getSessionTitles } from "../support/queries";
import { buildDraft, buildSession } from "../support/sessions";
import { getSharedExport, type StoredData } from "../support/stored-data";

const SESSIONS = [
  buildSession({ title: "Today" }),
  buildSession({ title: "Monday", localDate: "2027-03-08" }),
];
const SESSION_KEY = getSessionKey(SESSIONS[1]!);
const ALL_DATA = { sessions: SESSIONS, draft: buildDraft(1), pinnedCardIds: ["need-rest"], reminders: {} };
const EXPORT_TEXT = createExportText({ sessions: SESSIONS });

function createExportText(content: Partial<ExportContent>) {
  return serializeExport({ sessions: [], draft: null, pins: [], ...content }, "2027-03-10T09:00:00.000Z");
}

function editExport(changes: object) {
  return JSON.stringify({ ...JSON.parse(EXPORT_TEXT), ...changes });
}

async function chooseFile(file: FakeServices["filePicker"]["file"], data?: StoredData) {
  const services = await openRoute("/restore", data);
  services.filePicker.file = file;
  await pressButton("Choose a file");
  return services;
}

describe("export", () => {
  test("the text beside it warns about backups and about who can read the file", async () => {
    await openRoute("/settings");
    expect(getButton("Export data")).toHaveTextContent(/backups do not include.*Anyone who gets the file/);
  });

  test("it includes an incomplete draft and the pins", async () => {
    const services = await openRoute("/settings", {
      draft: buildDraft(1, { title: "" }),
      pinnedCardIds: ["need-rest"],
    });
    await pressButton("Export data");
    expect(getSharedExport(services)).toMatchObject({
      sessions: [{ status: "draft", title: "" }],
      pins: [{ cardId: "need-rest" }],
    });
  });

  test.each([
    ["session", SESSION_KEY, /^1 session couldn’t be read and is missing from the export/],
    ["draft", "draft", /^Your unfinished session or your pinned cards .* missing from the export/],
  ])("it says that an unreadable %s is missing", async (_, key, expectedMessage) => {
    await openRouteWithUnreadableKey("/settings", ALL_DATA, key);
    await pressButton("Export data");
    expect(getAlert(expectedMessage)).toBeOnTheScreen();
  });

  test("a second tap while it runs opens no second share sheet", async () => {
    const { fileSharer } = await openRoute("/settings");
    fireEvent.press(getButton("Export data"));
    await pressButton("Export data");
    expect(fileSharer.sharedFiles).toHaveLength(1);
  });

  test("a failed share says so", async () => {
    const { fileSharer } = await openRoute("/settings");
    fileSharer.shouldFailShare = true;
    await pressButton("Export data");
    expect(getAlert(/The export couldn’t be created/)).toBeOnTheScreen();
  });
});

describe("restore", () => {
  test("it shows what the file would add before it writes anything", async () => {
    const pins = [{ cardId: "need-rest", pinnedAt: "2027-03-01T09:00:00.000Z" }];
    const text = createExportText({ sessions: SESSIONS, draft: buildDraft(2), pins });
    const { storage } = await chooseFile({ text });
    for (const line of ["2 sessions", "1 unfinished session", "1 pinned card"])
      expect(screen.getByText(line)).toBeOnTheScreen();
    expect(storage.writes).toEqual([]);
  });

  test("Restore merges the file's sessions with those on the phone", async () => {
    const sessions = [SESSIONS[0]!, buildSession({ title: "Tuesday", localDate: "2027-03-09" })];
    await chooseFile({ text: EXPORT_TEXT }, { sessions });
    await pressButton("Restore");
    await pressButton("Done");
    expect(getSessionTitles()).toEqual(["Today", "Tuesday", "Monday"]);
  });

  test("a file that was restored before adds nothing", async () => {
    await chooseFile({ text: EXPORT_TEXT }, { sessions: SESSIONS });
    expect(getHeading("Nothing new to add")).toBeOnTheScreen();
    expect(getAccessibleNames("button")).not.toContain("Restore");
  });

  test("it says that the file's draft is left out when one exists", async () => {
    await chooseFile({ text: createExportText({ draft: buildDraft(2) }) }, { draft: buildDraft(1) });
    expect(screen.getByText(/unfinished session is left out/)).toBeOnTheScreen();
  });

  test("it says that a session replaces an unreadable one", async () => {
    const { filePicker } = await openRouteWithUnreadableKey("/restore", ALL_DATA, SESSION_KEY);
    filePicker.file = { text: EXPORT_TEXT };
    await pressButton("Choose a file");
    expect(screen.getByText("1 of them replaces a session that couldn’t be read.")).toBeOnTheScreen();
  });

  test.each([
    ["truncated", { text: EXPORT_TEXT.slice(0, 200) }, /incomplete or damaged/],
    ["from another app", { text: '{"notes":[]}' }, /not a Sentiero export/],
    ["from a newer version", { text: editExport({ schemaVersion: 2 }) }, /newer version of Sentiero/],
    ["missing a session", { text: editExport({ sessions: [] }) }, /not in this file/],
    ["repeating an id", { text: createExportText({ sessions: [...SESSIONS, ...SESSIONS] }) }, /same id/],
    ["oversized", { text: EXPORT_TEXT, sizeInBytes: MAX_EXPORT_FILE_BYTES + 1 }, /larger than 100 MB/],
  ])(
    "a file that is %s gets a message with the cause and changes nothing",
    async (_, file, expectedCause) => {
      const { storage } = await chooseFile(file);
      expect(getAlert(expectedCause)).toHaveTextContent(/Nothing was changed\.$/);
      expect(storage.writes).toEqual([]);
    },
  );

  test("a rejected record is named below the message", async () => {
    await chooseFile({ text: editExport({ sessions: [] }) });
    expect(screen.getByText(/^Technical detail: selections\[0\]/)).toBeOnTheScreen();
  });

  test("cancelling the file picker shows no message", async () => {
    await chooseFile(null);
    expect(getAccessibleNames("alert")).toEqual([]);
    expect(getButton("Choose a file")).toBeEnabled();
  });

  test("a file that cannot be read gets a message and changes nothing", async () => {
    const { filePicker, storage } = await openRoute("/restore");
    filePicker.file = { text: EXPORT_TEXT };
    filePicker.shouldFailRead = true;
    await pressButton("Choose a file");
    expect(getAlert(/^The file or this device’s storage couldn’t be read/)).toBeOnTheScreen();
    expect(storage.writes).toEqual([]);
  });

  test("a long restore shows its progress", async () => {
    const sessions = Array.from({ length: 60 }, () => buildSession());
    const { storage } = await chooseFile({ text: createExportText({ sessions }) });
    const releaseWrites = storage.blockWrites((key) => key === getSessionKey(sessions.at(-1)!));
    await pressButton("Restore");
    expect(getAccessibleNames("progressbar")).toEqual(["Restoring 50 of 60…"]);
    releaseWrites();
    await advanceTime();
    expect(getHeading("Restored")).toBeOnTheScreen();
  });

  test("an interrupted restore says so, and completes when run again", async () => {
    const { storage } = await chooseFile({ text: EXPORT_TEXT });
    storage.failWrites((key) => key === SESSION_KEY);
    await pressButton("Restore");
    expect(getAlert(/The restore stopped before the end/)).toBeOnTheScreen();
    storage.clearFailures();
    await pressButton("Choose a file");
    await pressButton("Restore");
    await pressButton("Done");
    expect(getSessionTitles()).toEqual(["Today", "Monday"]);
  });
});

describe("delete all data", () => {
  test.each([
    ["en", "Delete everything", " delete ", "BORRAR"],
    ["es", "Borrar todo", "Borrar ", "DELETE"],
    ["it", "Elimina tutto", " elimina", "ELIMIN"],
  ] as const)("in %s, %s needs the word %j", async (language, buttonName, acceptedText, refusedText) => {
    await openRoute("/delete-data", { language });
    await typeText(/DELETE|BORRAR|ELIMINA/, refusedText);
    expect(getButton(buttonName)).toBeDisabled();
    await typeText(/DELETE|BORRAR|ELIMINA/, acceptedText);
    expect(getButton(buttonName)).toBeEnabled();
  });

  test("only the language stays, so the disclaimer appears again", async () => {
    const services = await openRouteWithUnreadableKey(
      "/delete-data",
      { ...ALL_DATA, language: "it" },
      SESSION_KEY,
    );
    services.fileSharer.cachedFiles.set("sentiero-2027-03-10.json", EXPORT_TEXT);
    await typeText(/ELIMINA/, "ELIMINA");
    await pressButton("Elimina tutto");
    expect(getButton("Ho capito")).toBeOnTheScreen();
    expect([...services.storage.entries.keys(), ...services.fileSharer.cachedFiles.keys()]).toEqual([
      "preferences",
    ]);
  });

  test("a failed deletion says so", async () => {
    const { storage } = await openRoute("/delete-data", ALL_DATA);
    storage.failWrites();
    await typeText("Type DELETE to confirm", "DELETE");
    await pressButton("Delete everything");
    expect(getAlert(/Not everything could be deleted/)).toBeOnTheScreen();
  });
});
