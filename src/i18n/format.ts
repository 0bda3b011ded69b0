import moment from "moment";
import "moment/locale/es";
import "moment/locale/it";

import type { Language } from "@/domain/language";

// Importing a locale makes it the global default. Every call below sets its own.
moment.locale("en");

const DATE_FORMATS = {
  long: { en: "D MMMM YYYY", es: "D [de] MMMM [de] YYYY", it: "D MMMM YYYY" },
  dayMonth: { en: "D MMM", es: "D MMM", it: "D MMM" },
  dayMonthYear: { en: "D MMM YYYY", es: "D MMM YYYY", it: "D MMM YYYY" },
  monthYear: { en: "MMMM YYYY", es: "MMMM [de] YYYY", it: "MMMM YYYY" },
} as const;

const GROUP_SEPARATORS = { en: ",", es: "\u00A0", it: "." } as const;
/** Spanish writes four-digit numbers without a separator. */
const MIN_GROUPED_SPANISH_COUNT = 10_000;

/** `localDate` is YYYY-MM-DD or YYYY-MM. It is formatted in UTC, so no time zone can move it. */
export function formatLocalDate(
  localDate: string,
  style: keyof typeof DATE_FORMATS,
  language: Language,
): string {
  return moment.utc(localDate).locale(language).format(DATE_FORMATS[style][language]);
}

/** `weekday` is ISO (1 = Monday). */
export function formatWeekday(weekday: number, width: "long" | "short", language: Language): string {
  const format = width === "long" ? "dddd" : "ddd";
  return capitalizeFirstLetter(
    moment.utc(0).isoWeekday(weekday).locale(language).format(format).replace(".", ""),
  );
}

/** `time` is "HH:mm". */
export function formatTime(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : moment.utc(time, "HH:mm").format("h:mm A");
}

export function formatCount(count: number, language: Language): string {
  if (language === "es" && count < MIN_GROUPED_SPANISH_COUNT) return String(count);
  return String(count).replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATORS[language]);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
