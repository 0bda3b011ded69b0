import { Linking, Platform } from "react-native";

import { createDeviceLinkOpener } from "@/services/device/device-link-opener";

const linkOpener = createDeviceLinkOpener();

beforeEach(() => jest.clearAllMocks());

test("dial opens a tel: URL without spaces", async () => {
  await linkOpener.dial("02 2327 2327");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:0223272327");
});

test("dial rejects if no app handles the URL", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("Unable to open URL."));

  await expect(linkOpener.dial("112")).rejects.toThrow("Unable to open URL.");
});

if (Platform.OS === "ios") {
  test("dial rejects a number with an asterisk", async () => {
    await expect(linkOpener.dial("*4141")).rejects.toThrow("*4141");
  });
} else {
  test("dial keeps an asterisk", async () => {
    await linkOpener.dial("*4141");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:*4141");
  });
}

test("openAppSettings opens the app's system settings", async () => {
  await linkOpener.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
