import type { Scene } from "./scene";

export const HOME_SCENES: Scene[] = [
  { name: "disclaimer", sample: "first-launch", marker: "care.title", isLong: true },
  { name: "home-empty", sample: "empty", marker: "home.emptyTitle" },
  { name: "home-typical", sample: "typical", marker: "home.title", isLong: true },
  { name: "home-draft", sample: "individual-4", marker: "home.draftTitle" },
  { name: "home-draft-fullest", sample: "full-board", marker: "home.readyToSave" },
  {
    name: "home-draft-exists-dialog",
    sample: "individual-4",
    prepare: (app) => app.tapButton("home.start"),
    marker: "home.draftExistsTitle",
  },
  {
    name: "home-discard-dialog",
    sample: "individual-4",
    prepare: (app) => app.tapButton("common.discard"),
    marker: "home.discardTitle",
  },
  { name: "home-read-error", sample: "typical", fault: "failing-draft-read", marker: "storage.readProblem" },
  {
    name: "home-discard-unreadable-dialog",
    sample: "typical",
    fault: "failing-draft-read",
    prepare: (app) => app.tapButton("common.discard"),
    marker: "storage.discardTitle",
  },
  {
    name: "home-unreadable-draft-dialog",
    sample: "typical",
    fault: "failing-draft-read",
    prepare: (app) => app.tapButton("home.start"),
    marker: "home.unreadableDraftTitle",
  },
  { name: "help", sample: "empty", path: "/help", marker: "help.title", isLong: true },
  {
    name: "help-dial-error",
    sample: "empty",
    path: "/help",
    prepare: (app) => app.page.getByRole("button", { name: app.t("help.supportLine") }).tap(),
    marker: (app) => app.page.getByRole("alert"),
  },
  {
    name: "help-unlisted-region",
    sample: "empty",
    path: "/help",
    prepare: (app) => app.getControl("radio", "help.otherRegion").tap(),
    marker: "help.unlisted",
  },
  { name: "recovery", sample: "typical", fault: "launch-exception", marker: "recovery.title" },
  { name: "route-not-found", sample: "empty", path: "/unknown", marker: "recovery.notFoundTitle" },
];
