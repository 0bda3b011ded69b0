import type { AppDriver } from "../support/app-driver";

import { NO_MATCH_QUERY, type Scene } from "./scene";

const CARD_SCENES: Scene[] = [
  { name: "cards", sample: "typical", path: "/cards", marker: "decks.feeling" },
  {
    name: "cards-phrases",
    sample: "typical",
    path: "/cards",
    prepare: (app) => app.getControl("radio", "decks.phrase").tap(),
    marker: "decks.phrase",
  },
  {
    name: "cards-pinned",
    sample: "typical",
    path: "/cards",
    prepare: showPinnedCards,
    marker: "cards.pinned",
  },
  {
    name: "cards-empty-pinned",
    sample: "empty",
    path: "/cards",
    prepare: showPinnedCards,
    marker: "cards.emptyPinned",
  },
  {
    name: "cards-search",
    sample: "typical",
    path: "/cards",
    prepare: (app) => app.page.getByRole("searchbox").fill("calm"),
    marker: (app) => app.getButton("common.clearText"),
  },
  {
    name: "cards-no-match",
    sample: "typical",
    path: "/cards",
    prepare: searchWithoutMatch,
    marker: "cards.noMatchBody",
  },
  { name: "card-detail", sample: "typical", path: "/card/feeling-overwhelmed", marker: "cards.pin" },
  {
    name: "card-detail-pinned-phrase",
    sample: "typical",
    path: "/card/phrase-one-step",
    marker: "cards.unpin",
  },
];

const HISTORY_SCENES: Scene[] = [
  { name: "history-empty", sample: "empty", marker: "history.empty" },
  {
    name: "history-typical",
    sample: "typical",
    prepare: waitForHistory,
    marker: "history.all",
    isLong: true,
  },
  { name: "history-loading", sample: "typical", fault: "pending-history", marker: "history.loading" },
  {
    name: "history-read-error",
    sample: "unreadable",
    prepare: waitForHistory,
    marker: (app) => app.getMessage("storage.unreadableSessions", { count: 1 }),
  },
  { name: "history-no-match", sample: "typical", prepare: searchWithoutMatch, marker: "history.noMatchBody" },
  {
    name: "history-empty-mode",
    sample: "history-1",
    prepare: (app) => app.getControl("radio", "modes.collective").tap(),
    marker: "history.emptyMode",
  },
  { name: "progress-empty", sample: "empty", prepare: showProgress, marker: "progress.emptyBody" },
  { name: "progress-one-session", sample: "history-1", prepare: showProgress, marker: "progress.weeks" },
  {
    name: "progress-typical",
    sample: "typical",
    prepare: showProgress,
    marker: "progress.weeks",
    isLong: true,
  },
  {
    name: "progress-fullest",
    sample: "large",
    prepare: showProgress,
    marker: "progress.weeks",
    isLong: true,
  },
];

export const LIBRARY_SCENES: Scene[] = [
  ...CARD_SCENES,
  ...HISTORY_SCENES.map((scene) => ({ ...scene, path: "/history" })),
];

function showPinnedCards(app: AppDriver): Promise<void> {
  return app.getControl("radio", "cards.pinned").tap();
}

function searchWithoutMatch(app: AppDriver): Promise<void> {
  return app.page.getByRole("searchbox").fill(NO_MATCH_QUERY);
}

function waitForHistory(app: AppDriver): Promise<void> {
  return app.getControl("progressbar", "history.loading").waitFor({ state: "hidden", timeout: 0 });
}

async function showProgress(app: AppDriver): Promise<void> {
  await app.getControl("radio", "history.segments.progress").tap();
  await waitForHistory(app);
}
