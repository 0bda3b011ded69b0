import { DEFAULT_REMINDER_SETTINGS } from "@/domain/settings";
import { encodeDocument } from "@/storage/documents";
import { getSessionKey } from "@/storage/keys";
import { discardUnreadableDocuments, retryAllReads, retryDocuments } from "@/store/storage-actions";

import { createFakeServices } from "../../fakes/create-fake-services";
import { MAX_READABLE_BYTE_COUNT } from "../../fakes/fake-storage";
import { buildDailySessions, buildDraft } from "../../support/sessions";
import { TIMESTAMP } from "../support/draft-actions";
import {
  launchStores,
  launchWithHistory,
  restartStores,
  saveNewSession,
  type TestStores,
  waitForWrites,
} from "../support/stores";

const SESSIONS = buildDailySessions(6);
const DOCUMENT_NAMES = ["draft", "pins", "preferences", "reminders"] as const;
const STORED_VALUES: Record<string, unknown> = {
  draft: buildDraft(4),
  pins: [{ cardId: "need-rest", pinnedAt: TIMESTAMP }],
  preferences: { language: "it", disclaimerAcknowledged: true },
  reminders: { ...DEFAULT_REMINDER_SETTINGS, time: "20:00" },
  ...Object.fromEntries(SESSIONS.map((session) => [getSessionKey(session), session])),
};
const LATEST_SESSION_KEY = getSessionKey(SESSIONS[0]!);
const OLDER_SESSION_KEY = getSessionKey(SESSIONS[4]!);

const CORRUPTIONS: Record<string, (text: string) => string> = {
  "truncated JSON": (text) => text.slice(0, -10),
  "an empty string": () => "",
  "the JSON value null": () => "null",
  "the wrong shape": () => encodeDocument({ unknownField: 1 }),
  "a newer schemaVersion": (text) => JSON.stringify({ ...JSON.parse(text), schemaVersion: 2 }),
  "a value over 2 MB": (text) => text.padEnd(MAX_READABLE_BYTE_COUNT + 1),
};

function createEntries(): Map<string, string> {
  return new Map(Object.entries(STORED_VALUES).map(([key, value]) => [key, encodeDocument(value)]));
}

/** Launches with `fault` at `faultyKey`: one of `CORRUPTIONS`, or else a read that rejects. */
async function launchWithFault(faultyKey: string, fault = "a failed read"): Promise<TestStores> {
  const services = createFakeServices(createEntries());
  const { entries } = services.storage;
  const corruptText = CORRUPTIONS[fault];
  if (corruptText) entries.set(faultyKey, corruptText(entries.get(faultyKey)!));
  else services.storage.failReads((key) => key === faultyKey);
  const stores = await launchStores(services);
  await stores.history.loadRemaining();
  return stores;
}

/** Returns the values in memory by storage key, without the documents that have a read problem. */
function getLoadedValues(stores: TestStores): Record<string, unknown> {
  const readableNames = DOCUMENT_NAMES.filter((name) => stores[name].getState().readProblem === null);
  return Object.fromEntries([
    ...readableNames.map((name) => [name, stores[name].getState().value]),
    ...stores.history.getState().sessions.map((session) => [getSessionKey(session), session]),
  ]);
}

function countReportedProblems(stores: TestStores): number {
  const unreadableNames = DOCUMENT_NAMES.filter((name) => stores[name].getState().readProblem !== null);
  return unreadableNames.length + stores.history.getState().unreadableCount;
}

async function editAllDocuments(stores: TestStores): Promise<void> {
  stores.pins.setPinned("emotion-fear", true);
  stores.preferences.update({ language: "es" });
  await stores.reminders.update({ enabled: true });
  await saveNewSession(stores);
  await retryAllReads(stores);
}

describe.each([
  ["the draft", "draft"],
  ["the pins", "pins"],
  ["the preferences", "preferences"],
  ["the reminder settings", "reminders"],
  ["the latest session", LATEST_SESSION_KEY],
  ["an older session", OLDER_SESSION_KEY],
])("%s", (_, faultyKey) => {
  describe.each(["a failed read", ...Object.keys(CORRUPTIONS)])("with %s", (fault) => {
    test("all other data loads", async () => {
      const stores = await launchWithFault(faultyKey, fault);
      expect(getLoadedValues(stores)).toEqual({ ...STORED_VALUES, [faultyKey]: undefined });
    });

    test("one problem is reported", async () => {
      expect(countReportedProblems(await launchWithFault(faultyKey, fault))).toBe(1);
    });

    test("the stored text survives further edits, once", async () => {
      const stores = await launchWithFault(faultyKey, fault);
      const { entries } = stores.services.storage;
      const storedText = entries.get(faultyKey);
      await editAllDocuments(stores);
      expect([...entries.values()].filter((text) => text === storedText)).toHaveLength(1);
    });
  });

  test("Retry loads it once the read succeeds", async () => {
    const stores = await launchWithFault(faultyKey);
    stores.services.storage.clearFailures();
    await retryAllReads(stores);
    expect(getLoadedValues(stores)).toEqual(STORED_VALUES);
    expect(countReportedProblems(stores)).toBe(0);
  });
});

describe("after a failed read", () => {
  test("a change is reported as unsaved", async () => {
    const stores = await launchWithFault("pins");
    stores.pins.setPinned("emotion-fear", true);
    await waitForWrites(stores);
    expect(stores.pins.getState().hasUnsavedValue).toBe(true);
  });

  test("Retry stores the old pins with those added meanwhile", async () => {
    const stores = await launchWithFault("pins");
    stores.pins.setPinned("emotion-fear", true);
    stores.services.storage.clearFailures();
    await retryDocuments(stores);
    const pins = (await restartStores(stores)).pins.getState().value;
    expect(pins.map(({ cardId }) => cardId)).toEqual(["need-rest", "emotion-fear"]);
  });

  test("acknowledging the disclaimer again keeps the stored language", async () => {
    const stores = await launchWithFault("preferences");
    stores.preferences.update({ disclaimerAcknowledged: true });
    stores.services.storage.clearFailures();
    await retryDocuments(stores);
    expect(stores.preferences.getLanguage()).toBe("it");
  });

  test("no session starts over the unread draft", async () => {
    const stores = await launchWithFault("draft");
    stores.draft.start("individual");
    expect(stores.draft.getState().value).toBeNull();
  });

  test("Discard replaces only the unreadable document", async () => {
    const stores = await launchWithFault("draft", "a value over 2 MB");
    await discardUnreadableDocuments(stores);
    expect(getLoadedValues(await restartStores(stores))).toEqual({ ...STORED_VALUES, draft: null });
  });
});

describe("after an invalid value", () => {
  test("the key is not written if the recovery copy fails", async () => {
    const stores = await launchWithFault("pins", "the JSON value null");
    stores.services.storage.failWrites((key) => key.startsWith("recovery/"));
    stores.pins.setPinned("emotion-fear", true);
    await waitForWrites(stores);
    expect(stores.services.storage.entries.get("pins")).toBe("null");
  });

  test("Retry does not bring back a pin whose removal could not be written", async () => {
    const stores = await launchWithFault("pins", "truncated JSON");
    stores.pins.setPinned("emotion-fear", true);
    await waitForWrites(stores);
    stores.services.storage.failWrites();
    stores.pins.setPinned("emotion-fear", false);
    await retryDocuments(stores);
    expect(stores.pins.getState().value).toEqual([]);
  });
});

describe("when the keys cannot be listed", () => {
  async function launchWithoutKeyList(): Promise<TestStores> {
    const services = createFakeServices(createEntries());
    services.storage.failListKeys();
    return launchStores(services);
  }

  test("the failure is reported", async () => {
    expect((await launchWithoutKeyList()).history.getState().hasKeyListFailed).toBe(true);
  });

  test("Retry loads every session", async () => {
    const stores = await launchWithoutKeyList();
    stores.services.storage.clearFailures();
    await retryAllReads(stores);
    expect(stores.history.getState()).toMatchObject({ sessions: SESSIONS, hasKeyListFailed: false });
  });
});

test("a launch writes nothing", async () => {
  expect((await launchWithHistory(createEntries())).services.storage.writes).toEqual([]);
});
