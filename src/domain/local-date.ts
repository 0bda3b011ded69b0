import moment from "moment";

export const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of `instant` in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(instant: Date): string {
  return moment(instant).format("YYYY-MM-DD");
}

/** Returns the number of days since 1970-01-01. A date-only string parses as UTC, so DST has no effect. */
export function getDayNumber(localDate: string): number {
  return Date.parse(localDate) / MILLISECONDS_PER_DAY;
}

export function addDays(localDate: string, dayCount: number): string {
  return moment.utc(localDate).add(dayCount, "days").format("YYYY-MM-DD");
}

/** `firstWeekday` is ISO (1 = Monday). */
export function getWeekStart(localDate: string, firstWeekday: number): string {
  return addDays(localDate, -((moment.utc(localDate).isoWeekday() - firstWeekday + 7) % 7));
}

/** Returns the month of `localDate`, as YYYY-MM. */
export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}
