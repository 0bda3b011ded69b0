import type { ScreenState } from "./screen-state";

export const HOME_STATES: ScreenState[] = [
  { name: "disclaimer", sample: "first-launch", expectedElement: "care.title", hasEndScreenshot: true },
  { name: "home-empty", sample: "empty", expectedElement: "home.emptyTitle" },
  { name: "home-typical", sample: "typical", expectedElement: "home.title", hasEndScreenshot: true },
  { name: "home-draft", sample: "individual-4", expectedElement: "home.draftTitle" },
  { name: "home-draft-max", sample: "full-board", expectedElement: "home.readyToSave" },
  {
    name: "home-draft-exists-dialog",
    sample: "individual-4",
    prepare: (app) => app.tapButton("home.start"),
    expectedElement: "home.draftExistsTitle",
  },
  {
    name: "home-discard-dialog",
    sample: "individual-4",
    prepare: (app) => app.tapButton("common.discard"),
    expectedElement: "home.discardTitle",
  },
  {
    name: "home-read-error",
    sample: "typical",
    fault: "failing-draft-read",
    expectedElement: "storage.readProblem",
  },
  {
    name: "home-discard-unreadable-dialog",
    sample: "typical",
    fault: "failing-draft-read",
    prepare: (app) => app.tapButton("storage.discardAction"),
    expectedElement: "storage.discardTitle",
  },
  {
    name: "home-unreadable-draft-dialog",
    sample: "typical",
    fault: "failing-draft-read",
    prepare: (app) => app.tapButton("home.start"),
    expectedElement: "home.unreadableDraftTitle",
  },
  { name: "help", sample: "empty", path: "/help", expectedElement: "help.title", hasEndScreenshot: true },
  {
    name: "help-dial-error",
    sample: "empty",
    path: "/help",
    prepare: (app) => app.page.getByRole("button", { name: app.t("help.supportLine") }).tap(),
    expectedElement: (app) => app.page.getByRole("alert"),
  },
  {
    name: "help-unlisted-region",
    sample: "empty",
    path: "/help",
    prepare: (app) => app.getControl("radio", "help.otherRegion").tap(),
    expectedElement: "help.unlisted",
  },
  { name: "recovery", sample: "typical", fault: "launch-exception", expectedElement: "recovery.title" },
  { name: "route-not-found", sample: "empty", path: "/unknown", expectedElement: "recovery.notFoundTitle" },
];
