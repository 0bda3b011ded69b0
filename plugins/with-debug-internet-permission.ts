import path from "node:path";

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];
const INTERNET_PERMISSION = "android.permission.INTERNET";

/** Restores INTERNET, which the main manifest blocks, in the build types that load their bundle from Metro. */
const withDebugInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);

async function addInternetPermission(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest["uses-permission"] ?? []).filter(
    (permission) => permission.$["android:name"] !== INTERNET_PERMISSION,
  );
  // "replace" discards the main manifest's element together with its tools:node="remove" marker.
  const attributes = { "android:name": INTERNET_PERMISSION, "tools:node": "replace" };
  document.manifest["uses-permission"] = [...otherPermissions, { $: attributes }];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

export default withDebugInternetPermission;
