import { getDayNumber } from "./local-date";

/** Counts the consecutive days with a session up to `today` or the day before. */
export function calculateStreak(completedLocalDates: string[], today: string): number {
  const dayNumbers = new Set(completedLocalDates.map(getDayNumber));
  const todayNumber = getDayNumber(today);
  const lastDayNumber = dayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1;
  let dayCount = 0;
  while (dayNumbers.has(lastDayNumber - dayCount)) dayCount += 1;
  // After travelling west, a saved session can be dated tomorrow.
  return dayNumbers.has(todayNumber + 1) ? dayCount + 1 : dayCount;
}
