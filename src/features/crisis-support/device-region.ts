import { getCalendars, getLocales } from "expo-localization";
import { Platform } from "react-native";

import { findRegionCodeByTimeZone } from "@/content/support-lines";

/**
 * Android has no region setting: its `regionCode` is the country of the language, such as US for the
 * Spanish that many phones in Latin America use. There the time zone identifies the region.
 */
export function getDeviceRegionCode(): string | undefined {
  if (Platform.OS === "android") return findRegionCodeByTimeZone(getCalendars()[0].timeZone ?? "");
  return getLocales()[0].regionCode ?? undefined;
}
