import * as v from "valibot";

import { copyDraft, createDraft } from "@/domain/draft";
import { getLocalDate } from "@/domain/local-date";
import { completeDraft, type CompletedSession, type Draft, type SessionMode } from "@/domain/session";
import { clampPosition } from "@/domain/turns";
import { DOCUMENT_KEYS } from "@/storage/keys";
import { draftSchema } from "@/storage/schemas";

import { createDocumentStore, type DocumentStore, type StorageContext } from "./document-store";
import type { HistoryStore } from "./history-store";
import { createId } from "./ids";

export interface DraftStore extends DocumentStore<Draft | null> {
  start(mode: SessionMode): void;
  /** Applies a domain rule to the draft and autosaves the result. */
  update(rule: (draft: Draft) => Draft): void;
  discard(): Promise<void>;
  /** Writes the completed session and then removes the draft. Rejects, keeping the draft, if the write fails. */
  save(onWritten?: (session: CompletedSession) => void): Promise<void>;
  /** Removes a draft that an interrupted `save` left behind. One that was edited since stays, under new ids. */
  removeIfCompleted(): Promise<void>;
}

export function createDraftStore(context: StorageContext, history: HistoryStore): DraftStore {
  const store = createDocumentStore<Draft | null>(context, {
    key: DOCUMENT_KEYS.draft,
    schema: v.pipe(draftSchema, v.transform(clampPosition)),
    defaultValue: null,
  });
  let isSaving = false;

  return {
    ...store,
    start(mode) {
      const { value, readProblem } = store.getState();
      if (value !== null || readProblem === "failed") return;
      void store.setValue(createDraft(mode, new Date().toISOString(), createId));
    },
    update(rule) {
      const draft = store.getState().value;
      if (draft === null || isSaving) return;
      const updatedDraft = rule(draft);
      if (updatedDraft !== draft)
        void store.setValue({ ...updatedDraft, updatedAt: new Date().toISOString() });
    },
    discard: () => store.setValue(null),
    async save(onWritten) {
      const draft = store.getState().value;
      if (draft?.screen !== "board" || isSaving) return;
      const now = new Date();
      const session = completeDraft(draft, {
        completedAt: now.toISOString(),
        completedLocalDate: getLocalDate(now),
      });
      isSaving = true;
      try {
        await history.addSessions([session]);
      } finally {
        isSaving = false;
      }
      onWritten?.(session);
      // The draft may have been discarded, and another started, during the write.
      if (store.getState().value?.id === draft.id) await store.setValue(null);
    },
    async removeIfCompleted() {
      const draftId = store.getState().value?.id;
      const session = draftId === undefined ? undefined : await history.readSession(draftId);
      const draft = store.getState().value;
      if (draft === null || draft.id !== session?.id) return;
      await store.setValue(draft.updatedAt > session.updatedAt ? copyDraft(draft, createId) : null);
    },
  };
}
