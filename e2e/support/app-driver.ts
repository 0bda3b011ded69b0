import { readFile } from "node:fs/promises";

import { expect, type Locator, type Page } from "@playwright/test";

import { DOUBLE_TAP_INTERVAL_MS } from "@/design-system/motion";
import type { Language } from "@/domain/language";
import { getTranslator, type StringKey, type Translator } from "@/i18n/translator";

import type { FaultName } from "../../dev/stand-ins/inject-fault";

type Role = Parameters<Page["getByRole"]>[0];
type Values = Parameters<Translator["t"]>[1];

const DOUBLE_TAP_MARGIN_MS = 20;
/** Longer than the delay between two board phases and than the delay before a heading takes the focus. */
const IDLE_INTERVAL_MS = 160;

export interface LaunchOptions {
  path?: string;
  /** A name from dev/samples. Without it the app stores in `localStorage`, which survives a reload. */
  sample?: string;
  fault?: FaultName;
  permission?: "denied";
  /** Simulates an on-screen keyboard of this height. */
  keyboardHeight?: number;
}

/** Operates the app by role and accessible name, with the names taken from the app's string tables. */
export class AppDriver {
  readonly t: Translator["t"];

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    this.t = getTranslator(language).t;
  }

  async launch({ path = "/", ...parameters }: LaunchOptions = {}): Promise<void> {
    const entries = Object.entries({ ...parameters, language: this.language });
    const query = new URLSearchParams(
      entries.filter(([, value]) => value !== undefined).map(([name, value]) => [name, String(value)]),
    );
    await this.page.goto(`${path}?${query}`);
    await expect(this.page.getByRole("button").first()).toBeVisible();
  }

  getControl(role: Role, key: StringKey, values?: Values): Locator {
    return this.page.getByRole(role, { name: this.t(key, values), exact: true });
  }

  getButton(key: StringKey, values?: Values): Locator {
    return this.getControl("button", key, values);
  }

  /** Returns the list row whose accessible name starts with `label` and continues with its details. */
  getRow(label: string): Locator {
    return this.page.getByRole("button", { name: new RegExp(`^${escapeRegExp(label)}([.,] |$)`) });
  }

  /** Returns the first displayed element that contains the message `key`. */
  getMessage(key: StringKey, values?: Values): Locator {
    return this.getText(this.t(key, values));
  }

  getText(text: string): Locator {
    // The navigator keeps inactive screens in the document.
    const isOnActiveScreen = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(isOnActiveScreen).first();
  }

  /** Returns the rendered card tiles. Only their accessible names have the form "label. description". */
  getCards(role: "button" | "checkbox" | "radio" = "checkbox"): Locator {
    return this.page.getByRole(role, { name: /\S\. \S/ });
  }

  async tapButton(key: StringKey, values?: Values): Promise<void> {
    await this.getButton(key, values).tap();
  }

  async tapDialogButton(key: StringKey): Promise<void> {
    await this.page
      .getByRole("dialog")
      .getByRole("button", { name: this.t(key), exact: true })
      .tap();
  }

  /** Taps a control of the session flow that is subject to its double-tap guard. */
  async tapFlowButton(target: StringKey | Locator): Promise<void> {
    const button = typeof target === "string" ? this.getButton(target) : target;
    await expect(button).toBeEnabled();
    await this.waitUntilIdle(DOUBLE_TAP_INTERVAL_MS + DOUBLE_TAP_MARGIN_MS);
    await button.tap();
    // The previous step stays in the document while it fades out.
    await this.waitUntilIdle();
  }

  async openTab(tab: "home" | "cards" | "history" | "settings"): Promise<void> {
    await this.getControl("tab", `tabs.${tab}`).tap();
  }

  async chooseMode(mode: "individual" | "collective"): Promise<void> {
    await this.tapFlowButton(this.getRow(this.t(`modes.${mode}`)));
  }

  async chooseRestoreFile(content: string | Buffer): Promise<void> {
    const chooserPromise = this.page.waitForEvent("filechooser");
    await this.getButton("restore.choose").or(this.getButton("restore.chooseAnother")).tap();
    const chooser = await chooserPromise;
    await chooser.setFiles({
      name: "export.json",
      mimeType: "application/json",
      buffer: Buffer.from(content),
    });
  }

  /** Taps `button` and returns the shared file, which the preview downloads. */
  async downloadFile(button: Locator): Promise<{ name: string; content: Buffer }> {
    const downloadPromise = this.page.waitForEvent("download", { timeout: 0 });
    await button.tap();
    const download = await downloadPromise;
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }

  /** Resolves once fonts and finite animations are done and the DOM has not changed for `intervalMs`. */
  async waitUntilIdle(intervalMs = IDLE_INTERVAL_MS): Promise<void> {
    await this.page.evaluate(async (idleIntervalMs) => {
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        // Unless motion is reduced, the orb changes its style on every frame.
        attributes: matchMedia("(prefers-reduced-motion: reduce)").matches,
        characterData: true,
      });
      while (hasChanged) {
        hasChanged = false;
        await document.fonts.ready;
        await new Promise((resolve) => setTimeout(resolve, idleIntervalMs));
        // Layout observers run once per frame, which under load can be later than the timeout.
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      }
      observer.disconnect();
      const animations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
      await Promise.allSettled(animations.map(({ finished }) => finished));
    }, intervalMs);
  }

  /** Scrolls every displayed scroll view to its end. */
  async scrollToEnd(): Promise<void> {
    // A virtualized list corrects its estimated height after the first scroll.
    for (let passIndex = 0; passIndex < 2; passIndex++) {
      await this.page.evaluate(() => {
        for (const element of document.querySelectorAll("div")) {
          if (getComputedStyle(element).overflowY === "auto") element.scrollTop = element.scrollHeight;
        }
      });
      await this.waitUntilIdle();
    }
  }
}

export function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
}
