import type { AppDriver } from "../support/app-driver";

import { SAMPLE_IDS, type ScreenState } from "./screen-state";

const SAVED_BOARD_PATH = `/board/${SAMPLE_IDS.individual}`;
const SAVED_SHARE_PATH = `/share/${SAMPLE_IDS.individual}`;
const DRAFT_SHARE_PATH = `/share/${SAMPLE_IDS.draft}`;

export const BOARD_STATES: ScreenState[] = [
  {
    name: "board-individual",
    sample: "individual-board",
    path: "/session",
    expectedElement: (app) => app.getButton("share.title"),
    hasEndScreenshot: true,
  },
  {
    name: "board-collective",
    sample: "collective-board",
    path: "/session",
    expectedElement: "board.sharedTitle",
    hasEndScreenshot: true,
  },
  {
    name: "board-max",
    sample: "full-board",
    path: "/session",
    expectedElement: "board.sharedTitle",
    hasEndScreenshot: true,
  },
  {
    name: "board-max-notes",
    sample: "full-board",
    path: "/session",
    expectedElement: (app) => app.page.getByTestId("phase-3").getByText("Ana").first(),
  },
  {
    name: "board-skipped",
    sample: "skipped-board",
    path: "/session",
    expectedElement: "board.nothingShared",
  },
  {
    name: "board-unknown-card",
    sample: "unknown-board",
    path: "/session",
    expectedElement: "board.missingCard",
  },
  {
    name: "board-saving",
    sample: "individual-board",
    path: "/session",
    fault: "pending-save",
    prepare: saveBoard,
    expectedElement: (app) =>
      app.getButton("board.save").and(app.page.getByRole("button", { disabled: true })),
  },
  {
    name: "board-save-error",
    sample: "individual-board",
    path: "/session",
    fault: "failing-writes",
    prepare: saveBoard,
    expectedElement: "board.saveFailed",
  },
  {
    name: "confirmation-individual",
    sample: "individual-board",
    path: "/session",
    prepare: saveBoard,
    expectedElement: "saved.title",
  },
  {
    name: "confirmation-collective",
    sample: "collective-board",
    path: "/session",
    prepare: saveBoard,
    expectedElement: "saved.collectiveTitle",
  },
  {
    name: "confirmation-max",
    sample: "full-board",
    path: "/session",
    prepare: saveBoard,
    expectedElement: "saved.collectiveTitle",
    hasEndScreenshot: true,
  },
  {
    name: "saved-board-couple",
    sample: "typical",
    path: `/board/${SAMPLE_IDS.collective}`,
    expectedElement: "board.sharedTitle",
    hasEndScreenshot: true,
  },
  {
    name: "saved-board-delete-dialog",
    sample: "typical",
    path: SAVED_BOARD_PATH,
    prepare: openDeleteDialog,
    expectedElement: "board.deleteTitle",
  },
  {
    name: "saved-board-delete-error",
    sample: "typical",
    path: SAVED_BOARD_PATH,
    fault: "failing-writes",
    async prepare(app) {
      await openDeleteDialog(app);
      await app.tapDialogButton("common.delete");
    },
    expectedElement: "board.deleteFailed",
  },
  {
    name: "saved-board-loading",
    sample: "typical",
    path: "/board/unknown",
    fault: "pending-history",
    expectedElement: "board.loading",
  },
  {
    name: "saved-board-not-found",
    sample: "empty",
    path: "/board/unknown",
    expectedElement: "board.notFoundTitle",
  },
  {
    name: "share-individual",
    sample: "typical",
    path: SAVED_SHARE_PATH,
    expectedElement: "share.includeNotes",
  },
  {
    name: "share-with-notes",
    sample: "typical",
    path: SAVED_SHARE_PATH,
    prepare: (app) => app.getControl("switch", "share.includeNotes").tap(),
    expectedElement: "share.includeNotes",
  },
  { name: "share-max", sample: "full-board", path: DRAFT_SHARE_PATH, expectedElement: "share.everyone" },
  {
    name: "share-error",
    sample: "typical",
    path: SAVED_SHARE_PATH,
    fault: "failing-share",
    prepare: (app) => app.tapButton("share.action"),
    expectedElement: "share.failed",
  },
];

function saveBoard(app: AppDriver): Promise<void> {
  return app.tapFlowButton("board.save");
}

async function openDeleteDialog(app: AppDriver): Promise<void> {
  // The phases above the button mount one by one and move it.
  await app.waitUntilIdle();
  await app.tapButton("board.delete");
}
