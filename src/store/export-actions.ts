import { getLocalDate } from "@/domain/local-date";
import { serializeExport } from "@/storage/serialize-export";

import type { Stores } from "./create-stores";
import { readAllData } from "./storage-actions";

export interface ExportOmissions {
  unreadableSessionCount: number;
  hasUnreadableDraftOrPins: boolean;
}

/** Opens the share sheet with the export file and resolves to what the file lacks. */
export async function shareExport(stores: Stores): Promise<ExportOmissions> {
  await readAllData(stores);
  const { sessions, unreadableCount } = stores.history.getState();
  const draft = stores.draft.getState();
  const pins = stores.pins.getState();
  const now = new Date();
  await stores.services.fileSharer.shareJson(
    `sentiero-${getLocalDate(now)}.json`,
    serializeExport({ sessions, draft: draft.value, pins: pins.value }, now.toISOString()),
  );
  return {
    unreadableSessionCount: unreadableCount,
    hasUnreadableDraftOrPins: draft.readProblem !== null || pins.readProblem !== null,
  };
}
