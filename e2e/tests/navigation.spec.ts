import { SAMPLE_IDS } from "../screen-states/screen-state";
import type { AppDriver } from "../support/app-driver";
import { expect, test } from "../support/fixtures";
import { expectSelectedTab, expectStep, getSessionRows } from "../support/session-flow";

/** The title of the newest session of the `history-<n>` samples, and of no other among the first five. */
const NEWEST_TITLE = "Too much at once";

test.describe("deleting a session", () => {
  for (const tab of ["home", "history"] as const) {
    test(`opened from ${tab} returns to ${tab}, without that session`, async ({ app }) => {
      await app.launch({ sample: "history-3" });
      await app.openTab(tab);
      await app.getRow(NEWEST_TITLE).tap();
      await deleteOpenSession(app);
      await expectSelectedTab(app, tab);
      await expect(getSessionRows(app)).toHaveCount(2);
      await expect(app.getRow(NEWEST_TITLE)).toBeHidden();
    });
  }

  test("opened by a link leads to Home", async ({ app }) => {
    await app.launch({ sample: "history-1", path: `/board/${SAMPLE_IDS.individual}` });
    await deleteOpenSession(app);
    await expect(app.getButton("home.startFirst")).toBeVisible();
  });
});

test.describe("leaving the flow", () => {
  test("with Back on the mode choice returns to Home", async ({ app }) => {
    await app.launch({ sample: "empty" });
    await app.tapButton("home.startFirst");
    await app.tapFlowButton("common.back");
    await expect(app.getButton("home.startFirst")).toBeVisible();
  });

  test("with Close returns to Home and keeps the draft", async ({ app }) => {
    await continueDraft(app, "individual-4");
    await app.tapButton("common.close");
    await expectSelectedTab(app, "home");
    await app.tapButton("common.continue");
    await expectStep(app, 4);
  });

  test("of a collective session reaches Home only after the phone is handed back", async ({ app, page }) => {
    await continueDraft(app, "collective-4");
    await app.tapButton("common.close");
    await expect(app.getMessage("session.exitTitle")).toBeVisible();
    await expect(page.getByRole("tablist")).toBeHidden();
    await app.tapDialogButton("session.exitConfirm");
    await expectSelectedTab(app, "home");
  });

  test("after Save leads to a Home without a draft", async ({ app }) => {
    await continueDraft(app, "individual-board");
    await app.tapFlowButton("board.save");
    await app.tapFlowButton("common.goHome");
    await expect(app.getMessage("home.title")).toBeVisible();
    await expect(app.getButton("common.continue")).toBeHidden();
  });

  test("after Save puts the session at the top of History", async ({ app }) => {
    await continueDraft(app, "collective-board");
    await app.tapFlowButton("board.save");
    await app.tapFlowButton("saved.openHistory");
    await app.tapDialogButton("session.exitConfirm");
    await expectSelectedTab(app, "history");
    await app.waitUntilIdle();
    const rows = await getSessionRows(app).evaluateAll((elements) =>
      elements.map((element) => ({ name: element.ariaLabel, top: element.getBoundingClientRect().top })),
    );
    const [topRow] = rows.sort((first, second) => first.top - second.top);
    expect(topRow?.name).toBe("Who does what at home, Today · Collective");
  });

  test("for the help screen returns to the same step", async ({ app }) => {
    await continueDraft(app, "individual-4");
    await app.tapButton("help.link");
    await expect(app.getMessage("help.title")).toBeVisible();
    await app.tapButton("common.back");
    await expectStep(app, 4);
  });
});

test("Retry on the recovery screen reopens the app with its draft", async ({ app }) => {
  await app.launch({ sample: "individual-4", fault: "launch-exception" });
  await app.tapButton("common.retry");
  await app.tapButton("common.continue");
  await expectStep(app, 4);
});

async function continueDraft(app: AppDriver, sample: string): Promise<void> {
  await app.launch({ sample });
  await app.tapButton("common.continue");
  await expect(app.getButton("common.close")).toBeVisible();
}

async function deleteOpenSession(app: AppDriver): Promise<void> {
  await expect(app.page.getByTestId("phase-7")).toBeVisible();
  await app.tapButton("board.delete");
  await app.tapDialogButton("common.delete");
}
