import type { AppDriver } from "../support/app-driver";

import { type ScreenState, searchWithoutMatch } from "./screen-state";

const TAB_STATES: ScreenState[] = [
  { name: "history-empty", sample: "empty", expectedElement: "history.empty" },
  {
    name: "history-typical",
    sample: "typical",
    prepare: waitForHistory,
    expectedElement: "history.all",
    hasEndScreenshot: true,
  },
  {
    name: "history-loading",
    sample: "typical",
    fault: "pending-history",
    expectedElement: "history.loading",
  },
  {
    name: "history-read-error",
    sample: "unreadable",
    prepare: waitForHistory,
    expectedElement: (app) => app.getMessage("storage.unreadableSessions", { count: 1 }),
  },
  {
    name: "history-no-match",
    sample: "typical",
    prepare: searchWithoutMatch,
    expectedElement: "history.noMatchBody",
  },
  {
    name: "history-empty-mode",
    sample: "history-1",
    prepare: (app) => app.getControl("radio", "modes.collective").tap(),
    expectedElement: "history.emptyMode",
  },
  { name: "progress-empty", sample: "empty", prepare: showProgress, expectedElement: "progress.emptyBody" },
  {
    name: "progress-one-session",
    sample: "history-1",
    prepare: showProgress,
    expectedElement: "progress.weeks",
  },
  {
    name: "progress-typical",
    sample: "typical",
    prepare: showProgress,
    expectedElement: "progress.weeks",
    hasEndScreenshot: true,
  },
  {
    name: "progress-max",
    sample: "large",
    prepare: showProgress,
    expectedElement: "progress.weeks",
    hasEndScreenshot: true,
  },
];

export const HISTORY_STATES: ScreenState[] = TAB_STATES.map((state) => ({ ...state, path: "/history" }));

function waitForHistory(app: AppDriver): Promise<void> {
  return app.getControl("progressbar", "history.loading").waitFor({ state: "hidden", timeout: 0 });
}

async function showProgress(app: AppDriver): Promise<void> {
  await app.getControl("radio", "history.segments.progress").tap();
  await waitForHistory(app);
}
