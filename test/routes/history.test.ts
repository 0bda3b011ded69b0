import { addDays } from "@/domain/local-date";
import { getSkipCardId } from "@/domain/steps";

import { pressButton, pressRadio, returnToForeground, typeText } from "../support/actions";
import { device } from "../support/device";
import { advanceTime, launchApp, openRoute } from "../support/launch-app";
import { getAccessibleNames, getButton, getHeading, getSessionTitles } from "../support/queries";
import { buildDraft, buildSession, MIXED_SESSIONS, TODAY } from "../support/sessions";
import { createServices } from "../support/stored-data";

/** Returns the chart's text equivalent, one entry per week. */
function getWeekTotals() {
  return getAccessibleNames("img", /^Week of/)[0]!.split(". ");
}

async function openProgress(data: Parameters<typeof openRoute>[1] = { sessions: MIXED_SESSIONS }) {
  await openRoute("/history", data);
  await pressRadio("Progress");
}

describe("History", () => {
  test("sessions are newest first under their month, with date and mode", async () => {
    await openRoute("/history", { sessions: MIXED_SESSIONS, draft: buildDraft("board") });
    expect(getAccessibleNames(/heading|button/, /20\d\d$| · /)).toEqual([
      "March 2027",
      "Today, Today · Individual",
      "Yesterday, Yesterday · Individual",
      "Sunday, 7 Mar · Collective",
      "December 2026",
      "Last year, 31 Dec · Individual",
    ]);
  });

  test("a session shows the date on which it was saved, whatever the time zone now", async () => {
    const session = { ...buildSession({ localDate: "2027-03-05" }), completedLocalDate: "2027-03-06" };
    await openRoute("/history", { sessions: [session] });
    expect(getButton("Too much at once")).toHaveAccessibleName(/6 Mar/);
  });

  test("the mode filter applies to the list", async () => {
    await openRoute("/history", { sessions: MIXED_SESSIONS });
    await pressRadio("Collective");
    expect(getSessionTitles()).toEqual(["Sunday"]);
  });

  test("a mode without sessions says so", async () => {
    await openRoute("/history", { sessions: [buildSession()] });
    await pressRadio("Collective");
    expect(getHeading("No sessions of this kind")).toBeOnTheScreen();
  });

  test("Show all sessions clears a mode without sessions", async () => {
    await openRoute("/history", { sessions: [buildSession({ title: "Alone" })] });
    await pressRadio("Collective");
    await pressButton("Show all sessions");
    expect(getSessionTitles()).toEqual(["Alone"]);
  });

  test.each([
    ["titles", "SUN", "Sunday"],
    ["descriptions", "cafe", "Today"],
  ])("search looks in %s", async (_, query, expectedTitle) => {
    await openRoute("/history", { sessions: MIXED_SESSIONS });
    await typeText("Search your sessions", query);
    expect(getSessionTitles()).toEqual([expectedTitle]);
  });

  test("a search without a match says so and offers to clear it", async () => {
    await openRoute("/history", { sessions: MIXED_SESSIONS });
    await typeText("Search your sessions", "zzz");
    expect(getHeading("No sessions match")).toBeOnTheScreen();
    await pressButton("Clear search");
    expect(getSessionTitles()).toHaveLength(4);
  });

  test("while earlier sessions load, the latest ones show with an indicator", async () => {
    const services = createServices({ sessions: MIXED_SESSIONS });
    const releaseReads = services.storage.blockReads((key) => key.includes("2026-12-31"));
    await launchApp(services, { url: "/history" });
    expect(getAccessibleNames("progressbar")).toEqual(["Loading earlier sessions…"]);
    expect(getSessionTitles()).toHaveLength(3);
    releaseReads();
    await advanceTime();
    expect(getAccessibleNames("progressbar")).toEqual([]);
    expect(getSessionTitles()).toHaveLength(4);
  });
});

describe("Progress", () => {
  test("a draft alone leaves it empty", async () => {
    await openProgress({ draft: buildDraft("board") });
    expect(getHeading("No sessions yet.")).toBeOnTheScreen();
  });

  test("the chart's text equivalent has 12 weeks, empty ones included", async () => {
    await openProgress();
    expect(getWeekTotals()).toHaveLength(12);
    expect(getWeekTotals().slice(-3)).toEqual([
      "Week of 22 Feb: 0 sessions",
      "Week of 1 Mar: 1 session",
      "Week of 8 Mar: 2 sessions",
    ]);
  });

  test("weeks start on the device's first weekday", async () => {
    device.calendar.firstWeekday = 1;
    await openProgress();
    expect(getWeekTotals().at(-1)).toBe("Week of 7 Mar: 3 sessions");
  });

  test("the weeks are computed again on return to the foreground", async () => {
    await openProgress();
    jest.setSystemTime(new Date("2027-03-15T09:00"));
    await returnToForeground();
    expect(getWeekTotals().at(-1)).toBe("Week of 15 Mar: 0 sessions");
  });

  test("it shows totals per month across years", async () => {
    await openProgress();
    expect(getAccessibleNames("img", /20\d\d: /)).toEqual([
      "March 2027: 3 sessions",
      "December 2026: 1 session",
    ]);
  });

  describe("with 15 months", () => {
    const sessions = Array.from({ length: 15 }, (_, monthIndex) =>
      buildSession({ localDate: addDays(TODAY, -30 * monthIndex) }),
    );

    test("the latest twelve show first", async () => {
      await openProgress({ sessions });
      expect(getAccessibleNames("img", /20\d\d: /)).toHaveLength(12);
    });

    test("a year shows its own months", async () => {
      await openProgress({ sessions });
      await pressRadio("2027");
      expect(getAccessibleNames("img", /20\d\d: /)).toEqual([
        "March 2027: 1 session",
        "February 2027: 1 session",
        "January 2027: 1 session",
      ]);
    });
  });

  test("the mode filter applies to it", async () => {
    await openProgress();
    await pressRadio("Collective");
    expect(getAccessibleNames("img", /20\d\d: /)).toEqual(["March 2027: 1 session"]);
  });

  test("it ranks emotions and needs, without the skip card", async () => {
    const sessions = [
      buildSession({ selections: { 4: [["emotion-fear", "emotion-joy"]] } }),
      buildSession({ selections: { 4: [["emotion-joy"]], 5: [[getSkipCardId("need")]] } }),
    ];
    await openProgress({ sessions });
    expect(getAccessibleNames(/heading|img/, /^Most chosen|: (once|\d+ times)$/)).toEqual([
      "Most chosen emotions",
      "Joy: 2 times",
      "Fear: once",
      "Most chosen needs",
      "Rest: once",
    ]);
  });
});
