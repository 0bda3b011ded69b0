import { copyFile, mkdir } from "node:fs/promises";
import path from "node:path";

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

const RULES_SOURCE_PATH = path.join(__dirname, "data-extraction-rules.xml");
const RULES_RESOURCE_NAME = "data_extraction_rules";

/** Disables device-to-device transfer, which `allowBackup="false"` does not cover since Android 12. */
const withDataExtractionRules: ConfigPlugin = (config) => withRulesAttribute(withRulesResource(config));

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(outputDirectory, { recursive: true });
      await copyFile(RULES_SOURCE_PATH, path.join(outputDirectory, `${RULES_RESOURCE_NAME}.xml`));
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

export default withDataExtractionRules;
