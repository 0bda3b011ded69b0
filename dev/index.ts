// Must be the first import, so that Fast Refresh works in the browser.
import "@expo/metro-runtime";

import { colors } from "@/design-system/tokens";
import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device/create-device-services";
import { Platform } from "react-native";

import { createBrowserServices } from "./stand-ins/create-browser-services";
import { installBrowserApis } from "./stand-ins/install-browser-apis";
import { installKeyboard } from "./stand-ins/install-keyboard";

if (Platform.OS === "web") {
  document.documentElement.style.backgroundColor = colors.background;
  document.documentElement.style.colorScheme = "dark";
  installBrowserApis();
  const query = new URLSearchParams(window.location.search);
  if (query.has("keyboardHeight")) installKeyboard(Number(query.get("keyboardHeight")));
  registerApp(createBrowserServices(query));
} else {
  registerApp(createDeviceServices());
}
