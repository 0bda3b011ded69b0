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
  /** The read problem message that the user dismissed. It is not stored, so it returns at the next launch. */
  dismissedMessage: StoreApi<string | null>;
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
    dismissedMessage: createStore<string | null>(() => null),
  };
}
