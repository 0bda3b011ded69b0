import { expect, test } from "../support/fixtures";
import {
  completeTurn,
  enterParticipantName,
  enterSituation,
  expectSelectedTab,
  expectSevenPhases,
  expectStep,
  FIRST_CARD_LABELS,
  getCard,
  getSessionRows,
  launchFreshInstall,
  relaunchApp,
} from "../support/session-flow";

// The other tests run under reduced motion; these two keep the animations.
test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("an individual session survives a reload and ends at the top of History", async ({ app, page }) => {
  await launchFreshInstall(app);
  await app.tapButton("home.startFirst");
  await app.chooseMode("individual");
  await enterSituation(app, "A long week");
  await completeTurn(app, 2);
  await completeTurn(app, 3);
  await getCard(app, FIRST_CARD_LABELS[4]).tap();
  await app.tapButton("session.notes");
  await app.getControl("textbox", "session.noteLabel", { card: FIRST_CARD_LABELS[4] }).fill("Since Monday");

  await relaunchApp(app);
  await app.tapButton("common.continue");
  await expectStep(app, 4);
  await expect(getCard(app, FIRST_CARD_LABELS[4])).toBeChecked();

  await app.tapFlowButton("session.forward.nextStep");
  for (const step of [5, 6, 7] as const) await completeTurn(app, step);
  await expectSevenPhases(app);
  await app.tapFlowButton("board.save");
  await expect(app.getMessage("saved.title")).toBeVisible();
  await app.tapFlowButton("saved.openHistory");
  await expectSelectedTab(app, "history");

  await getSessionRows(app).first().tap();
  await expect(page.getByTestId("phase-1")).toContainText("A long week");
  await expect(page.getByTestId("phase-4")).toContainText("Since Monday");
  for (const [step, label] of Object.entries(FIRST_CARD_LABELS)) {
    await expect(page.getByTestId(`phase-${step}`)).toContainText(label);
  }
});

test("a collective session resumes at the same turn after a reload and keeps both people's cards", async ({
  app,
  page,
}) => {
  await launchFreshInstall(app);
  await app.tapButton("home.startFirst");
  await app.chooseMode("collective");
  await enterParticipantName(app, 1, "Marta");
  await enterParticipantName(app, 2, "Luca");
  await app.tapFlowButton("common.continue");
  await enterSituation(app, "The move");
  for (const step of [2, 2, 3, 3, 4] as const) await completeTurn(app, step);
  await expect(app.getMessage("session.turn", { name: "Luca" })).toBeVisible();

  await relaunchApp(app);
  await app.tapButton("common.continue");
  await expectStep(app, 4);
  await expect(app.getMessage("session.turn", { name: "Luca" })).toBeVisible();

  for (const step of [4, 5, 5, 6, 6, 7] as const) await completeTurn(app, step);
  await expect(app.getMessage("session.turn", { name: "Luca" })).toBeVisible();
  await app.tapButton("session.writePhrase");
  await app.getControl("textbox", "session.phraseLabel").fill("One box at a time");
  await app.tapButton("common.done");
  await app.tapFlowButton("session.forward.finish");
  await expectSevenPhases(app);
  await app.tapFlowButton("board.save");
  await app.tapFlowButton("saved.openHistory");
  await app.tapDialogButton("session.exitConfirm");
  await expectSelectedTab(app, "history");

  await app.getRow("The move").tap();
  await expect(app.getMessage("board.sharedByBoth")).toBeVisible();
  await expect(page.getByTestId("phase-4")).toHaveText(/Marta.*Fear.*Luca.*Fear/);
  await expect(page.getByTestId("phase-7")).toHaveText(
    new RegExp(`Marta.*${FIRST_CARD_LABELS[7]}.*Luca.*One box at a time`),
  );
});
