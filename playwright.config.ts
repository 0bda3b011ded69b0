import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/find-chromium";

const PREVIEW_ADDRESS = `127.0.0.1:${process.env.PREVIEW_PORT ?? 5310}`;
/** The origin of a preview that is already served. If it is set, nothing is built. */
const externalPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  tsconfig: "e2e/tsconfig.json",
  fullyParallel: true,
  workers: 2,
  forbidOnly: process.env.CI !== undefined,
  reporter: process.env.CI === undefined ? "list" : "dot",
  // The timeouts only end a test that is stuck. They leave room for a machine under load.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: externalPreviewUrl ?? `http://${PREVIEW_ADDRESS}`,
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-US",
    timezoneId: "Europe/Madrid",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "e2e", testDir: "e2e/tests" },
    { name: "screenshots", testDir: "e2e/screenshots" },
  ],
  webServer:
    externalPreviewUrl === undefined
      ? {
          command: `npm run build:preview && serve dev/dist --single --no-clipboard --no-compression --no-request-logging --listen tcp://${PREVIEW_ADDRESS}`,
          url: `http://${PREVIEW_ADDRESS}`,
          env: { NO_UPDATE_CHECK: "1" },
          timeout: 600_000,
        }
      : undefined,
});
