import { copyDraft } from "@/domain/draft";
import { findNewPins, mergePins } from "@/domain/pins";
import { ExportFileError } from "@/storage/export-file-error";
import { getSessionIdFromKey } from "@/storage/keys";
import { parseExportFile } from "@/storage/parse-export";
import type { ExportContent } from "@/storage/serialize-export";

import type { Stores } from "./create-stores";
import { createId } from "./ids";
import { readAllData } from "./storage-actions";

/** What a restore would write. `sessions` includes those that replace an unreadable one. */
export interface RestorePlan extends ExportContent {
  replacedSessionCount: number;
  existingSessionCount: number;
  isDraftSkipped: boolean;
}

export type FileCheck =
  { stage: "preview"; plan: RestorePlan } | { stage: "rejected"; error: ExportFileError };

/** Lets the user pick a file and validates all of it. Writes nothing. Resolves to `null` if no file is picked. */
export async function pickAndCheckFile(stores: Stores, onPicked: () => void): Promise<FileCheck | null> {
  try {
    const file = await stores.services.filePicker.pickFile();
    if (file === null) return null;
    onPicked();
    return { stage: "preview", plan: await planRestore(stores, await parseExportFile(file)) };
  } catch (error) {
    return {
      stage: "rejected",
      error: error instanceof ExportFileError ? error : new ExportFileError("unreadable"),
    };
  }
}

export async function planRestore(stores: Stores, content: ExportContent): Promise<RestorePlan> {
  await readAllData(stores);
  const history = stores.history.getState();
  const readableIds = new Set(history.sessions.map(({ id }) => id));
  const storedIds = new Set(history.sessionKeys.map(getSessionIdFromKey));
  const sessions = content.sessions.filter(({ id }) => !readableIds.has(id));

  const { value: localDraft, readProblem } = stores.draft.getState();
  const isDraftNew =
    content.draft !== null && !storedIds.has(content.draft.id) && content.draft.id !== localDraft?.id;
  const hasLocalDraft = localDraft !== null || readProblem === "failed";
  return {
    sessions,
    draft: isDraftNew && !hasLocalDraft ? content.draft : null,
    pins: findNewPins(stores.pins.getState().value, content.pins),
    replacedSessionCount: sessions.filter(({ id }) => storedIds.has(id)).length,
    existingSessionCount: content.sessions.length - sessions.length,
    isDraftSkipped: isDraftNew && hasLocalDraft,
  };
}

export function isRestorePlanEmpty({ sessions, draft, pins }: RestorePlan): boolean {
  return sessions.length === 0 && draft === null && pins.length === 0;
}

/** Writes `plan`. Rejects if a write fails; running the restore again adds the rest. */
export function applyRestorePlan(
  stores: Stores,
  plan: RestorePlan,
  onProgress: (writtenCount: number) => void,
): Promise<void> {
  return stores.bulkChangeQueue.run(() => writeRestorePlan(stores, plan, onProgress));
}

async function writeRestorePlan(
  { draft, pins, history }: Stores,
  plan: RestorePlan,
  onProgress: (writtenCount: number) => void,
): Promise<void> {
  const localDraft = draft.getState().value;
  // The file can hold the local draft as completed on another phone. A draft with that id would be dropped.
  if (localDraft !== null && plan.sessions.some(({ id }) => id === localDraft.id)) {
    await draft.setValue(copyDraft(localDraft, createId));
  }
  assertSaved(draft, "draft");
  await history.addSessions(plan.sessions, onProgress);
  if (plan.draft !== null && draft.getState().value === null) await draft.setValue(plan.draft);
  if (plan.pins.length > 0) await pins.setValue(mergePins(pins.getState().value, plan.pins));
  assertSaved(draft, "draft");
  assertSaved(pins, "pins");
}

function assertSaved(store: Stores["draft" | "pins"], name: string): void {
  if (store.getState().hasUnsavedValue) throw new Error(`The ${name} document could not be written.`);
}
