import uuid from "react-native-uuid";
import * as z from "zod/mini";

import { createDraft } from "@/domain/draft";
import { getLocalDate } from "@/domain/local-date";
import type { SelectionIdentity } from "@/domain/selections";
import {
  completeDraft,
  type CompletedSession,
  type Completion,
  type Draft,
  type SessionMode,
} from "@/domain/session";
import { clampPosition } from "@/domain/turns";
import { DOCUMENT_KEYS } from "@/storage/keys";
import { draftSchema } from "@/storage/schemas";

import { createDocumentStore, type DocumentStore, type StorageContext } from "./document-store";
import type { HistoryStore } from "./history-store";

export interface DraftStore extends DocumentStore<Draft | null> {
  start(mode: SessionMode): void;
  /** Applies a domain rule to the draft and autosaves the result. */
  update(rule: (draft: Draft) => Draft): void;
  discard(): Promise<void>;
  /** Writes the completed session and then removes the draft. Rejects, keeping the draft, if the write fails. */
  save(onWritten?: (session: CompletedSession) => void): Promise<void>;
  /** Removes a draft that an interrupted `save` left behind. */
  dropIfCompleted(): Promise<void>;
}

export function createId(): string {
  return uuid.v4();
}

export function createSelectionIdentity(): SelectionIdentity {
  return { id: createId(), createdAt: new Date().toISOString() };
}

export function createDraftStore(context: StorageContext, history: HistoryStore): DraftStore {
  const store = createDocumentStore<Draft | null>(context, {
    key: DOCUMENT_KEYS.draft,
    schema: z.pipe(draftSchema, z.transform(clampPosition)),
    defaultValue: null,
  });
  /** A retry reuses the first attempt's completion, and therefore its key, in case that write was applied. */
  let firstSaveAttempt: { draftId: string; completion: Completion } | undefined;
  let isSaving = false;

  function getCompletion(draftId: string): Completion {
    if (firstSaveAttempt?.draftId !== draftId) {
      const now = new Date();
      const completion = { completedAt: now.toISOString(), completedLocalDate: getLocalDate(now) };
      firstSaveAttempt = { draftId, completion };
    }
    return firstSaveAttempt.completion;
  }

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
      const session = completeDraft(draft, getCompletion(draft.id));
      isSaving = true;
      try {
        await history.addSessions([session]);
      } finally {
        isSaving = false;
      }
      onWritten?.(session);
      await store.setValue(null);
    },
    async dropIfCompleted() {
      const draftId = store.getState().value?.id;
      if (draftId === undefined || !(await history.isSessionReadable(draftId))) return;
      if (store.getState().value?.id === draftId) await store.setValue(null);
    },
  };
}
