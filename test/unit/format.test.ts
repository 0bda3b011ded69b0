import { formatCount, formatLocalDate, formatTime, formatWeekday } from "@/i18n/format";

test.each([
  ["2027-01-01", "long", "en", "1 January 2027"],
  ["2027-01", "monthYear", "es", "enero de 2027"],
] as const)("the date %s in style %s and language %s is %s", (localDate, style, language, expectedText) => {
  expect(formatLocalDate(localDate, style, language)).toBe(expectedText);
});

test.each([
  [1, "long", "it", "Lunedì"],
  [7, "short", "es", "Dom"],
] as const)("weekday %d in width %s and language %s is %s", (weekday, width, language, expectedText) => {
  expect(formatWeekday(weekday, width, language)).toBe(expectedText);
});

test("00:05 on a 12-hour clock is 12:05 AM", () => {
  expect(formatTime("00:05", false)).toBe("12:05 AM");
});

test.each([
  [1_234_567, "en", "1,234,567"],
  [1000, "it", "1.000"],
  [1000, "es", "1000"],
  [9999, "es", "9999"],
  [10_000, "es", "10\u00A0000"],
] as const)("the count %d in language %s is %s", (count, language, expectedText) => {
  expect(formatCount(count, language)).toBe(expectedText);
});
