import { Platform } from "react-native";

import { getDeviceRegionCode } from "@/features/crisis-support/device-region";

import { device } from "../support/device";

test("the region comes from the region setting on iOS and from the time zone on Android", () => {
  device.locales = [{ languageCode: "en", regionCode: "ES" }];
  device.calendar.timeZone = "America/Mexico_City";

  expect(getDeviceRegionCode()).toBe(Platform.OS === "ios" ? "ES" : "MX");
});
