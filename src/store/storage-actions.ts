import { DEFAULT_PREFERENCES } from "@/domain/settings";
import { encodeDocument } from "@/storage/documents";
import { DOCUMENT_KEYS } from "@/storage/keys";

import type { Stores } from "./create-stores";

type AnyDocumentStore = Stores["preferences" | "draft" | "pins" | "reminders"];

export function getDocumentStores({ preferences, draft, pins, reminders }: Stores): AnyDocumentStore[] {
  return [preferences, draft, pins, reminders];
}

/** Reads what the first screen needs. Never rejects: each store records its own read problem. */
export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([...getDocumentStores(stores).map((store) => store.load()), stores.history.loadRecent()]);
  await stores.draft.dropIfCompleted();
}

/** Repeats the failed reads and writes of the draft, pins and settings. */
export async function retryDocuments(stores: Stores): Promise<void> {
  await Promise.all(getDocumentStores(stores).map((store) => store.retry()));
  await stores.draft.dropIfCompleted();
}

export async function retryAllReads(stores: Stores): Promise<void> {
  await stores.history.loadRemaining();
  await retryDocuments(stores);
  await stores.reminders.reschedule();
}

export async function discardUnreadableDocuments(stores: Stores): Promise<void> {
  await Promise.all(getDocumentStores(stores).map((store) => store.discardUnreadableValue()));
  await stores.reminders.reschedule();
}

/** Deletes everything except the language. Rejects if any part fails; calling it again finishes the job. */
export async function deleteAllData(stores: Stores): Promise<void> {
  const { services, storageContext, preferences, history, reminders } = stores;
  await reminders.cancelNotifications();
  await services.fileSharer.purgeCache();
  await storageContext.writeQueue.run(async () => {
    const keptPreferences = { ...DEFAULT_PREFERENCES, language: preferences.getState().value.language };
    const keys = await services.storage.listKeys();
    await services.storage.removeMany(keys.filter((key) => key !== DOCUMENT_KEYS.preferences));
    // Resetting inside the task turns the autosaves queued behind it into no-ops.
    for (const store of [stores.draft, stores.pins, reminders, history]) store.reset();
    reminders.problem.setState(null);
    await services.storage.set(DOCUMENT_KEYS.preferences, encodeDocument(keptPreferences));
    preferences.reset();
    preferences.setState({ value: keptPreferences });
  });
}
