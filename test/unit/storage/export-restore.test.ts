import * as fc from "fast-check";

import { completeDraft, type Draft, MAX_TEXT_LENGTHS } from "@/domain/session";
import { encodeDocument } from "@/storage/documents";
import { isSessionKey } from "@/storage/keys";
import { shareExport } from "@/store/export-actions";
import { applyRestorePlan, isRestorePlanEmpty, planRestore } from "@/store/restore-actions";
import { deleteAllData } from "@/store/storage-actions";

import { createFakeServices } from "../../fakes/create-fake-services";
import { buildDailySessions, buildDraft, buildSession } from "../../support/sessions";
import { resetClock, setTime } from "../support/clock";
import { completeAllScreens, TIMESTAMP } from "../support/draft-actions";
import { applyDraftEdit, draftEditArbitrary } from "../support/draft-edits";
import {
  createDraftEntry,
  createSessionEntry,
  type Entry,
  exportText,
  flushPromises,
  getUserData,
  launchStores,
  launchWithHistory,
  parseText,
  restartStores,
  restoreText,
} from "../support/stores";

const SESSIONS = buildDailySessions(120);
const SESSION_ENTRIES = SESSIONS.map(createSessionEntry);

function createPinsEntry(pinnedAt: string, ...cardIds: string[]): Entry {
  return ["pins", encodeDocument(cardIds.map((cardId) => ({ cardId, pinnedAt })))];
}

async function createExport(entries: Entry[]): Promise<string> {
  return exportText(await launchWithHistory(entries));
}

afterEach(resetClock);

describe("export", () => {
  test("waits for history that is still loading", async () => {
    const stores = await launchStores(createFakeServices(SESSION_ENTRIES));
    const releaseReads = stores.services.storage.blockReads(isSessionKey);
    void stores.history.loadRemaining();
    const exporting = exportText(stores);
    await flushPromises();
    releaseReads();
    expect((await parseText(await exporting)).sessions).toEqual(SESSIONS);
  });

  test("includes a change that could not be written", async () => {
    const stores = await launchStores();
    stores.services.storage.failWrites();
    stores.draft.start("collective");
    expect((await parseText(await exportText(stores))).draft?.mode).toBe("collective");
  });

  test("reports what could not be read", async () => {
    const stores = await launchWithHistory([
      ...SESSION_ENTRIES.slice(0, 5),
      [SESSION_ENTRIES[5]![0], "{"],
      ["pins", "{"],
    ]);
    expect(await shareExport(stores)).toEqual({ unreadableSessionCount: 1, hasUnreadableDraftOrPins: true });
  });

  test("shares nothing if the keys cannot be listed", async () => {
    const services = createFakeServices(SESSION_ENTRIES);
    services.storage.failListKeys();
    await expect(shareExport(await launchStores(services))).rejects.toThrow();
    expect(services.fileSharer.sharedFiles).toEqual([]);
  });

  test("then delete all, restore and export gives the same file, for drafts of any completeness", async () => {
    setTime(TIMESTAMP);
    const sessionArbitrary = fc.record({
      mode: fc.constantFrom("individual", "collective"),
      edits: fc.array(draftEditArbitrary, { maxLength: 20, size: "max" }),
    });
    const property = fc.asyncProperty(
      fc.array(sessionArbitrary, { minLength: 1, maxLength: 3 }),
      async (sessions) => {
        const stores = await launchStores();
        for (const { mode, edits } of sessions) {
          stores.draft.update(completeAllScreens);
          await stores.draft.save();
          stores.draft.start(mode);
          stores.pins.setPinned(`need-${edits.length}`, true, getUserData(stores).draft?.id);
          for (const edit of edits) stores.draft.update((draft) => applyDraftEdit(draft, edit));
        }
        const userData = getUserData(stores);
        const text = await exportText(stores);
        await deleteAllData(stores);
        await restoreText(stores, text);
        const restartedStores = await restartStores(stores);
        expect(getUserData(restartedStores)).toEqual(userData);
        expect(await exportText(restartedStores)).toBe(text);
      },
    );
    await fc.assert(property, { numRuns: 200, seed: 20270108 });
  });
});

describe.each([
  ["emoji sequences", "👩🏽‍👩🏻‍👧🇮🇹"],
  ["right-to-left script", "\u200Fשלום مرحبا"],
  ["a placeholder", "%{count} $& $1"],
  ["markup", '<b>"a"</b>&amp;\\'],
  ["line breaks", " a\r\nb\n\u2028"],
  ["decomposed accents", "e\u0301"],
  ["a null character", "a\0"],
  ["half an emoji", "a\uD83D"],
  ["no space", "x"],
])("text with %s, filling every field,", (_, text) => {
  const fillField = (field: keyof typeof MAX_TEXT_LENGTHS) => "".padEnd(MAX_TEXT_LENGTHS[field], text);
  const board = buildDraft("board", { names: [fillField("name"), fillField("name")] });
  const draft: Draft = {
    ...board,
    title: fillField("title"),
    description: fillField("description"),
    selections: board.selections.map((selection) => ({
      ...selection,
      note: fillField("note"),
      ...(selection.step === 7 && { cardId: undefined, customText: fillField("customText") }),
    })),
  };

  test("stays as typed through Save, a restart, UTF-8 export and restore", async () => {
    const stores = await launchWithHistory([createDraftEntry(draft)]);
    await stores.draft.save();
    const fileBytes = Buffer.from(await exportText(await restartStores(stores)));
    const targetStores = await launchStores();
    await restoreText(targetStores, fileBytes.toString());
    const [session] = getUserData(await restartStores(targetStores)).sessions;
    expect(session).toEqual(
      completeDraft(draft, { completedAt: expect.any(String), completedLocalDate: expect.any(String) }),
    );
  });
});

describe("restore", () => {
  test("a preview writes nothing", async () => {
    const stores = await launchStores();
    await planRestore(stores, await parseText(await createExport(SESSION_ENTRIES)));
    expect(stores.services.storage.writes).toEqual([]);
  });

  test("a second run adds nothing", async () => {
    const text = await createExport([
      SESSION_ENTRIES[0]!,
      createDraftEntry(buildDraft(3)),
      createPinsEntry(TIMESTAMP, "a"),
    ]);
    const stores = await launchStores();
    await restoreText(stores, text);
    const writeCount = stores.services.storage.writes.length;
    expect(isRestorePlanEmpty(await restoreText(stores, text))).toBe(true);
    expect(stores.services.storage.writes).toHaveLength(writeCount);
  });

  test("keeps the phone's version of a session, even one not loaded yet", async () => {
    const text = await createExport([createSessionEntry({ ...SESSIONS[50]!, title: "Changed" })]);
    const stores = await launchStores(createFakeServices(SESSION_ENTRIES));
    await restoreText(stores, text);
    expect(getUserData(await restartStores(stores)).sessions).toEqual(SESSIONS);
  });

  test("replaces an unreadable session", async () => {
    const [key] = SESSION_ENTRIES[0]!;
    const stores = await launchWithHistory([[key, "{"]]);
    const plan = await restoreText(stores, await createExport([SESSION_ENTRIES[0]!]));
    expect(plan.replacedSessionCount).toBe(1);
    expect(stores.history.getState()).toMatchObject({ sessions: [SESSIONS[0]], unreadableCount: 0 });
  });

  test("adds only the pins that the phone lacks", async () => {
    const fileTimestamp = "2026-01-01T00:00:00.000Z";
    const stores = await launchWithHistory([createPinsEntry(TIMESTAMP, "a")]);
    await restoreText(stores, await createExport([createPinsEntry(fileTimestamp, "a", "b")]));
    expect(getUserData(stores).pins).toEqual([
      { cardId: "a", pinnedAt: TIMESTAMP },
      { cardId: "b", pinnedAt: fileTimestamp },
    ]);
  });

  test("skips the file's draft if the phone has one", async () => {
    const draft = buildDraft(2);
    const stores = await launchWithHistory([createDraftEntry(draft)]);
    const plan = await restoreText(stores, await createExport([createDraftEntry(buildDraft(5))]));
    expect(plan.isDraftSkipped).toBe(true);
    expect(getUserData(stores).draft).toEqual(draft);
  });

  test("keeps the phone's draft if the file has it as a completed session", async () => {
    const draft = { ...buildDraft(3), title: "Still open" };
    const stores = await launchWithHistory([createDraftEntry(draft)]);
    await restoreText(stores, await createExport([createSessionEntry({ ...buildSession(), id: draft.id })]));
    expect(getUserData(await restartStores(stores))).toMatchObject({
      sessions: [{ id: draft.id }],
      draft: { title: "Still open" },
    });
  });

  test("reports progress after each batch", async () => {
    const stores = await launchStores();
    const onProgress = jest.fn();
    await applyRestorePlan(
      stores,
      await planRestore(stores, await parseText(await createExport(SESSION_ENTRIES))),
      onProgress,
    );
    expect(onProgress.mock.calls.flat()).toEqual([50, 100, 120]);
  });

  test.each([
    ["a session in mid-batch", SESSION_ENTRIES[70]![0]],
    ["the draft", "draft"],
    ["the pins", "pins"],
  ])("one interrupted at %s completes after a restart", async (_, failingKey) => {
    const sourceStores = await launchWithHistory([
      ...SESSION_ENTRIES,
      createDraftEntry(buildDraft(3)),
      createPinsEntry(TIMESTAMP, "a"),
    ]);
    const text = await exportText(sourceStores);
    const stores = await launchStores();
    stores.services.storage.failWrites((key) => key === failingKey);
    await expect(restoreText(stores, text)).rejects.toThrow();
    const restartedStores = await restartStores(stores);
    await restoreText(restartedStores, text);
    expect(getUserData(await restartStores(restartedStores))).toEqual(getUserData(sourceStores));
  });
});
