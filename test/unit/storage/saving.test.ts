import type { Draft } from "@/domain/session";
import { getSessionKey, isSessionKey } from "@/storage/keys";
import { retryDocuments } from "@/store/storage-actions";

import { createFakeServices } from "../../fakes/create-fake-services";
import { buildDailySessions, buildDraft, buildSession } from "../../support/sessions";
import { resetClock, setTime } from "../support/clock";
import { toggleCards } from "../support/draft-actions";
import {
  createDraftEntry,
  createSessionEntry,
  flushPromises,
  getUserData,
  launchStores,
  launchWithHistory,
  restartStores,
  type TestStores,
  waitForWrites,
} from "../support/stores";

const isDraftKey = (key: string) => key === "draft";

function launchWithDraft(draft: Draft): Promise<TestStores> {
  return launchWithHistory([createDraftEntry(draft)]);
}

function setTitle(stores: TestStores, title: string): void {
  stores.draft.update((draft) => ({ ...draft, title }));
}

afterEach(resetClock);

describe("autosave", () => {
  test("a card tap is one write, of the draft", async () => {
    const stores = await launchWithDraft(buildDraft(2));
    stores.draft.update((draft) => toggleCards(draft, "feeling-a"));
    await waitForWrites(stores);
    expect(stores.services.storage.writes).toMatchObject([{ type: "set", key: "draft" }]);
  });

  test("changes queued behind a slow write become one write of the latest value", async () => {
    const stores = await launchWithDraft(buildDraft(1));
    const releaseWrites = stores.services.storage.blockWrites();
    for (const title of ["W", "Wo", "Wor", "Work"]) {
      setTitle(stores, title);
      await flushPromises();
    }
    releaseWrites();
    await waitForWrites(stores);
    expect(stores.services.storage.writes).toHaveLength(2);
    expect(getUserData(await restartStores(stores)).draft?.title).toBe("Work");
  });

  test("a failed write keeps the change in memory and is reported", async () => {
    const stores = await launchWithDraft(buildDraft(1));
    stores.services.storage.failWrites();
    setTitle(stores, "Work");
    await waitForWrites(stores);
    expect(stores.draft.getState()).toMatchObject({ value: { title: "Work" }, hasUnsavedValue: true });
  });

  test("Retry writes the change that failed", async () => {
    const stores = await launchWithDraft(buildDraft(1));
    stores.services.storage.failWrites();
    setTitle(stores, "Work");
    await waitForWrites(stores);
    stores.services.storage.clearFailures();
    await retryDocuments(stores);
    expect(getUserData(await restartStores(stores)).draft?.title).toBe("Work");
  });

  test("history that is still loading does not delay it", async () => {
    const stores = await launchStores(createFakeServices(buildDailySessions(5).map(createSessionEntry)));
    stores.services.storage.blockReads(isSessionKey);
    void stores.history.loadRemaining();
    await flushPromises();
    stores.draft.start("individual");
    await flushPromises();
    expect(stores.services.storage.entries.has("draft")).toBe(true);
  });

  test("starting a session never replaces the draft", async () => {
    const draft = buildDraft(4);
    const stores = await launchWithDraft(draft);
    stores.draft.start("collective");
    expect(stores.draft.getState().value).toEqual(draft);
  });
});

describe("Save", () => {
  const draft = buildDraft("board");

  test("writes the session and then removes the draft", async () => {
    const stores = await launchWithDraft(draft);
    await stores.draft.save();
    expect(stores.services.storage.writes).toMatchObject([
      { type: "set", key: expect.stringContaining(draft.id) },
      { type: "remove", key: "draft" },
    ]);
  });

  test("is refused before the board", async () => {
    const stores = await launchWithDraft(buildDraft(7));
    await stores.draft.save();
    expect(stores.services.storage.writes).toEqual([]);
  });

  test("rejects and keeps the draft if the write fails", async () => {
    const stores = await launchWithDraft(draft);
    stores.services.storage.failWrites(isSessionKey);
    await expect(stores.draft.save()).rejects.toThrow();
    expect(getUserData(stores)).toMatchObject({ sessions: [], draft });
  });

  test("a retry reuses the key of a rejected write that was applied", async () => {
    const stores = await launchWithDraft(draft);
    stores.services.storage.failAppliedWrites(isSessionKey);
    await expect(stores.draft.save()).rejects.toThrow();
    const firstKeys = [...stores.services.storage.entries.keys()].filter(isSessionKey);
    stores.services.storage.clearFailures();
    setTime(Date.now() + 60_000);
    await stores.draft.save();
    expect([...stores.services.storage.entries.keys()]).toEqual(firstKeys);
  });

  test("an edit after a rejected write that was applied survives a restart", async () => {
    const stores = await launchWithDraft(draft);
    stores.services.storage.failAppliedWrites(isSessionKey);
    await expect(stores.draft.save()).rejects.toThrow();
    setTime(Date.parse(draft.updatedAt) + 60_000);
    setTitle(stores, "Edited");
    await waitForWrites(stores);
    expect(getUserData(await restartStores(stores)).draft?.title).toBe("Edited");
  });

  test("a slow one does not remove the draft started meanwhile", async () => {
    const stores = await launchWithDraft(draft);
    const releaseWrites = stores.services.storage.blockWrites(isSessionKey);
    const saving = stores.draft.save();
    void stores.draft.discard();
    stores.draft.start("collective");
    releaseWrites();
    await saving;
    expect(stores.draft.getState().value?.mode).toBe("collective");
  });
});

describe("a draft left behind by Save", () => {
  const draft = buildDraft("board");
  let stores: TestStores;

  beforeEach(async () => {
    stores = await launchWithDraft(draft);
    stores.services.storage.failWrites(isDraftKey);
    await stores.draft.save();
    stores.services.storage.clearFailures();
  });

  test("is dropped at the next launch", async () => {
    expect(getUserData(await restartStores(stores))).toMatchObject({
      sessions: [{ id: draft.id }],
      draft: null,
    });
  });

  test("is kept if its session cannot be read", async () => {
    stores.services.storage.entries.set(stores.history.getState().sessionKeys[0]!, "{");
    expect(getUserData(await restartStores(stores)).draft).toMatchObject({ screen: "board" });
  });

  test("prevents the deletion of its session while it cannot be read", async () => {
    stores.services.storage.failReads((key) => key === "draft");
    await expect(stores.history.deleteSession(getUserData(stores).sessions[0]!.id)).rejects.toThrow();
    expect(getUserData(stores).sessions).toHaveLength(1);
  });

  test("is deleted with its session", async () => {
    await stores.history.deleteSession(getUserData(stores).sessions[0]!.id);
    expect(stores.services.storage.entries.size).toBe(0);
  });
});

describe("history", () => {
  const sessions = buildDailySessions(120);
  const launchWithUnreadHistory = () => launchStores(createFakeServices(sessions.map(createSessionEntry)));

  test("a launch lists every session and reads only the latest three", async () => {
    const stores = await launchWithUnreadHistory();
    expect(stores.history.getState().sessionKeys).toHaveLength(120);
    expect(stores.services.storage.readKeys.filter(isSessionKey)).toEqual(
      sessions.slice(0, 3).map(getSessionKey),
    );
  });

  test("nothing is read while loading is paused, and everything afterwards", async () => {
    const stores = await launchWithUnreadHistory();
    const resumeLoading = stores.history.pauseLoading();
    const loading = stores.history.loadRemaining();
    await flushPromises();
    expect(getUserData(stores).sessions).toHaveLength(3);
    resumeLoading();
    await loading;
    expect(stores.history.getState()).toMatchObject({ sessions, isLoading: false });
  });

  test("a session deleted during loading stays deleted", async () => {
    const stores = await launchWithUnreadHistory();
    const releaseReads = stores.services.storage.blockReads(isSessionKey);
    const loading = stores.history.loadRemaining();
    await flushPromises();
    await stores.history.deleteSession(sessions[10]!.id);
    releaseReads();
    await loading;
    expect(getUserData(stores).sessions).toEqual(sessions.filter((_, index) => index !== 10));
  });

  test("a session written during loading is not replaced by the value read before", async () => {
    const stores = await launchWithUnreadHistory();
    const releaseReads = stores.services.storage.blockReads(isSessionKey);
    const loading = stores.history.loadRemaining();
    await flushPromises();
    await stores.history.addSessions([{ ...sessions[10]!, title: "Restored" }]);
    releaseReads();
    await loading;
    expect(getUserData(stores).sessions[10]?.title).toBe("Restored");
  });

  test("deleting a session keeps its pins", async () => {
    const stores = await launchWithUnreadHistory();
    stores.pins.setPinned("need-rest", true, sessions[0]!.id);
    await stores.history.deleteSession(sessions[0]!.id);
    expect(getUserData(await restartStores(stores)).pins).toHaveLength(1);
  });

  test("deleting a session deletes the invalid text that it replaced", async () => {
    const session = buildSession();
    const [key, text] = createSessionEntry(session);
    const stores = await launchWithHistory([[key, text.slice(0, -10)]]);
    await stores.history.addSessions([session]);
    await stores.history.deleteSession(session.id);
    expect([...stores.services.storage.entries.keys()]).toEqual([]);
  });

  test("a failed deletion rejects and keeps the session", async () => {
    const stores = await launchWithUnreadHistory();
    stores.services.storage.failWrites();
    await expect(stores.history.deleteSession(sessions[0]!.id)).rejects.toThrow();
    expect(getUserData(stores).sessions[0]).toEqual(sessions[0]);
  });
});
