import { expect, test } from "../support/fixtures";
import { enterParticipantName, expectStep, FIRST_CARD_LABELS, getCard } from "../support/session-flow";

test("a fresh install shows the disclaimer and then the empty Home", async ({ app }) => {
  await app.launch();
  await expect(app.getMessage("care.disclaimer")).toBeVisible();
  await expect(app.getButton("home.startFirst")).toBeHidden();
  await app.tapButton("care.acknowledge");
  await expect(app.getButton("home.startFirst")).toBeVisible();
});

test("Next is disabled until the situation has a title", async ({ app }) => {
  await app.launch({ sample: "empty", path: "/session" });
  await app.chooseMode("individual");
  await expect(app.getButton("session.forward.next")).toBeDisabled();
  await app.getControl("textbox", "situation.titleLabel").fill("A long week");
  await app.tapFlowButton("session.forward.next");
  await expectStep(app, 2);
});

test("a sixth card shows the limit message and stays unselected", async ({ app, page }) => {
  await app.launch({ sample: "individual-2", path: "/session" });
  await app.tapFlowButton("session.forward.nextStep");
  await expectStep(app, 3);
  for (let cardIndex = 0; cardIndex < 6; cardIndex++) await app.getCards().nth(cardIndex).tap();
  await expect(app.getMessage("session.notices.limit")).toBeVisible();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(5);
  await expect(app.getCards().nth(5)).not.toBeChecked();
});

test("Continue is disabled until two participants have a name", async ({ app }) => {
  await app.launch({ sample: "empty", path: "/session" });
  await app.chooseMode("collective");
  await enterParticipantName(app, 1, "Marta");
  await expect(app.getButton("common.continue")).toBeDisabled();
  await enterParticipantName(app, 2, "Luca");
  await expect(app.getButton("common.continue")).toBeEnabled();
});

test("Next person moves the turn bar to the second participant", async ({ app }) => {
  await app.launch({ sample: "collective-1", path: "/session" });
  await app.tapFlowButton("session.forward.next");
  await expect(app.getMessage("session.turn", { name: "Marta" })).toBeVisible();
  await getCard(app, FIRST_CARD_LABELS[2]).tap();
  await app.tapFlowButton("session.forward.nextPerson");
  await expect(app.getMessage("session.turn", { name: "Luca" })).toBeVisible();
});

test("Next person returns the grid to its top", async ({ app }) => {
  await app.launch({ sample: "collective-2", path: "/session" });
  await app.scrollToEnd();
  await expect(app.getMessage("questions.2")).not.toBeInViewport();
  await app.tapFlowButton("session.forward.nextPerson");
  await expect(app.getMessage("questions.2")).toBeInViewport();
});
