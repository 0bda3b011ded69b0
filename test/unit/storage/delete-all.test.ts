import { encodeDocument } from "@/storage/documents";
import { isSessionKey } from "@/storage/keys";
import { shareExport } from "@/store/export-actions";
import { applyRestorePlan, planRestore } from "@/store/restore-actions";
import { deleteAllData, retryAllReads } from "@/store/storage-actions";

import { createFakeServices, type FakeServices } from "../../fakes/create-fake-services";
import { buildDailySessions, buildDraft } from "../../support/sessions";
import {
  createDraftEntry,
  createSessionEntry,
  exportText,
  flushPromises,
  getUserData,
  launchStores,
  parseText,
  type TestStores,
  waitForWrites,
} from "../support/stores";

const SESSION_ENTRIES = buildDailySessions(60).map(createSessionEntry);

/** Has every kind of data, with an unreadable session and a recovery copy. Older history is not loaded. */
async function launchWithData(): Promise<TestStores> {
  const stores = await launchStores(
    createFakeServices([
      ...SESSION_ENTRIES,
      [SESSION_ENTRIES[1]![0], "private"],
      ["pins", "private"],
      createDraftEntry(buildDraft(3)),
    ]),
  );
  stores.preferences.update({ language: "it", disclaimerAcknowledged: true });
  stores.pins.setPinned("need-rest", true);
  await stores.reminders.update({ enabled: true, weekdays: [1, 4] });
  await waitForWrites(stores);
  return stores;
}

async function expectOnlyLanguageLeft(stores: TestStores): Promise<void> {
  await flushPromises();
  const { storage, notifier, fileSharer } = stores.services;
  expect([...storage.entries]).toEqual([
    ["preferences", encodeDocument({ language: "it", disclaimerAcknowledged: false })],
  ]);
  expect(notifier.scheduled).toEqual([]);
  expect([...fileSharer.cachedFiles.keys()]).toEqual([]);
  expect(getUserData(stores)).toEqual({ sessions: [], draft: null, pins: [] });
  expect(stores.history.getState()).toMatchObject({ sessionKeys: [], unreadableCount: 0 });
  expect(stores.reminders.getState().value.enabled).toBe(false);
}

let stores: TestStores;

beforeEach(async () => {
  stores = await launchWithData();
});

describe("only the language is left", () => {
  test("after an export", async () => {
    await shareExport(stores);
    await deleteAllData(stores);
    await expectOnlyLanguageLeft(stores);
  });

  test("when writes are queued before and after the deletion starts", async () => {
    const releaseWrites = stores.services.storage.blockWrites();
    stores.draft.update((draft) => ({ ...draft, title: "Before" }));
    const deletion = deleteAllData(stores);
    await flushPromises();
    stores.pins.setPinned("emotion-fear", true);
    releaseWrites();
    await deletion;
    await expectOnlyLanguageLeft(stores);
  });

  test("when a failed write is retried afterwards", async () => {
    stores.services.storage.failWrites();
    stores.draft.update((draft) => ({ ...draft, title: "Unsaved" }));
    await waitForWrites(stores);
    stores.services.storage.clearFailures();
    await deleteAllData(stores);
    await retryAllReads(stores);
    await expectOnlyLanguageLeft(stores);
  });

  test("when a batch of history arrives after the deletion", async () => {
    const releaseReads = stores.services.storage.blockReads(isSessionKey);
    const loading = stores.history.loadRemaining();
    await flushPromises();
    await deleteAllData(stores);
    releaseReads();
    await loading;
    await expectOnlyLanguageLeft(stores);
  });

  test("when a restore is still writing", async () => {
    const text = await exportText(
      await launchStores(createFakeServices(buildDailySessions(110).map(createSessionEntry))),
    );
    const plan = await planRestore(stores, await parseText(text));
    let deletion: Promise<void> | undefined;
    const startDeletionAfterFirstBatch = () => {
      deletion ??= deleteAllData(stores);
    };
    await applyRestorePlan(stores, plan, startDeletionAfterFirstBatch);
    await deletion;
    await expectOnlyLanguageLeft(stores);
  });

  test("when the reminders are rescheduled during the deletion", async () => {
    const releaseWrites = stores.services.storage.blockWrites();
    const deletion = deleteAllData(stores);
    await flushPromises();
    await stores.reminders.reschedule();
    releaseWrites();
    await deletion;
    await expectOnlyLanguageLeft(stores);
  });
});

describe.each<[string, (services: FakeServices) => unknown]>([
  [
    "a session cannot be removed",
    ({ storage }) => storage.failWrites((key) => key === SESSION_ENTRIES[30]![0]),
  ],
  ["the keys cannot be listed", ({ storage }) => storage.failListKeys()],
  ["the notifications cannot be cancelled", ({ notifier }) => (notifier.shouldFailCancel = true)],
  ["the cache cannot be purged", ({ fileSharer }) => (fileSharer.shouldFailPurge = true)],
])("when %s", (_, injectFault) => {
  beforeEach(async () => {
    await shareExport(stores);
    injectFault(stores.services);
    await expect(deleteAllData(stores)).rejects.toThrow("Simulated");
  });

  test("the disclaimer does not replace the screen that reports it", () => {
    expect(stores.preferences.getState().value.disclaimerAcknowledged).toBe(true);
  });

  test("a second run deletes the remaining data", async () => {
    stores.services.storage.clearFailures();
    stores.services.notifier.shouldFailCancel = false;
    stores.services.fileSharer.shouldFailPurge = false;
    await deleteAllData(stores);
    await expectOnlyLanguageLeft(stores);
  });
});

test("the user's text is deleted even if the notifications cannot be cancelled", async () => {
  stores.services.notifier.shouldFailCancel = true;
  await expect(deleteAllData(stores)).rejects.toThrow();
  expect([...stores.services.storage.entries.keys()]).toEqual(["preferences"]);
});

test("after a partial deletion History shows exactly the sessions that are left", async () => {
  stores.services.storage.failWrites((key) => key === SESSION_ENTRIES[30]![0]);
  await expect(deleteAllData(stores)).rejects.toThrow();
  await flushPromises();
  expect(stores.history.getState().sessionKeys).toEqual(SESSION_ENTRIES.slice(30).map(([key]) => key));
});
