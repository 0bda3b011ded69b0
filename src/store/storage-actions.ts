import { DEFAULT_PREFERENCES } from "@/domain/settings";
import { encodeDocument } from "@/storage/documents";
import { DOCUMENT_KEYS } from "@/storage/keys";

import type { Stores } from "./create-stores";

type AnyDocumentStore = Stores["preferences" | "draft" | "pins" | "reminders"];

function getDocumentStores({ preferences, draft, pins, reminders }: Stores): AnyDocumentStore[] {
  return [preferences, draft, pins, reminders];
}

/** Reads what the first screen needs. Never rejects: each store records its own read problem. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([...getDocumentStores(stores).map((store) => store.load()), stores.history.loadRecent()]);
  await stores.draft.removeIfCompleted();
}

/** Repeats the failed reads and writes of the draft, pins and settings. */
export async function retryDocuments(stores: Stores): Promise<void> {
  await Promise.all(getDocumentStores(stores).map((store) => store.retry()));
  await stores.draft.removeIfCompleted();
}

export async function retryAllReads(stores: Stores): Promise<void> {
  await stores.history.loadRemaining();
  await retryDocuments(stores);
  await stores.reminders.reschedule();
}

/** Reads every session and retries the documents. Rejects if the stored keys cannot be listed. */
export async function readAllData(stores: Stores): Promise<void> {
  await stores.history.loadRemaining();
  if (stores.history.getState().hasKeyListFailed) throw new Error("The storage keys could not be listed.");
  await retryDocuments(stores);
}

export async function discardUnreadableDocuments(stores: Stores): Promise<void> {
  await Promise.all(getDocumentStores(stores).map((store) => store.discardUnreadableValue()));
  await stores.reminders.reschedule();
}

/** Deletes everything except the language. Rejects if any part fails; calling it again deletes the remaining data. */
export function deleteAllData(stores: Stores): Promise<void> {
  const { services, storageContext, reminders } = stores;
  return stores.bulkChangeQueue.run(async () => {
    // The user's text is deleted even if the notifications cannot be cancelled.
    const [cancellation] = await Promise.allSettled([reminders.cancelNotifications()]);
    await removeUserData(stores);
    await services.fileSharer.purgeCache();
    if (cancellation.status === "rejected") throw cancellation.reason;
    // Last, because the disclaimer then replaces the screen that reports a failure.
    await storageContext.writeQueue.run(() => resetPreferences(stores));
  });
}

async function removeUserData(stores: Stores): Promise<void> {
  try {
    await stores.storageContext.writeQueue.run(() => clearStorageAndStores(stores));
  } catch (error) {
    // Any subset of the keys may be left, and the screens must show exactly that.
    await loadStores(stores);
    void stores.history.loadRemaining();
    throw error;
  }
}

async function clearStorageAndStores(stores: Stores): Promise<void> {
  const { services, draft, pins, reminders, history } = stores;
  try {
    const keys = await services.storage.listKeys();
    await services.storage.removeMany(keys.filter((key) => key !== DOCUMENT_KEYS.preferences));
  } finally {
    // Resetting inside the write queue's task turns the autosaves queued behind it into no-ops.
    for (const store of [draft, pins, reminders, history]) store.reset();
    reminders.problem.setState(null);
    stores.dismissedSessionCount.setState(0);
  }
}

async function resetPreferences({ services, preferences }: Stores): Promise<void> {
  const keptPreferences = { ...DEFAULT_PREFERENCES, language: preferences.getState().value.language };
  await services.storage.set(DOCUMENT_KEYS.preferences, encodeDocument(keptPreferences));
  preferences.reset();
  preferences.setState({ value: keptPreferences });
}
