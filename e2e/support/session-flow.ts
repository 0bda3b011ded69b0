import { expect, type Locator } from "@playwright/test";

import { type CardStep, STEPS } from "@/domain/steps";

import { type AppDriver, escapeRegExp } from "./app-driver";

/** The English label of the first card in each step's grid. */
export const FIRST_CARD_LABELS: Record<CardStep, string> = {
  2: "Overwhelmed",
  3: "Pressure in my head",
  4: "Fear",
  5: "Rest",
  6: "Five slow breaths",
  7: "I can take this one step at a time",
};

export function getCard(app: AppDriver, label: string): Locator {
  const name = new RegExp(`^${escapeRegExp(label)}\\. `);
  const { page } = app;
  return page
    .getByRole("checkbox", { name })
    .or(page.getByRole("radio", { name }))
    .or(page.getByRole("button", { name }));
}

/** Launches with empty `localStorage` and acknowledges the disclaimer. */
export async function launchFreshInstall(app: AppDriver): Promise<void> {
  await app.launch();
  await app.tapButton("care.acknowledge");
}

/** Reloads at the root path, as a phone starts the app after a force-quit. */
export async function relaunchApp(app: AppDriver): Promise<void> {
  await app.launch();
}

export async function enterSituation(app: AppDriver, title: string): Promise<void> {
  await app.getControl("textbox", "situation.titleLabel").fill(title);
  await app.tapFlowButton("session.forward.next");
}

export async function enterParticipantName(
  app: AppDriver,
  participantNumber: number,
  name: string,
): Promise<void> {
  await app.getControl("textbox", "participants.nameLabel", { number: participantNumber }).fill(name);
}

/** Selects the first card of `step` and taps the main button, whatever its label is at this turn. */
export async function completeTurn(app: AppDriver, step: CardStep): Promise<void> {
  await expectStep(app, step);
  const card = getCard(app, FIRST_CARD_LABELS[step]);
  await expect(card).not.toBeChecked();
  await card.tap();
  await expect(card).toBeChecked();
  await app.tapFlowButton(
    app
      .getButton("session.forward.nextPerson")
      .or(app.getButton("session.forward.nextStep"))
      .or(app.getButton("session.forward.finish")),
  );
}

export async function expectStep(app: AppDriver, step: number): Promise<void> {
  await expect(app.getMessage("session.stepCounter", { step })).toBeVisible();
}

export async function expectSevenPhases(app: AppDriver): Promise<void> {
  for (const step of STEPS) {
    await expect(
      app.getControl("heading", "board.phase", { step, name: app.t(`phases.${step}`) }),
    ).toBeVisible();
  }
}

export async function expectSelectedTab(app: AppDriver, tab: "home" | "history" | "settings"): Promise<void> {
  await expect(app.getControl("tab", `tabs.${tab}`)).toHaveAttribute("aria-selected", "true");
}

/** Returns the session rows of Home or History, whose names end with the mode. */
export function getSessionRows(app: AppDriver): Locator {
  const modeNames = `${app.t("modes.individual")}|${app.t("modes.collective")}`;
  return app.page.getByRole("button", { name: new RegExp(` · (${modeNames})$`) });
}

/** Holds a finger on `card` until its pinned state has changed, then lifts it. */
export async function longPressCard(app: AppDriver, card: Locator): Promise<void> {
  await card.tap({ trial: true });
  const bounds = await card.boundingBox();
  const name = await card.getAttribute("aria-label");
  if (bounds === null || name === null) throw new Error("card must be a displayed card tile.");
  const touchPoint = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  const devTools = await app.page.context().newCDPSession(app.page);
  await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [touchPoint] });
  await expect(app.page.getByLabel(name, { exact: true }).filter({ visible: true })).toHaveCount(0);
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await devTools.detach();
  await app.waitUntilIdle();
}
