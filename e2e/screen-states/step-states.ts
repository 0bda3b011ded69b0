import { CARD_STEPS, DECK_BY_STEP } from "@/domain/steps";

import type { AppDriver } from "../support/app-driver";

import { type ScreenState, searchWithoutMatch, showPinnedCards } from "./screen-state";

const SETUP_STATES: ScreenState[] = [
  { name: "mode-choice", sample: "empty", expectedElement: "modeChoice.title" },
  {
    name: "participants-empty",
    sample: "empty",
    prepare: (app) => app.chooseMode("collective"),
    expectedElement: "participants.title",
  },
  {
    name: "participants-blank-name",
    sample: "collective-participants",
    prepare: (app) => app.getControl("textbox", "participants.nameLabel", { number: 2 }).clear(),
    expectedElement: "participants.blankName",
  },
  {
    name: "participants-max",
    sample: "full-participants",
    expectedElement: "participants.title",
    hasEndScreenshot: true,
  },
  {
    name: "participants-remove-dialog",
    sample: "collective-2",
    async prepare(app) {
      await app.tapFlowButton("common.back");
      await app.tapFlowButton("common.back");
      await app.tapButton("participants.remove", { name: "Luca" });
    },
    expectedElement: "participants.removeBody",
  },
  {
    name: "situation-empty",
    sample: "empty",
    prepare: (app) => app.chooseMode("individual"),
    expectedElement: "questions.1",
  },
  { name: "situation-typical", sample: "individual-1", expectedElement: "questions.1" },
  { name: "situation-max", sample: "full-1", expectedElement: "situation.collectiveBody" },
  {
    name: "situation-blank-title",
    sample: "individual-1",
    prepare: (app) => app.getControl("textbox", "situation.titleLabel").clear(),
    expectedElement: "situation.blankTitle",
  },
  {
    name: "situation-write-error",
    sample: "individual-1",
    fault: "failing-writes",
    prepare: (app) => app.getControl("textbox", "situation.descriptionLabel").clear(),
    expectedElement: "storage.writeFailed",
  },
];

const CARD_STEP_STATES: ScreenState[] = [
  {
    name: "step-2-empty",
    sample: "individual-1",
    prepare: (app) => app.tapFlowButton("session.forward.next"),
    expectedElement: "questions.2",
  },
  ...CARD_STEPS.map((step): ScreenState => ({
    name: `step-${step}-${DECK_BY_STEP[step]}`,
    sample: `individual-${step}`,
    expectedElement: `questions.${step}`,
    hasEndScreenshot: step === 2,
  })),
  { name: "step-3-collective", sample: "collective-3", expectedElement: "questions.3" },
  { name: "step-4-max", sample: "full-4", expectedElement: "questions.4" },
  { name: "step-7-max", sample: "full-7", expectedElement: "questions.7" },
  { name: "step-skipped", sample: "skipped-5", expectedElement: "questions.5" },
  {
    name: "step-limit",
    sample: "full-2",
    prepare: tapUnselectedCard,
    expectedElement: "session.notices.limit",
  },
  {
    name: "step-urgent-care",
    sample: "individual-2",
    async prepare(app) {
      await app.tapFlowButton("session.forward.nextStep");
      await app.page.getByTestId("body-region-chest").tap();
      await tapUnselectedCard(app);
    },
    expectedElement: "session.notices.urgentCare",
  },
  {
    name: "step-no-match",
    sample: "individual-2",
    prepare: searchWithoutMatch,
    expectedElement: "cards.noMatchBody",
  },
  {
    name: "step-empty-pinned",
    sample: "individual-4",
    prepare: showPinnedCards,
    expectedElement: "cards.emptyPinned",
  },
  {
    name: "step-remove-note-dialog",
    sample: "full-2",
    prepare: (app) =>
      app.page
        .getByRole("button", { name: app.t("session.removeSelection", { card: "" }) })
        .first()
        .tap(),
    expectedElement: "session.removeTextTitle",
  },
  {
    name: "step-exit-dialog",
    sample: "collective-2",
    prepare: (app) => app.tapButton("common.close"),
    expectedElement: "session.exitTitle",
  },
];

const TEXT_ENTRY_STATES: ScreenState[] = [
  {
    name: "notes-typical",
    sample: "individual-4",
    prepare: (app) => app.tapButton("session.notes"),
    expectedElement: "session.notesBody",
  },
  {
    name: "notes-max",
    sample: "full-4",
    prepare: (app) => app.tapButton("session.notes"),
    expectedElement: "session.collectiveNotesBody",
  },
  {
    name: "custom-phrase-empty",
    sample: "individual-7",
    prepare: (app) => app.tapButton("session.writePhrase"),
    expectedElement: "session.phraseBody",
  },
  {
    name: "custom-phrase-max",
    sample: "full-7",
    prepare: (app) => app.tapButton("session.editPhrase"),
    expectedElement: "session.phraseBody",
    hasEndScreenshot: true,
  },
];

export const STEP_STATES: ScreenState[] = [...SETUP_STATES, ...CARD_STEP_STATES, ...TEXT_ENTRY_STATES].map(
  (state) => ({ ...state, path: "/session" }),
);

async function tapUnselectedCard(app: AppDriver): Promise<void> {
  await app.waitUntilIdle();
  await app
    .getCards()
    .and(app.page.getByRole("checkbox", { checked: false }))
    .first()
    .tap();
}
