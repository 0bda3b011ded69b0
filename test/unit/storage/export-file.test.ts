import { ExportFileError } from "@/storage/export-file-error";
import { MAX_EXPORT_FILE_BYTES, parseExportFile } from "@/storage/parse-export";

import { buildDraft, buildSession } from "../../support/sessions";
import {
  createDraftEntry,
  createSessionEntry,
  launchWithHistory,
  parseText,
  readFixture,
  restoreText,
} from "../support/stores";

const FILE_TEXT = readFixture("export-two-sessions.json");

function editFile(edit: (file: any) => unknown): string {
  const file = JSON.parse(FILE_TEXT);
  edit(file);
  return JSON.stringify(file);
}

function mapRecords(mapRecord: (record: object) => object): string {
  return JSON.stringify(JSON.parse(FILE_TEXT), (_, value) =>
    value?.constructor === Object ? mapRecord(value) : value,
  );
}

describe("a file with only the specification's fields", () => {
  test("gives each session its participants and selections", async () => {
    expect((await parseText(FILE_TEXT)).sessions).toMatchObject([
      { title: "Too much at once", participants: [{ name: "Me" }], selections: { length: 6 } },
      { description: "", participants: [{ name: "Inés" }, { name: "Niccolò" }], selections: { length: 12 } },
    ]);
  });

  test("keeps an unknown card id", async () => {
    expect(JSON.stringify(await parseText(FILE_TEXT))).toContain("resource-removed-card");
  });

  test("resumes a draft at its step", async () => {
    const text = editFile(({ sessions }) =>
      Object.assign(sessions[1], { status: "draft", currentStep: 4, completedAt: null }),
    );
    expect((await parseText(text)).draft).toMatchObject({ screen: "step", currentStep: 4 });
  });

  test("moves a draft back to its first incomplete step", async () => {
    const text = editFile(({ sessions }) => Object.assign(sessions[0], { status: "draft", title: "" }));
    expect((await parseText(text)).draft?.currentStep).toBe(1);
  });
});

test.each([
  ["a byte order mark", `\uFEFF${FILE_TEXT}`],
  ["CRLF", FILE_TEXT.replaceAll("\n", "\r\n")],
  ["tabs", JSON.stringify(JSON.parse(FILE_TEXT), null, "\t")],
  ["escaped characters", FILE_TEXT.replaceAll("é", "\\u00e9")],
  ["reversed keys", mapRecords((record) => Object.fromEntries(Object.entries(record).reverse()))],
  ["reversed participants", editFile(({ participants }) => participants.reverse())],
  [
    "null optional fields",
    mapRecords((record) => ({
      cardId: null,
      customText: null,
      note: null,
      completedLocalDate: null,
      colorIndex: null,
      ...record,
    })),
  ],
  ["absent optional fields", editFile(({ sessions }) => delete sessions[1].description)],
  ["unknown fields", mapRecords((record) => ({ ...record, comment: "Checked" }))],
  ["a UTC offset", FILE_TEXT.replaceAll("2027-01-08T20:15:00.000Z", "2027-01-09T01:45:00+05:30")],
  ["one colour for two participants", editFile(({ participants }) => (participants[2].colorIndex = 0))],
])("the file saved again with %s gives the same content", async (_, text) => {
  expect(text).not.toBe(FILE_TEXT);
  expect(await parseText(text)).toEqual(await parseText(FILE_TEXT));
});

describe.each([
  ["an empty file", " \n", "empty", ""],
  ["a truncated file", FILE_TEXT.slice(0, 900), "truncated", ""],
  ["plain text", "Shopping list", "notAnExport", ""],
  ["a JSON array", "[]", "notAnExport", ""],
  ["another app's JSON", '{"notes": []}', "notAnExport", ""],
  ["another app's JSON with a schemaVersion", '{"schemaVersion": 2, "layers": []}', "notAnExport", ""],
  ["a missing collection", editFile((file) => delete file.selections), "notAnExport", ""],
  [
    "a schemaVersion as text",
    editFile((file) => (file.schemaVersion = "1")),
    "invalidField",
    "schemaVersion",
  ],
  ["a newer schemaVersion", editFile((file) => (file.schemaVersion = 2)), "newerVersion", ""],
  [
    "a selection without its session",
    editFile(({ sessions }) => sessions.pop()),
    "missingSession",
    "selections[6]",
  ],
  [
    "a participant without its session",
    editFile(({ participants }) => (participants[1].sessionId = "other")),
    "missingSession",
    "participants[1]",
  ],
  ["a repeated session", editFile(({ sessions }) => sessions.push(sessions[0])), "repeatedId", "sessions[2]"],
  [
    "a repeated selection id",
    editFile(({ selections }) => (selections[1].id = selections[0].id)),
    "repeatedId",
    "selections[1]",
  ],
  ["a repeated pin", editFile(({ pins }) => pins.push(pins[0])), "repeatedId", "pins[1]"],
  [
    "a title of 81 characters",
    editFile(({ sessions }) => (sessions[0].title = "x".repeat(81))),
    "invalidField",
    "sessions[0].title",
  ],
  [
    "a blank title",
    editFile(({ sessions }) => (sessions[0].title = " ")),
    "invalidField",
    "sessions[0].title",
  ],
  [
    "an id with a slash",
    editFile(({ sessions }) => (sessions[0].id = "a/b")),
    "invalidField",
    "sessions[0].id",
  ],
  [
    "no completion time",
    editFile(({ sessions }) => delete sessions[1].completedAt),
    "invalidField",
    "sessions[1].completedAt",
  ],
  [
    "February 30",
    editFile(({ sessions }) => (sessions[0].completedAt = "2027-02-30T10:00:00Z")),
    "invalidField",
    "sessions[0].completedAt",
  ],
  [
    "a time without a zone",
    editFile(({ pins }) => (pins[0].pinnedAt = "2027-01-08T20:12:00")),
    "invalidField",
    "pins[0].pinnedAt",
  ],
  ["step 8", editFile(({ selections }) => (selections[3].step = 8)), "invalidField", "selections[3].step"],
  [
    "a selection without its participant",
    editFile(({ participants }) => participants.pop()),
    "inconsistentSession",
    "sessions[1]",
  ],
  [
    "a card twice in one turn",
    editFile(({ selections }) => selections.push({ ...selections[0], id: "copy" })),
    "inconsistentSession",
    "sessions[0]",
  ],
  [
    "two phrases in one turn",
    editFile(({ selections }) => (selections[0].step = 7)),
    "inconsistentSession",
    "sessions[0]",
  ],
  ["two drafts", FILE_TEXT.replaceAll('"completed"', '"draft"'), "multipleDrafts", "sessions[1]"],
])("%s", (_, text, code, location) => {
  test(`is rejected as ${code} and changes nothing`, async () => {
    const stores = await launchWithHistory([
      createSessionEntry(buildSession()),
      createDraftEntry(buildDraft(3)),
    ]);
    await expect(restoreText(stores, text)).rejects.toThrow(
      new ExportFileError(code as ExportFileError["code"], location),
    );
    expect(stores.services.storage.writes).toEqual([]);
  });
});

test("a file over 100 MB is rejected before it is read", async () => {
  const readText = jest.fn();
  await expect(parseExportFile({ sizeInBytes: MAX_EXPORT_FILE_BYTES + 1, readText })).rejects.toMatchObject({
    code: "tooLarge",
  });
  expect(readText).not.toHaveBeenCalled();
});
