import { screen } from "expo-router/testing-library";

import { addDays } from "@/domain/local-date";
import { getSkipCardId } from "@/domain/steps";

import { pressButton, pressDialogButton, pressRadio, returnToForeground, typeText } from "../support/actions";
import { device } from "../support/device";
import { advanceTime, launchApp, openRoute } from "../support/launch-app";
import {
  getAccessibleNames,
  getButton,
  getHeading,
  getSessionTitles,
  getTileLabels,
  queryButton,
} from "../support/queries";
import { buildDraft, buildSession, TODAY } from "../support/sessions";
import { createServices, getStoredValue } from "../support/stored-data";

const SESSIONS = [
  buildSession({ title: "Last year", localDate: "2026-12-31" }),
  buildSession({ title: "Today", localDate: "2027-03-10", description: "Café with Inés" }),
  buildSession({ title: "Sunday", localDate: "2027-03-07", names: ["Marta", "Luca"] }),
  buildSession({ title: "Yesterday", localDate: "2027-03-09" }),
];

/** Returns the chart's text equivalent, one entry per week. */
function getWeekTotals() {
  return getAccessibleNames("img", /^Week of/)[0]!.split(". ");
}

async function openProgress(data: Parameters<typeof openRoute>[1] = { sessions: SESSIONS }) {
  await openRoute("/history", data);
  await pressRadio("Progress");
}

describe("Home", () => {
  test("the completed count leaves out the draft", async () => {
    await openRoute("/", { sessions: SESSIONS, draft: buildDraft("board") });
    expect(screen.getByText("4")).toBeOnTheScreen();
  });

  test("it lists the last three sessions", async () => {
    await openRoute("/", { sessions: SESSIONS });
    expect(getSessionTitles()).toEqual(["Today", "Yesterday", "Sunday"]);
  });

  test("it shows the streak of consecutive days", async () => {
    await openRoute("/", { sessions: SESSIONS });
    expect(screen.getByText("2 days")).toBeOnTheScreen();
  });

  test("the streak is computed again on return to the foreground", async () => {
    await openRoute("/", { sessions: SESSIONS });
    jest.setSystemTime(new Date("2027-03-12T09:00"));
    await returnToForeground();
    expect(screen.getByText("0 days")).toBeOnTheScreen();
  });

  test("Discard asks first, then removes the draft", async () => {
    const services = await openRoute("/", { draft: buildDraft(3) });
    await pressButton("Discard");
    expect(getStoredValue(services, "draft")).toBeDefined();
    await pressDialogButton("Discard session");
    expect(getStoredValue(services, "draft")).toBeUndefined();
    expect(queryButton("Continue")).toBeNull();
  });

  test.each([
    ["Continue", "What’s happening?"],
    ["Discard and start new", "Who is this moment for?"],
  ])("with a draft, Start session asks first, and %s opens “%s”", async (answer, expectedHeading) => {
    await openRoute("/", { draft: buildDraft(1) });
    await pressButton("Start session");
    await pressDialogButton(answer);
    expect(getHeading(expectedHeading)).toBeOnTheScreen();
  });
});

describe("History", () => {
  test("sessions are newest first under their month, with date and mode", async () => {
    await openRoute("/history", { sessions: SESSIONS, draft: buildDraft("board") });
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
    await openRoute("/history", { sessions: SESSIONS });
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
    await openRoute("/history", { sessions: SESSIONS });
    await typeText("Search your sessions", query);
    expect(getSessionTitles()).toEqual([expectedTitle]);
  });

  test("a search without a match says so and offers to clear it", async () => {
    await openRoute("/history", { sessions: SESSIONS });
    await typeText("Search your sessions", "zzz");
    expect(getHeading("No sessions match")).toBeOnTheScreen();
    await pressButton("Clear search");
    expect(getSessionTitles()).toHaveLength(4);
  });

  test("while earlier sessions load, the latest ones show with an indicator", async () => {
    const services = createServices({ sessions: SESSIONS });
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

describe("Cards", () => {
  test("the filter offers the six decks and Pinned", async () => {
    await openRoute("/cards");
    const decks = ["Feelings", "Sensations", "Emotions", "Needs", "Resources", "Phrases"];
    expect(getAccessibleNames("radio")).toEqual([...decks, "Pinned"]);
  });

  test("choosing a deck shows its cards", async () => {
    await openRoute("/cards");
    await pressRadio("Needs");
    expect(getTileLabels("button")).toContain("To be heard");
    expect(getTileLabels("button")).not.toContain("Overwhelmed");
  });

  test("search covers every deck", async () => {
    await openRoute("/cards");
    await typeText("Search all cards", "burnout");
    expect(getTileLabels("button")).toEqual(expect.arrayContaining(["Drained", "Rest"]));
  });

  test("search names the deck of two cards with the same label", async () => {
    await openRoute("/cards");
    await typeText("Search all cards", "calm");
    expect(getAccessibleNames("button", /^Calm\. /)).toEqual([
      expect.stringMatching(/ Feelings\.$/),
      expect.stringMatching(/ Needs\.$/),
    ]);
  });

  test("a card opens its detail, with the description and a question", async () => {
    await openRoute("/cards");
    await pressButton("Drained");
    expect(getAccessibleNames("heading")).toEqual(["Drained", "Ask yourself"]);
    expect(screen.getByText("I have given all the energy I had.")).toBeOnTheScreen();
  });

  test("the detail's button pins and unpins the card", async () => {
    const services = await openRoute("/card/need-rest");
    await pressButton("Pin this card");
    expect(getStoredValue(services, "pins")).toMatchObject([{ cardId: "need-rest" }]);
    await pressButton("Unpin this card");
    expect(getStoredValue(services, "pins")).toEqual([]);
  });

  test("Pinned leaves out a card that the app no longer bundles", async () => {
    await openRoute("/cards", { pinnedCardIds: ["need-withdrawn", "need-rest"] });
    await pressRadio("Pinned");
    expect(getTileLabels("button")).toEqual(["Rest"]);
  });
});
