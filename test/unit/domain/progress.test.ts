import { countSessionsByWeek, groupSessionsByMonth, rankCards } from "@/domain/progress";

import { buildSession } from "../../support/sessions";

const SUNDAY = "2027-01-10";

describe("the weekly totals", () => {
  function countWeeks(localDates: string[], firstWeekday = 1) {
    const sessions = localDates.map((localDate) => buildSession({ localDate }));
    return countSessionsByWeek(sessions, SUNDAY, firstWeekday);
  }

  test("cover 12 weeks, empty ones included", () => {
    const totals = countWeeks(["2027-01-10", "2027-01-04", "2027-01-03", "2026-10-19"]);
    expect(totals.map(({ sessionCount }) => sessionCount)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2]);
  });

  test("leave out a session before the first week", () => {
    expect(countWeeks(["2026-10-18"])).toEqual(countWeeks([]));
  });

  test("count a session dated tomorrow in the current week", () => {
    expect(countWeeks(["2027-01-11"]).at(-1)?.sessionCount).toBe(1);
  });

  test.each([
    [1, "2027-01-04"],
    [6, "2027-01-09"],
    [7, "2027-01-10"],
  ])("with firstWeekday %d end with the week of %s", (firstWeekday, expectedWeekStart) => {
    expect(countWeeks([], firstWeekday).at(-1)?.weekStart).toBe(expectedWeekStart);
  });
});

test("months are newest first and distinct across years", () => {
  const sessions = ["2026-01-05", "2027-01-08", "2026-12-31", "2027-01-01"].map((localDate) =>
    buildSession({ localDate }),
  );
  const totals = groupSessionsByMonth(sessions).map((group) => [group.month, group.sessions.length]);
  expect(totals).toEqual([
    ["2027-01", 2],
    ["2026-12", 1],
    ["2026-01", 1],
  ]);
});

describe("the ranking", () => {
  function rankNeeds(...cardIds: string[]) {
    const sessions = cardIds.map((cardId) => buildSession({ selections: { 5: [[cardId]] } }));
    return rankCards(sessions, 5).map(({ cardId, selectionCount }) => `${cardId}: ${selectionCount}`);
  }

  test("puts the most chosen card first", () => {
    expect(rankNeeds("a", "b", "b")).toEqual(["b: 2", "a: 1"]);
  });

  test("holds five cards, ties ordered by id", () => {
    expect(rankNeeds(..."fedcba")).toEqual(["a: 1", "b: 1", "c: 1", "d: 1", "e: 1"]);
  });

  test("leaves out the skip card", () => {
    expect(rankNeeds("need-cannot-say", "a")).toEqual(["a: 1"]);
  });

  test("counts only the given step", () => {
    expect(rankCards([buildSession()], 4)).toEqual([{ cardId: "emotion-fear", selectionCount: 1 }]);
  });
});
