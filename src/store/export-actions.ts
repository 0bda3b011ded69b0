import { copyDraft } from "@/domain/draft";
import { getLocalDate } from "@/domain/local-date";
import { mergePins } from "@/domain/pins";
import { getSessionIdFromKey } from "@/storage/keys";
import { type ExportContent, serializeExport } from "@/storage/serialize-export";

import type { Stores } from "./create-stores";
import { createId } from "./draft-store";
import { retryDocuments } from "./storage-actions";

export interface ExportOmissions {
  sessionCount: number;
  hasUnreadableDraftOrPins: boolean;
}

/** What a restore would write. `sessions` includes those that replace an unreadable one. */
export interface RestorePlan extends ExportContent {
  replacedSessionCount: number;
  existingSessionCount: number;
  isDraftSkipped: boolean;
}

/** Opens the share sheet with the export file and resolves to what the file lacks. */
export async function shareExport(stores: Stores): Promise<ExportOmissions> {
  await readEverything(stores);
  const { sessions, unreadableCount } = stores.history.getState();
  const draft = stores.draft.getState();
  const pins = stores.pins.getState();
  const now = new Date();
  await stores.services.fileSharer.shareJson(
    `sentiero-${getLocalDate(now)}.json`,
    serializeExport({ sessions, draft: draft.value, pins: pins.value }, now.toISOString()),
  );
  return {
    sessionCount: unreadableCount,
    hasUnreadableDraftOrPins: draft.readProblem !== null || pins.readProblem !== null,
  };
}

export async function planRestore(stores: Stores, content: ExportContent): Promise<RestorePlan> {
  await readEverything(stores);
  const history = stores.history.getState();
  const readableIds = new Set(history.sessions.map(({ id }) => id));
  const storedIds = new Set(history.sessionKeys.map(getSessionIdFromKey));
  const sessions = content.sessions.filter(({ id }) => !readableIds.has(id));

  const { value: localDraft, readProblem } = stores.draft.getState();
  const isDraftNew =
    content.draft !== null && !storedIds.has(content.draft.id) && content.draft.id !== localDraft?.id;
  const hasLocalDraft = localDraft !== null || readProblem === "failed";
  const localPins = stores.pins.getState().value;
  return {
    sessions,
    draft: isDraftNew && !hasLocalDraft ? content.draft : null,
    pins: mergePins(localPins, content.pins).slice(localPins.length),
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

async function readEverything(stores: Stores): Promise<void> {
  await stores.history.loadRemaining();
  if (stores.history.getState().hasKeyListFailed) throw new Error("The storage keys could not be listed.");
  await retryDocuments(stores);
}

function assertSaved(store: Stores["draft" | "pins"], name: string): void {
  if (store.getState().hasUnsavedValue) throw new Error(`The ${name} document could not be written.`);
}
