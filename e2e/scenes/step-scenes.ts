import { CARD_STEPS, DECK_BY_STEP } from "@/domain/steps";

import type { AppDriver } from "../support/app-driver";

import { NO_MATCH_QUERY, type Scene } from "./scene";

const SETUP_SCENES: Scene[] = [
  { name: "mode-choice", sample: "empty", marker: "modeChoice.title" },
  {
    name: "participants-empty",
    sample: "empty",
    prepare: (app) => app.chooseMode("collective"),
    marker: "participants.title",
  },
  {
    name: "participants-blank-name",
    sample: "collective-participants",
    prepare: (app) => app.getControl("textbox", "participants.nameLabel", { number: 2 }).clear(),
    marker: "participants.blankName",
  },
  { name: "participants-fullest", sample: "full-participants", marker: "participants.title", isLong: true },
  {
    name: "participants-remove-dialog",
    sample: "collective-2",
    async prepare(app) {
      await app.tapFlowButton("common.back");
      await app.tapFlowButton("common.back");
      await app.tapButton("participants.remove", { name: "Luca" });
    },
    marker: "participants.removeBody",
  },
  {
    name: "situation-empty",
    sample: "empty",
    prepare: (app) => app.chooseMode("individual"),
    marker: "questions.1",
  },
  { name: "situation-typical", sample: "individual-1", marker: "questions.1" },
  { name: "situation-fullest", sample: "full-1", marker: "situation.collectiveBody" },
  {
    name: "situation-blank-title",
    sample: "individual-1",
    prepare: (app) => app.getControl("textbox", "situation.titleLabel").clear(),
    marker: "situation.blankTitle",
  },
  {
    name: "situation-write-error",
    sample: "individual-1",
    fault: "failing-writes",
    prepare: (app) => app.getControl("textbox", "situation.descriptionLabel").clear(),
    marker: "storage.writeFailed",
  },
];

const CARD_STEP_SCENES: Scene[] = [
  {
    name: "step-2-empty",
    sample: "individual-1",
    prepare: (app) => app.tapFlowButton("session.forward.next"),
    marker: "questions.2",
  },
  ...CARD_STEPS.map((step): Scene => ({
    name: `step-${step}-${DECK_BY_STEP[step]}`,
    sample: `individual-${step}`,
    marker: `questions.${step}`,
    isLong: step === 2,
  })),
  { name: "step-3-collective", sample: "collective-3", marker: "questions.3" },
  { name: "step-4-fullest", sample: "full-4", marker: "questions.4" },
  { name: "step-7-fullest", sample: "full-7", marker: "questions.7" },
  { name: "step-skipped", sample: "skipped-5", marker: "questions.5" },
  { name: "step-limit", sample: "full-2", prepare: tapUnselectedCard, marker: "session.notices.limit" },
  {
    name: "step-urgent-care",
    sample: "individual-2",
    async prepare(app) {
      await app.tapFlowButton("session.forward.nextStep");
      await app.page.getByTestId("body-region-chest").tap();
      await tapUnselectedCard(app);
    },
    marker: "session.notices.urgentCare",
  },
  {
    name: "step-no-match",
    sample: "individual-2",
    prepare: (app) => app.page.getByRole("searchbox").fill(NO_MATCH_QUERY),
    marker: "cards.noMatchBody",
  },
  {
    name: "step-empty-pinned",
    sample: "individual-4",
    prepare: showPinnedCards,
    marker: "cards.emptyPinned",
  },
  {
    name: "step-remove-note-dialog",
    sample: "full-2",
    prepare: (app) =>
      app.page
        .getByRole("button", { name: app.t("session.removeSelection", { card: "" }) })
        .first()
        .tap(),
    marker: "session.removeTextTitle",
  },
  {
    name: "step-hand-back-dialog",
    sample: "collective-2",
    prepare: (app) => app.tapButton("common.close"),
    marker: "session.exitTitle",
  },
];

const TEXT_ENTRY_SCENES: Scene[] = [
  {
    name: "notes-typical",
    sample: "individual-4",
    prepare: (app) => app.tapButton("session.notes"),
    marker: "session.notesBody",
  },
  {
    name: "notes-fullest",
    sample: "full-4",
    prepare: (app) => app.tapButton("session.notes"),
    marker: "session.collectiveNotesBody",
  },
  {
    name: "custom-phrase-empty",
    sample: "individual-7",
    prepare: (app) => app.tapButton("session.writePhrase"),
    marker: "session.phraseBody",
  },
  {
    name: "custom-phrase-fullest",
    sample: "full-7",
    prepare: (app) => app.tapButton("session.editPhrase"),
    marker: "session.phraseBody",
    isLong: true,
  },
];

export const STEP_SCENES: Scene[] = [...SETUP_SCENES, ...CARD_STEP_SCENES, ...TEXT_ENTRY_SCENES].map(
  (scene) => ({ ...scene, path: "/session" }),
);

/** Taps the unselected card nearest the top left. The grid recycles tiles, so their DOM order is arbitrary. */
async function tapUnselectedCard(app: AppDriver): Promise<void> {
  await app.waitUntilIdle();
  const cards = app.getCards().and(app.page.getByRole("checkbox", { checked: false }));
  const cardIndex = await cards.evaluateAll((tiles) => {
    const positions = tiles
      .map((tile) => tile.getBoundingClientRect())
      .map(({ top, left }) => top * innerWidth + left);
    return positions.indexOf(Math.min(...positions));
  });
  await cards.nth(cardIndex).tap();
}

async function showPinnedCards(app: AppDriver): Promise<void> {
  // Only a small phone has this button, behind which its chips are collapsed.
  const filterButton = app.getButton("cards.filter");
  await app.waitUntilIdle();
  if (await filterButton.isVisible()) await filterButton.tap();
  await app.getControl("radio", "cards.pinned").tap();
}
