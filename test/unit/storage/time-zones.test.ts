import { getLocalDate } from "@/domain/local-date";
import { countSessionsByWeek } from "@/domain/progress";
import { calculateStreak } from "@/domain/streak";
import { getCompletionFromKey, isSessionKey } from "@/storage/keys";

import { resetClock, setTime, setTimeZone } from "../support/clock";
import { completeAllScreens } from "../support/draft-actions";
import {
  exportText,
  launchStores,
  parseText,
  readFixture,
  restartStores,
  restoreText,
  saveNewSession,
  type TestStores,
} from "../support/stores";

afterEach(resetClock);

function getLocalDates({ history }: TestStores): string[] {
  return history.getState().sessionKeys.map((key) => getCompletionFromKey(key).completedLocalDate);
}

function getStreak(stores: TestStores): number {
  return calculateStreak(getLocalDates(stores), getLocalDate(new Date()));
}

describe.each([
  ["Europe/Madrid", 3, 28, 23],
  ["Europe/Madrid", 10, 31, 25],
  ["America/Santiago", 9, 5, 23],
])("the clock change of %s in month %d of 2027, on day %d", (timeZone, month, day, expectedHourCount) => {
  const getInstant = (dayOffset: number, hour: number) =>
    new Date(2027, month - 1, day + dayOffset, hour, 30).getTime();

  beforeEach(() => setTimeZone(timeZone));

  test("is in effect", () => {
    expect((getInstant(0, 12) - getInstant(-1, 12)) / 3_600_000).toBe(expectedHourCount);
  });

  test.each([0, 12, 23])("daily sessions at %d:30 add 1 a day to the streak", async (hour) => {
    const stores = await launchStores();
    const streaks: number[] = [];
    for (const dayOffset of [-2, -1, 0, 1, 2]) {
      setTime(getInstant(dayOffset, hour));
      await saveNewSession(stores);
      streaks.push(getStreak(stores));
    }
    expect(streaks).toEqual([1, 2, 3, 4, 5]);
  });
});

describe("in Madrid", () => {
  beforeEach(() => setTimeZone("Europe/Madrid"));

  test.each([
    ["2027-03-29", [2027, 2, 29], 1],
    ["2027-01-01", [2027, 0, 1], 5],
  ] as const)(
    "on %s at 00:30 the chart has 12 weeks and each session once",
    async (_, [year, monthIndex, day], lastWeekCount) => {
      const stores = await launchStores();
      for (let ageInDays = 89; ageInDays >= 0; ageInDays -= 1) {
        setTime(new Date(year, monthIndex, day - ageInDays, 0, 30).getTime());
        await saveNewSession(stores);
      }
      const totals = countSessionsByWeek(stores.history.getState().sessions, getLocalDate(new Date()), 1);
      expect(new Set(totals.map(({ weekStart }) => weekStart)).size).toBe(12);
      expect(totals.map(({ sessionCount }) => sessionCount)).toEqual([...Array(11).fill(7), lastWeekCount]);
    },
  );

  test("a session started at 23:50 and saved at 00:10 belongs to the new day", async () => {
    const stores = await launchStores();
    setTime("2027-01-08T23:50+01:00");
    stores.draft.start("individual");
    stores.draft.update(completeAllScreens);
    setTime("2027-01-09T00:10+01:00");
    await stores.draft.save();
    expect(getLocalDates(stores)).toEqual(["2027-01-09"]);
  });
});

describe("a session saved at 00:30 in Madrid, seen in Mexico City on the day before", () => {
  let stores: TestStores;

  beforeEach(async () => {
    setTimeZone("Europe/Madrid");
    setTime("2027-01-09T00:30+01:00");
    stores = await launchStores();
    await saveNewSession(stores);
    setTimeZone("America/Mexico_City");
    stores = await restartStores(stores);
  });

  test("keeps its date", () => {
    expect(getLocalDate(new Date())).toBe("2027-01-08");
    expect(getLocalDates(stores)).toEqual(["2027-01-09"]);
  });

  test("counts for the streak", () => {
    expect(getStreak(stores)).toBe(1);
  });

  test("keeps its date through export and restore", async () => {
    const targetStores = await launchStores();
    await restoreText(targetStores, await exportText(stores));
    expect(getLocalDates(targetStores)).toEqual(["2027-01-09"]);
  });
});

describe("a file without completedLocalDate", () => {
  const text = readFixture("export-two-sessions.json");

  test("takes the dates of the device's time zone", async () => {
    setTimeZone("Asia/Tokyo");
    const { sessions } = await parseText(text);
    expect(sessions.map(({ completedLocalDate }) => completedLocalDate)).toEqual([
      "2027-01-09",
      "2027-01-10",
    ]);
  });

  test("stores each session once if an interrupted restore is repeated in another time zone", async () => {
    setTimeZone("Asia/Tokyo");
    const stores = await launchStores();
    stores.services.storage.failWrites((key) => key.endsWith("0009"));
    await expect(restoreText(stores, text)).rejects.toThrow();
    stores.services.storage.clearFailures();
    setTimeZone("Europe/Madrid");
    await restoreText(stores, text);
    expect([...stores.services.storage.entries.keys()].filter(isSessionKey)).toHaveLength(2);
  });
});
