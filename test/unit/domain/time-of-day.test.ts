import { addMinutes } from "@/domain/time-of-day";

test.each([
  ["09:00", 5, "09:05"],
  ["09:55", 5, "10:00"],
  ["23:30", 60, "00:30"],
  ["00:00", -5, "23:55"],
])("%s plus %d minutes is %s", (time, minuteCount, expectedTime) => {
  expect(addMinutes(time, minuteCount)).toBe(expectedTime);
});
