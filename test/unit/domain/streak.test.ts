import { calculateStreak } from "@/domain/streak";

const SUNDAY = "2027-01-10";

describe("the streak on 2027-01-10", () => {
  test.each([
    ["is 0 without sessions", [], 0],
    ["counts consecutive days up to today", ["2027-01-10", "2027-01-09", "2027-01-08"], 3],
    ["counts consecutive days up to yesterday", ["2027-01-09", "2027-01-08"], 2],
    ["is 0 after a whole day without a session", ["2027-01-08", "2027-01-07"], 0],
    ["stops at a gap", ["2027-01-10", "2027-01-08"], 1],
    ["counts a day with two sessions once", ["2027-01-10", "2027-01-10"], 1],
    ["counts a session dated tomorrow", ["2027-01-11", "2027-01-10"], 2],
    ["ignores a session dated after tomorrow", ["2027-01-12", "2027-01-10"], 1],
  ])("%s", (_, localDates, expectedStreak) => {
    expect(calculateStreak(localDates, SUNDAY)).toBe(expectedStreak);
  });
});
