import type { AppDriver } from "../support/app-driver";
import { createExportFile } from "../support/export-file";

import type { Scene } from "./scene";

/** More than two write batches. */
const LONG_RESTORE_SESSION_COUNT = 120;

const PANEL_SCENES: Scene[] = [
  { name: "settings", sample: "typical", marker: "settings.language", isLong: true },
  {
    name: "settings-time-control",
    sample: "typical",
    async prepare(app) {
      await enableReminders(app);
      await app.getRow(app.t("reminders.time")).tap();
    },
    marker: (app) => app.getButton("reminders.earlierHour"),
  },
  {
    name: "settings-permission-denied",
    sample: "typical",
    permission: "denied",
    prepare: enableReminders,
    marker: "reminders.openSettings",
  },
  {
    name: "settings-schedule-error",
    sample: "typical",
    fault: "failing-schedule",
    prepare: enableReminders,
    marker: "reminders.problems.scheduleFailed",
  },
  {
    name: "settings-exporting",
    sample: "typical",
    fault: "pending-history",
    prepare: exportData,
    marker: "export.body",
  },
  {
    name: "settings-export-error",
    sample: "typical",
    fault: "failing-share",
    prepare: exportData,
    marker: "export.failed",
  },
  {
    name: "settings-export-incomplete",
    sample: "unreadable",
    prepare: exportData,
    marker: (app) => app.getMessage("export.missingSessions", { count: 1 }),
  },
];

const RESTORE_SCENES: Scene[] = [
  { name: "restore", sample: "empty", marker: "restore.body" },
  {
    name: "restore-checking",
    sample: "typical",
    fault: "pending-history",
    prepare: chooseExportFile,
    marker: "restore.checking",
  },
  {
    name: "restore-rejected",
    sample: "empty",
    prepare: (app) => app.chooseRestoreFile(createExportFile(1).replace("individual", "unknown")),
    marker: "restore.unchanged",
  },
  { name: "restore-preview", sample: "empty", prepare: chooseExportFile, marker: "restore.previewTitle" },
  {
    name: "restore-nothing-new",
    sample: "empty",
    prepare: (app) => app.chooseRestoreFile(JSON.stringify({ ...JSON.parse(createExportFile(0)), pins: [] })),
    marker: "restore.nothingNew",
  },
  {
    name: "restore-progress",
    sample: "empty",
    fault: "pending-restore",
    prepare: restoreExportFile,
    marker: (app) => app.getMessage("restore.progress", { number: 50, total: LONG_RESTORE_SESSION_COUNT }),
  },
  {
    name: "restore-interrupted",
    sample: "empty",
    fault: "failing-writes",
    prepare: restoreExportFile,
    marker: "restore.writeFailed",
  },
  { name: "restore-done", sample: "empty", prepare: restoreExportFile, marker: "restore.doneBody" },
];

const DELETION_SCENES: Scene[] = [
  { name: "delete-all", sample: "typical", marker: "deleteAll.body" },
  {
    name: "delete-all-error",
    sample: "typical",
    fault: "failing-writes",
    async prepare(app) {
      await app.page.getByRole("textbox").fill(app.t("deleteAll.word"));
      await app.tapButton("deleteAll.action");
    },
    marker: "deleteAll.failed",
  },
];

export const SETTINGS_SCENES: Scene[] = [
  ...PANEL_SCENES.map((scene) => ({ ...scene, path: "/settings" })),
  ...RESTORE_SCENES.map((scene) => ({ ...scene, path: "/restore" })),
  ...DELETION_SCENES.map((scene) => ({ ...scene, path: "/delete-data" })),
];

function enableReminders(app: AppDriver): Promise<void> {
  return app.getControl("switch", "reminders.title").tap();
}

function exportData(app: AppDriver): Promise<void> {
  return app.getRow(app.t("export.title")).tap();
}

function chooseExportFile(app: AppDriver): Promise<void> {
  return app.chooseRestoreFile(createExportFile(LONG_RESTORE_SESSION_COUNT));
}

async function restoreExportFile(app: AppDriver): Promise<void> {
  await chooseExportFile(app);
  await app.tapButton("restore.action");
}
