import { CARD_STEPS } from "@/domain/steps";

import { expect, test } from "../support/fixtures";
import { summarizePng } from "../support/png";
import {
  completeTurn,
  enterSituation,
  FIRST_CARD_LABELS,
  getCard,
  longPressCard,
} from "../support/session-flow";

const FONT_PATTERN = /\/assets\/.+\.ttf$/;

// Every test fails on a request to another origin. This one allows no request at all once the app has loaded.
test("every feature works offline, without a network request", async ({ app, page, context }) => {
  // On a phone the fonts are files of the installed app, so they stay available here too.
  await context.route(FONT_PATTERN, async (route) => route.fulfill({ response: await route.fetch() }));
  await app.launch();
  await app.waitUntilIdle();
  await context.setOffline(true);
  const requestedUrls: string[] = [];
  page.on("request", (request) => {
    const url = request.url();
    if (url.startsWith("http") && !FONT_PATTERN.test(url)) requestedUrls.push(url);
  });

  await test.step("complete a session", async () => {
    await app.tapButton("care.acknowledge");
    await app.tapButton("home.startFirst");
    await app.chooseMode("individual");
    await enterSituation(app, "On the plane");
    for (const step of CARD_STEPS) await completeTurn(app, step);
    await app.tapFlowButton("board.save");
    await app.tapFlowButton("saved.openHistory");
    await expect(app.getRow("On the plane")).toBeVisible();
  });

  await test.step("share the board", async () => {
    await app.getRow("On the plane").tap();
    await app.tapButton("share.title");
    await app.waitUntilIdle();
    const { content } = await app.downloadFile(app.getButton("share.action"));
    expect((await summarizePng(page, content)).blankBandCount).toBe(0);
    await app.tapButton("common.back");
    await expect(app.getButton("share.action")).toBeHidden();
    await app.tapButton("common.back");
  });

  await test.step("view progress", async () => {
    await app.getControl("radio", "history.segments.progress").tap();
    await expect(app.getMessage("progress.weeks")).toBeVisible();
  });

  await test.step("pin a card", async () => {
    await app.openTab("cards");
    await longPressCard(app, getCard(app, FIRST_CARD_LABELS[2]));
    await app.getControl("radio", "cards.pinned").tap();
    await expect(app.getCards("button")).toHaveCount(1);
  });

  await test.step("turn reminders on", async () => {
    await app.openTab("settings");
    await app.getControl("switch", "reminders.title").tap();
    await expect(app.getControl("switch", "reminders.title")).toBeChecked();
  });

  await test.step("export and restore", async () => {
    const { content } = await app.downloadFile(app.getRow(app.t("export.title")));
    await app.getRow(app.t("restore.title")).tap();
    await app.chooseRestoreFile(content);
    await expect(app.getMessage("restore.existing", { count: 1 })).toBeVisible();
  });

  expect(requestedUrls).toEqual([]);
});
