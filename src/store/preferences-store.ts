import { getLocales } from "expo-localization";

import { getDefaultLanguage, type Language } from "@/domain/language";
import { DEFAULT_PREFERENCES, type Preferences } from "@/domain/settings";
import { DOCUMENT_KEYS } from "@/storage/keys";
import { preferencesSchema } from "@/storage/schemas";

import { createDocumentStore, type DocumentStore, type StorageContext } from "./document-store";

export interface PreferencesStore extends DocumentStore<Preferences> {
  update(changes: Partial<Preferences>): void;
  /** Returns the chosen language, or the device's if none was chosen. */
  getLanguage(): Language;
}

export function createPreferencesStore(context: StorageContext): PreferencesStore {
  const store = createDocumentStore(context, {
    key: DOCUMENT_KEYS.preferences,
    schema: preferencesSchema,
    defaultValue: DEFAULT_PREFERENCES,
    merge: (stored, changed) => ({
      language: changed.language ?? stored.language,
      disclaimerAcknowledged: changed.disclaimerAcknowledged || stored.disclaimerAcknowledged,
    }),
  });
  return {
    ...store,
    update: (changes) => void store.setValue({ ...store.getState().value, ...changes }),
    getLanguage: () =>
      store.getState().value.language ??
      getDefaultLanguage(getLocales().map(({ languageCode }) => languageCode)),
  };
}
