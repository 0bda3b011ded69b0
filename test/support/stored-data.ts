import type { Language } from "@/domain/language";
import type { CompletedSession, Draft } from "@/domain/session";
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from "@/domain/settings";
import { encodeDocument } from "@/storage/documents";
import { DOCUMENT_KEYS, getSessionKey } from "@/storage/keys";

import { createFakeServices, type FakeServices } from "../fakes/create-fake-services";

import { TODAY } from "./sessions";

export interface StoredData {
  sessions?: CompletedSession[];
  draft?: Draft;
  pinnedCardIds?: string[];
  reminders?: Partial<ReminderSettings>;
  language?: Language;
  /** Defaults to `true`. */
  disclaimerAcknowledged?: boolean;
}

/** Returns fake services whose storage holds `data`. */
export function createServices(data: StoredData = {}): FakeServices {
  const {
    sessions = [],
    draft,
    pinnedCardIds,
    reminders,
    language = null,
    disclaimerAcknowledged = true,
  } = data;
  const documents = {
    [DOCUMENT_KEYS.preferences]: { language, disclaimerAcknowledged },
    [DOCUMENT_KEYS.draft]: draft,
    [DOCUMENT_KEYS.pins]: pinnedCardIds?.map((cardId) => ({ cardId, pinnedAt: `${TODAY}T00:00:00.000Z` })),
    [DOCUMENT_KEYS.reminders]: reminders && { ...DEFAULT_REMINDER_SETTINGS, ...reminders },
    ...Object.fromEntries(sessions.map((session) => [getSessionKey(session), session])),
  };
  return createFakeServices(
    Object.entries(documents)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, encodeDocument(value)]),
  );
}

/** Returns the value stored under `key`, or `undefined` if the key is absent. */
export function getStoredValue({ storage }: FakeServices, key: string) {
  const text = storage.entries.get(key);
  return text === undefined ? undefined : JSON.parse(text).value;
}

/** Returns the parsed content of the last file that reached the share sheet. */
export function getSharedExport({ fileSharer }: FakeServices) {
  return JSON.parse(fileSharer.sharedFiles.at(-1)!.content);
}
