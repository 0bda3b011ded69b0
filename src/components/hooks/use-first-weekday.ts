import { useCalendars } from "expo-localization";

const ISO_MONDAY = 1;
const ISO_SUNDAY = 7;

/** Returns the device's first day of the week as an ISO weekday. expo-localization counts from 1 = Sunday. */
export function useFirstWeekday(): number {
  const [{ firstWeekday }] = useCalendars();
  if (firstWeekday === null) return ISO_MONDAY;
  return firstWeekday === 1 ? ISO_SUNDAY : firstWeekday - 1;
}
