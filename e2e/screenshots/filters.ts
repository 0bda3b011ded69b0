import path from "node:path";

import { LANGUAGES } from "@/domain/language";

import { VIEWPORT_NAMES } from "../support/devices";

// Each variable is a regular expression: SIZES="320|390" LANGUAGES=it STATES="^board|deck" npm run screenshots
export const SELECTED_VIEWPORT_NAMES = VIEWPORT_NAMES.filter((name) => name.match(process.env.SIZES ?? ""));
export const SELECTED_LANGUAGES = LANGUAGES.filter((language) => language.match(process.env.LANGUAGES ?? ""));

export function getOutputPath(directoryName: string, fileName: string): string {
  return path.join(__dirname, "../../screenshots", directoryName, `${fileName}.png`);
}
