import { mergePins, type Pin } from "@/domain/pins";
import { DOCUMENT_KEYS } from "@/storage/keys";
import { pinsSchema } from "@/storage/schemas";

import { createDocumentStore, type DocumentStore, type StorageContext } from "./document-store";

export interface PinsStore extends DocumentStore<Pin[]> {
  setPinned(cardId: string, isPinned: boolean, sessionId?: string): void;
}

export function createPinsStore(context: StorageContext): PinsStore {
  const store = createDocumentStore<Pin[]>(context, {
    key: DOCUMENT_KEYS.pins,
    schema: pinsSchema,
    defaultValue: [],
    merge: mergePins,
  });
  return {
    ...store,
    setPinned(cardId, isPinned, sessionId) {
      const otherPins = store.getState().value.filter((pin) => pin.cardId !== cardId);
      const pin = { cardId, pinnedAt: new Date().toISOString(), sessionId };
      void store.setValue(isPinned ? [...otherPins, pin] : otherPins);
    },
  };
}
