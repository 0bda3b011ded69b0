import { createStore, type StoreApi } from "zustand/vanilla";

import type { CompletedSession } from "@/domain/session";
import { getCompletionFromKey } from "@/storage/keys";
import { SessionRepository } from "@/storage/session-repository";
import { createTaskQueue } from "@/storage/task-queue";
import { splitIntoBatches, yieldToEventLoop } from "@/storage/time-slices";

import type { StorageContext } from "./document-store";

export const RECENT_SESSION_COUNT = 3;
const BATCH_SIZE = 50;
const PUBLISH_INTERVAL_GROWTH_FACTOR = 4;

export interface HistoryState {
  /** One key per completed session, newest first, whether it has been read or not. */
  sessionKeys: string[];
  /** The sessions read so far, newest first. */
  sessions: CompletedSession[];
  isLoading: boolean;
  unreadableCount: number;
  hasKeyListFailed: boolean;
}

export interface HistoryStore extends StoreApi<HistoryState> {
  /** Reads what Home needs: the key list and the latest sessions. */
  loadRecent(): Promise<void>;
  /** Reads every session that has not been read yet, unreadable ones included, newest first. */
  loadRemaining(): Promise<void>;
  /** Suspends `loadRemaining` until the returned function is called. */
  pauseLoading(): () => void;
  /** Resolves to `undefined` if the session is not stored or cannot be read. */
  readSession(sessionId: string): Promise<CompletedSession | undefined>;
  /** Rejects if a write fails; the batches before it stay stored. */
  addSessions(sessions: CompletedSession[], onProgress?: (writtenCount: number) => void): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
  reset(): void;
}

/** Returns the local date of every completed session, whether it has been read or not. */
export function getCompletedLocalDates(sessionKeys: HistoryState["sessionKeys"]): string[] {
  return sessionKeys.map((key) => getCompletionFromKey(key).completedLocalDate);
}

export function createHistoryStore({ storage, writeQueue }: StorageContext): HistoryStore {
  const repository = new SessionRepository(storage, writeQueue);
  const loadQueue = createTaskQueue();
  const store = createStore<HistoryState>(() => ({
    sessionKeys: [],
    sessions: [],
    isLoading: true,
    unreadableCount: 0,
    hasKeyListFailed: false,
  }));
  let resumeSignal = Promise.resolve();

  function publishSessions(sessionKeys = store.getState().sessionKeys): void {
    const sessions = sessionKeys
      .map((key) => repository.getSession(key))
      .filter((session) => session !== undefined);
    store.setState({ sessionKeys, sessions, unreadableCount: repository.getUnreadableCount() });
  }

  async function readKeys(): Promise<void> {
    try {
      await repository.readKeys();
      store.setState({ sessionKeys: repository.getKeys(), hasKeyListFailed: false });
    } catch {
      store.setState({ hasKeyListFailed: true });
    }
  }

  async function readRemainingSessions(): Promise<void> {
    if (store.getState().hasKeyListFailed) await readKeys();
    const unreadKeys = store.getState().sessionKeys.filter((key) => repository.getSession(key) === undefined);
    let nextPublishedIndex = 0;
    for (const [batchIndex, keys] of splitIntoBatches(unreadKeys, BATCH_SIZE).entries()) {
      if (batchIndex > 0) await yieldToEventLoop();
      await resumeSignal;
      await repository.readSessions(keys);
      // Publishing is linear in the session count, so the interval grows to keep the whole load near linear.
      if (batchIndex === nextPublishedIndex) {
        publishSessions();
        nextPublishedIndex = PUBLISH_INTERVAL_GROWTH_FACTOR * (batchIndex + 1);
      }
    }
    if (unreadKeys.length > 0) publishSessions();
    store.setState({ isLoading: false });
  }

  return {
    ...store,
    async loadRecent() {
      await readKeys();
      const { sessionKeys } = store.getState();
      if (sessionKeys.length > 0) await repository.readSessions(sessionKeys.slice(0, RECENT_SESSION_COUNT));
      publishSessions();
      store.setState({ isLoading: sessionKeys.length > RECENT_SESSION_COUNT });
    },
    loadRemaining: () => loadQueue.run(readRemainingSessions),
    pauseLoading() {
      let resumeLoading = (): void => undefined;
      resumeSignal = new Promise((resolve) => {
        resumeLoading = resolve;
      });
      return resumeLoading;
    },
    async readSession(sessionId) {
      const key = repository.findKey(sessionId);
      if (key === undefined) return undefined;
      await repository.readSessions([key]);
      publishSessions();
      return repository.getSession(key);
    },
    async addSessions(sessions, onProgress) {
      // Without the key list, a session could be stored under a second key.
      if (store.getState().hasKeyListFailed) await repository.readKeys();
      let writtenCount = 0;
      try {
        for (const batch of splitIntoBatches(sessions, BATCH_SIZE)) {
          if (writtenCount > 0) await yieldToEventLoop();
          await repository.writeSessions(batch);
          writtenCount += batch.length;
          onProgress?.(writtenCount);
        }
      } finally {
        publishSessions(repository.getKeys());
      }
    },
    async deleteSession(sessionId) {
      await repository.deleteSession(sessionId);
      publishSessions(repository.getKeys());
    },
    reset() {
      repository.clearCache();
      store.setState({ ...store.getInitialState(), isLoading: false });
    },
  };
}
