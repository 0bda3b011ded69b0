import type { AppDriver } from "../support/app-driver";
import { createExportFile } from "../support/export-file";

import type { ScreenState } from "./screen-state";

/** More than two write batches. */
const LONG_RESTORE_SESSION_COUNT = 120;

const PANEL_STATES: ScreenState[] = [
  { name: "settings", sample: "typical", expectedElement: "settings.language", hasEndScreenshot: true },
  {
    name: "settings-time-control",
    sample: "typical",
    async prepare(app) {
      await enableReminders(app);
      // A wide screen starts with the control open.
      const timeRow = app.getRow(app.t("reminders.time"));
      if ((await timeRow.getAttribute("aria-expanded")) === "false") await timeRow.tap();
    },
    expectedElement: (app) => app.getButton("reminders.earlierHour"),
  },
  {
    name: "settings-permission-denied",
    sample: "typical",
    permission: "denied",
    prepare: enableReminders,
    expectedElement: "reminders.openSettings",
  },
  {
    name: "settings-schedule-error",
    sample: "typical",
    fault: "failing-schedule",
    prepare: enableReminders,
    expectedElement: "reminders.problems.scheduleFailed",
  },
  {
    name: "settings-exporting",
    sample: "typical",
    fault: "pending-history",
    prepare: exportData,
    expectedElement: "export.body",
  },
  {
    name: "settings-export-error",
    sample: "typical",
    fault: "failing-share",
    prepare: exportData,
    expectedElement: "export.failed",
  },
  {
    name: "settings-export-incomplete",
    sample: "unreadable",
    prepare: exportData,
    expectedElement: (app) => app.getMessage("export.missingSessions", { count: 1 }),
  },
];

const RESTORE_STATES: ScreenState[] = [
  { name: "restore", sample: "empty", expectedElement: "restore.body" },
  {
    name: "restore-checking",
    sample: "typical",
    fault: "pending-history",
    prepare: chooseExportFile,
    expectedElement: "restore.checking",
  },
  {
    name: "restore-rejected",
    sample: "empty",
    prepare: (app) => app.chooseRestoreFile(createExportFile(1).replace("individual", "unknown")),
    expectedElement: "restore.unchanged",
  },
  {
    name: "restore-preview",
    sample: "empty",
    prepare: chooseExportFile,
    expectedElement: "restore.previewTitle",
  },
  {
    name: "restore-nothing-new",
    sample: "empty",
    prepare: (app) => app.chooseRestoreFile(JSON.stringify({ ...JSON.parse(createExportFile(0)), pins: [] })),
    expectedElement: "restore.nothingNew",
  },
  {
    name: "restore-progress",
    sample: "empty",
    fault: "pending-restore",
    prepare: restoreExportFile,
    expectedElement: (app) =>
      app.getMessage("restore.progress", { number: 50, total: LONG_RESTORE_SESSION_COUNT }),
  },
  {
    name: "restore-interrupted",
    sample: "empty",
    fault: "failing-writes",
    prepare: restoreExportFile,
    expectedElement: "restore.writeFailed",
  },
  { name: "restore-done", sample: "empty", prepare: restoreExportFile, expectedElement: "restore.doneBody" },
];

const DELETION_STATES: ScreenState[] = [
  { name: "delete-all", sample: "typical", expectedElement: "deleteAll.body" },
  {
    name: "delete-all-error",
    sample: "typical",
    fault: "failing-writes",
    async prepare(app) {
      await app.page.getByRole("textbox").fill(app.t("deleteAll.word"));
      await app.tapButton("deleteAll.action");
    },
    expectedElement: "deleteAll.failed",
  },
];

export const SETTINGS_STATES: ScreenState[] = [
  ...PANEL_STATES.map((state) => ({ ...state, path: "/settings" })),
  ...RESTORE_STATES.map((state) => ({ ...state, path: "/restore" })),
  ...DELETION_STATES.map((state) => ({ ...state, path: "/delete-data" })),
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
