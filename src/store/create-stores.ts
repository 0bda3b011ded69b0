import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import { createTaskQueue, type TaskQueue } from "@/storage/task-queue";

import type { StorageContext } from "./document-store";
import { createDraftStore, type DraftStore } from "./draft-store";
import { createHistoryStore, type HistoryStore } from "./history-store";
import { createPinsStore, type PinsStore } from "./pins-store";
import { createPreferencesStore, type PreferencesStore } from "./preferences-store";
import { createRemindersStore, type RemindersStore } from "./reminders-store";

export interface Stores {
  services: Services;
  storageContext: StorageContext;
  /** Runs one restore or "Delete all data" at a time, so that no restore writes after a deletion. */
  bulkChangeQueue: TaskQueue;
  preferences: PreferencesStore;
  draft: DraftStore;
  pins: PinsStore;
  reminders: RemindersStore;
  history: HistoryStore;
  /** The number of unreadable sessions whose message the user dismissed. It lasts until the next launch. */
  dismissedSessionCount: StoreApi<number>;
}

export function createStores(services: Services): Stores {
  const storageContext = { storage: services.storage, writeQueue: createTaskQueue() };
  const preferences = createPreferencesStore(storageContext);
  const history = createHistoryStore(storageContext);
  return {
    services,
    storageContext,
    bulkChangeQueue: createTaskQueue(),
    preferences,
    history,
    draft: createDraftStore(storageContext, history),
    pins: createPinsStore(storageContext),
    reminders: createRemindersStore(storageContext, services.notifier, preferences),
    dismissedSessionCount: createStore(() => 0),
  };
}
