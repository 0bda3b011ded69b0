import { test as baseTest, expect } from "@playwright/test";

import { getDefaultLanguage } from "@/domain/language";

import { AppDriver } from "./app-driver";

interface Fixtures {
  /** Uses the string table of the `locale` option. */
  app: AppDriver;
  /** Fails the test on any console error, console warning, uncaught exception or request to another origin. */
  pageMonitor: void;
}

const EXPECTED_CONSOLE_PATTERNS = [
  // React logs the exception of the `launch-exception` fault when the error boundary catches it.
  /Injected fault/,
  // Paper's TextInput asks for the native animation driver, which exists on phones only.
  /^Animated: `useNativeDriver` is not supported/,
];

export const test = baseTest.extend<Fixtures>({
  app: async ({ page, locale }, provide) => {
    await provide(new AppDriver(page, getDefaultLanguage([locale?.slice(0, 2) ?? null])));
  },
  pageMonitor: [
    async ({ page, baseURL }, provide) => {
      const problems: string[] = [];
      page.on("pageerror", (error) =>
        problems.push(`uncaught exception at ${page.url()}: ${error.stack ?? error.message}`),
      );
      page.on("console", (message) => {
        const isProblem = message.type() === "error" || message.type() === "warning";
        if (isProblem && !EXPECTED_CONSOLE_PATTERNS.some((pattern) => pattern.test(message.text()))) {
          problems.push(`console ${message.type()} at ${page.url()}: ${message.text()}`);
        }
      });
      page.on("request", (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol !== "data:" && origin !== baseURL) problems.push(`request to ${origin}`);
      });
      await provide();
      expect(problems, "console output and external requests").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
