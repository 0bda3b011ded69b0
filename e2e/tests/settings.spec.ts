import { AppDriver } from "../support/app-driver";
import { createExportFile } from "../support/export-file";
import { expect, test } from "../support/fixtures";
import { getCard, getSessionRows, launchFreshInstall, relaunchApp } from "../support/session-flow";

test("a denied permission turns the reminder switch off and links to system settings", async ({ app }) => {
  await app.launch({ sample: "empty", path: "/settings", permission: "denied" });
  const reminderSwitch = app.getControl("switch", "reminders.title");
  await reminderSwitch.tap();
  await expect(app.getMessage("reminders.problems.permissionDenied")).toBeVisible();
  await expect(app.getButton("reminders.openSettings")).toBeVisible();
  await expect(reminderSwitch).not.toBeChecked();
});

test("the export file contains both sessions and their selections", async ({ app }) => {
  await app.launch({ sample: "history-2", path: "/settings" });
  const { name, content } = await app.downloadFile(app.getRow(app.t("export.title")));
  const { sessions, selections } = JSON.parse(content.toString()) as {
    sessions: { id: string; title: string }[];
    selections: { sessionId: string; step: number }[];
  };
  expect(name).toMatch(/^sentiero-\d{4}-\d{2}-\d{2}\.json$/);
  expect(sessions.map(({ title }) => title)).toEqual(["Too much at once", "The call with my sister"]);
  for (const { id } of sessions) {
    const steps = selections.filter(({ sessionId }) => sessionId === id).map(({ step }) => step);
    expect(new Set(steps)).toEqual(new Set([2, 3, 4, 5, 6, 7]));
  }
});

test("a downloaded export restores on a fresh install and survives a reload", async ({ app }) => {
  await app.launch({ sample: "history-2", path: "/settings" });
  const { content } = await app.downloadFile(app.getRow(app.t("export.title")));

  await launchFreshInstall(app);
  await restoreFromHome(app, content);
  await relaunchApp(app);
  await app.openTab("history");
  await expect(getSessionRows(app)).toHaveCount(2);
  await expect(app.getRow("The call with my sister")).toBeVisible();
});

test("a truncated file is rejected with its cause and adds nothing", async ({ app }) => {
  await app.launch({ sample: "empty" });
  await app.tapButton("restore.title");
  await app.chooseRestoreFile(createExportFile(2).slice(0, -40));
  await expect(app.getMessage("restore.errors.truncated")).toBeVisible();
  await app.tapButton("common.back");
  await expect(app.getButton("home.startFirst")).toBeVisible();
});

test("Delete all data leaves no session, pin or reminder after a reload", async ({ app }) => {
  await launchFreshInstall(app);
  await restoreFromHome(app, createExportFile(2));
  await app.openTab("cards");
  await app.getControl("radio", "cards.pinned").tap();
  await expect(getCard(app, "Sleep")).toBeVisible();
  await app.openTab("settings");
  const reminderSwitch = app.getControl("switch", "reminders.title");
  await reminderSwitch.tap();
  await expect(reminderSwitch).toBeChecked();

  await app.getRow(app.t("deleteAll.title")).tap();
  await app.page.getByRole("textbox").fill(app.t("deleteAll.word"));
  await app.tapButton("deleteAll.action");
  await app.tapButton("care.acknowledge");
  await expect(app.getButton("home.startFirst")).toBeVisible();

  await relaunchApp(app);
  await app.openTab("history");
  await expect(app.getMessage("history.empty")).toBeVisible();
  await app.openTab("cards");
  await app.getControl("radio", "cards.pinned").tap();
  await expect(app.getMessage("cards.emptyPinned")).toBeVisible();
  await app.openTab("settings");
  await expect(reminderSwitch).not.toBeChecked();
});

test("switching to Italian translates the card labels of a saved board", async ({ app, page }) => {
  await app.launch({ sample: "empty" });
  await restoreFromHome(app, createExportFile(1));
  await app.openTab("settings");
  await page.getByRole("radio", { name: "Italiano" }).tap();

  const italianApp = new AppDriver(page, "it");
  await italianApp.openTab("history");
  await italianApp.getRow("Restored 1").tap();
  await expect(page.getByTestId("phase-2")).toContainText("Sovraccarico");
  await expect(page.getByTestId("phase-4")).toContainText("Paura");
});

async function restoreFromHome(app: AppDriver, content: string | Buffer): Promise<void> {
  await app.tapButton("restore.title");
  await app.chooseRestoreFile(content);
  await app.tapButton("restore.action");
  await app.tapButton("common.done");
}
