import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { version } from "../../package.json";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins", "src"];
const PREBUILD_TIMEOUT_MS = 180_000;

let projectRoot: string;

// `expo config --type introspect` skips the plugins that write files, so this generates real native projects.
beforeAll(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), "sentiero-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), path.join(projectRoot, "node_modules"));
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: projectRoot,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectRoot, { recursive: true }));

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectRoot, relativePath), "utf8");
}

function readManifest(sourceSet: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const manifestPath = path.join(projectRoot, "android/app/src", sourceSet, "AndroidManifest.xml");
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

/** Returns the names of the permissions in `sourceSet` whose `tools:node` attribute equals `mergeRule`. */
async function readPermissions(sourceSet: string, mergeRule: string | undefined): Promise<string[]> {
  const { manifest } = await readManifest(sourceSet);
  return (manifest["uses-permission"] ?? [])
    .filter((permission) => permission.$["tools:node"] === mergeRule)
    .map((permission) => permission.$["android:name"]);
}

/** Returns the XML of the value of `key` in Info.plist, without whitespace between tags. */
function readPlistValue(key: string): string | undefined {
  const plist = readProjectFile("ios/Sentiero/Info.plist").replace(/>\s+</g, "><");
  return plist.split(`<key>${key}</key>`)[1]?.split("<key>")[0];
}

describe("Android", () => {
  test("the main manifest adds only VIBRATE", async () => {
    expect(await readPermissions("main", undefined)).toEqual(["android.permission.VIBRATE"]);
  });

  test.each([
    "android.permission.INTERNET",
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "com.google.android.c2dm.permission.RECEIVE",
  ])("the main manifest blocks %s", async (permission) => {
    expect(await readPermissions("main", "remove")).toContain(permission);
  });

  test.each(["android.permission.POST_NOTIFICATIONS", "android.permission.RECEIVE_BOOT_COMPLETED"])(
    "the main manifest does not block %s, which reminders need",
    async (permission) => {
      expect(await readPermissions("main", "remove")).not.toContain(permission);
    },
  );

  test.each(["debug", "debugOptimized"])("the %s manifest restores INTERNET", async (sourceSet) => {
    expect(await readPermissions(sourceSet, "replace")).toEqual(["android.permission.INTERNET"]);
  });

  test("backup is disabled and the data extraction rules apply", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest("main"));

    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test.each(["cloud-backup", "device-transfer"])("the %s rules exclude the database", (section) => {
    const rules = readProjectFile("android/app/src/main/res/xml/data_extraction_rules.xml");

    expect(rules).toMatch(
      new RegExp(`<${section}>.*<exclude domain="database" path="\\." />.*</${section}>`, "s"),
    );
  });

  test("the database limit is 512 MB", () => {
    expect(readProjectFile("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  });

  test("the orientation is not locked, so that tablets rotate", async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest("main"));

    expect(activity.$["android:screenOrientation"]).toBeUndefined();
  });

  test("the three languages are declared", () => {
    const localeConfig = readProjectFile("android/app/src/main/res/xml/locales_config.xml");

    expect(localeConfig.match(/(?<=android:name=")\w+/g)).toEqual(["en", "es", "it"]);
  });

  test("the launcher icon has a monochrome layer", () => {
    const icon = readProjectFile("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml");

    expect(icon).toContain("<monochrome");
  });
});

describe("iOS", () => {
  test("there are no entitlements, so no push entitlement", () => {
    expect(readProjectFile("ios/Sentiero/Sentiero.entitlements")).not.toContain("<key>");
  });

  test("there are no background modes", () => {
    expect(readPlistValue("UIBackgroundModes")).toBeUndefined();
  });

  test("the app targets iPhone and iPad", () => {
    expect(readProjectFile("ios/Sentiero.xcodeproj/project.pbxproj")).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  test("iPhones use portrait only", () => {
    expect(readPlistValue("UISupportedInterfaceOrientations")).toBe(
      "<array><string>UIInterfaceOrientationPortrait</string></array>",
    );
  });

  test.each(["Portrait", "LandscapeLeft", "LandscapeRight"])("iPads support %s", (orientation) => {
    expect(readPlistValue("UISupportedInterfaceOrientations~ipad")).toContain(
      `<string>UIInterfaceOrientation${orientation}</string>`,
    );
  });

  test("the three languages are declared", () => {
    expect(readPlistValue("CFBundleLocalizations")).toBe(
      "<array><string>en</string><string>es</string><string>it</string></array>",
    );
  });

  test("the interface style is dark", () => {
    expect(readPlistValue("UIUserInterfaceStyle")).toBe("<string>Dark</string>");
  });

  test("the version is that of package.json", () => {
    expect(readPlistValue("CFBundleShortVersionString")).toBe(`<string>${version}</string>`);
  });
});
