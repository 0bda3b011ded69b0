import type { Language } from "@/domain/language";

export const VIEWPORTS = {
  /** A proxy for large text, which a browser cannot emulate: the app lays out by `width / fontScale`. */
  "240x568": { width: 240, height: 568 },
  "320x568": { width: 320, height: 568 },
  "390x844": { width: 390, height: 844 },
  "820x1180": { width: 820, height: 1180 },
  /** The narrowest screen with a seven-column board. */
  "1024x768": { width: 1024, height: 768 },
  "1180x820": { width: 1180, height: 820 },
};

export type ViewportName = keyof typeof VIEWPORTS;

export const VIEWPORT_NAMES = Object.keys(VIEWPORTS) as ViewportName[];

/** The browser's locale also sets the region of the support lines, the clock format and the first weekday. */
export const LOCALES: Record<Language, string> = { en: "en-US", es: "es-ES", it: "it-IT" };
