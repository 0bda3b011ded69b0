// Registers the TypeScript loader for the import below.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import appConfig from "../app.config";

const { name, slug, scheme, version, userInterfaceStyle, backgroundColor, primaryColor } = appConfig;

/** The config of the dev server and the browser preview. Native projects are generated from the root config. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  backgroundColor,
  primaryColor,
  platforms: ["ios", "android", "web"],
  ios: { supportsTablet: true },
  web: { bundler: "metro", output: "single" },
  plugins: [["expo-router", { sitemap: false }]],
};

export default config;
