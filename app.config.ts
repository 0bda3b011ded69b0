// Registers the TypeScript loader for the imports and plugins below.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";
import { BLOCKED_ANDROID_PERMISSIONS } from "./plugins/blocked-android-permissions";
import { colors } from "./src/design-system/tokens";
import { LANGUAGES } from "./src/domain/language";

const APPLICATION_ID = "app.sentiero.mobile";

const config: ExpoConfig = {
  name: "Sentiero",
  slug: "sentiero",
  scheme: "sentiero",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "dark",
  backgroundColor: colors.background,
  primaryColor: colors.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: "2",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Applies to iPhones; iPads get every orientation. The top-level `orientation` is unset because
    // Android has one value for all screen sizes, and "portrait" would also lock its tablets.
    infoPlist: { UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"] },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: colors.background,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: [...LANGUAGES] }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 200, backgroundColor: colors.background },
    ],
    // Must precede expo-notifications: entitlement mods run in reverse order of this list.
    "./plugins/with-push-entitlement-removed.ts",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: colors.primary }],
    ["./plugins/with-database-size.ts", { sizeInMegabytes: 512 }],
    "./plugins/with-data-extraction-rules.ts",
    "./plugins/with-debug-internet-permission.ts",
  ],
  experiments: { typedRoutes: true },
};

export default config;
