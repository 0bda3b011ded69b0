import type { AppDriver } from "../support/app-driver";

import { SAMPLE_IDS, type Scene } from "./scene";

const SAVED_BOARD_PATH = `/board/${SAMPLE_IDS.individual}`;
const SAVED_SHARE_PATH = `/share/${SAMPLE_IDS.individual}`;
const DRAFT_SHARE_PATH = `/share/${SAMPLE_IDS.draft}`;

export const BOARD_SCENES: Scene[] = [
  {
    name: "board-individual",
    sample: "individual-board",
    path: "/session",
    marker: (app) => app.getButton("share.title"),
    isLong: true,
  },
  {
    name: "board-collective",
    sample: "collective-board",
    path: "/session",
    marker: "board.sharedTitle",
    isLong: true,
  },
  {
    name: "board-fullest",
    sample: "full-board",
    path: "/session",
    marker: "board.sharedTitle",
    isLong: true,
  },
  {
    name: "board-fullest-notes",
    sample: "full-board",
    path: "/session",
    marker: (app) => app.page.getByTestId("phase-3").getByText("Ana").first(),
  },
  { name: "board-skipped", sample: "skipped-board", path: "/session", marker: "board.nothingShared" },
  { name: "board-unknown-card", sample: "unknown-board", path: "/session", marker: "board.missingCard" },
  {
    name: "board-saving",
    sample: "individual-board",
    path: "/session",
    fault: "pending-save",
    prepare: saveBoard,
    marker: (app) => app.getButton("board.save").and(app.page.getByRole("button", { disabled: true })),
  },
  {
    name: "board-save-error",
    sample: "individual-board",
    path: "/session",
    fault: "failing-writes",
    prepare: saveBoard,
    marker: "board.saveFailed",
  },
  {
    name: "confirmation-individual",
    sample: "individual-board",
    path: "/session",
    prepare: saveBoard,
    marker: "saved.title",
  },
  {
    name: "confirmation-collective",
    sample: "collective-board",
    path: "/session",
    prepare: saveBoard,
    marker: "saved.collectiveTitle",
  },
  {
    name: "confirmation-fullest",
    sample: "full-board",
    path: "/session",
    prepare: saveBoard,
    marker: "saved.collectiveTitle",
    isLong: true,
  },
  {
    name: "saved-board-couple",
    sample: "typical",
    path: `/board/${SAMPLE_IDS.collective}`,
    marker: "board.sharedTitle",
    isLong: true,
  },
  {
    name: "saved-board-delete-dialog",
    sample: "typical",
    path: SAVED_BOARD_PATH,
    prepare: openDeleteDialog,
    marker: "board.deleteTitle",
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
    marker: "board.deleteFailed",
  },
  {
    name: "saved-board-loading",
    sample: "typical",
    path: "/board/unknown",
    fault: "pending-history",
    marker: "history.loading",
  },
  { name: "saved-board-not-found", sample: "empty", path: "/board/unknown", marker: "board.notFoundTitle" },
  { name: "share-individual", sample: "typical", path: SAVED_SHARE_PATH, marker: "share.includeNotes" },
  {
    name: "share-with-notes",
    sample: "typical",
    path: SAVED_SHARE_PATH,
    prepare: (app) => app.getControl("switch", "share.includeNotes").tap(),
    marker: "share.includeNotes",
  },
  { name: "share-fullest", sample: "full-board", path: DRAFT_SHARE_PATH, marker: "share.everyone" },
  {
    name: "share-error",
    sample: "typical",
    path: SAVED_SHARE_PATH,
    fault: "failing-share",
    prepare: (app) => app.tapButton("share.action"),
    marker: "share.failed",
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
