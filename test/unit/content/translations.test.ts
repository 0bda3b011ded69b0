import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { en } from "@/i18n/en";
import { es } from "@/i18n/es";
import { formatCount, formatLocalDate, formatTime, formatWeekday } from "@/i18n/format";
import { it as italian } from "@/i18n/it";
import { getTranslator } from "@/i18n/translator";

import { findDiscouragedWording } from "../support/wording";

const REPOSITORY_ROOT = path.resolve(__dirname, "../../..");

/** Returns each message with its dotted key. */
function listMessages(table: object, keyPrefix = ""): [key: string, message: string][] {
  return Object.entries(table).flatMap(([name, value]) =>
    typeof value === "string" ? [[keyPrefix + name, value]] : listMessages(value, `${keyPrefix}${name}.`),
  );
}

function getPlaceholdersByKey(table: object) {
  return Object.fromEntries(
    listMessages(table).map(([key, message]) => [key, message.match(/%\{\w+\}/g)?.sort()]),
  );
}

function readSourceCode(directory: string): string {
  const directoryPath = path.join(REPOSITORY_ROOT, directory);
  return readdirSync(directoryPath, { recursive: true, encoding: "utf8" })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directoryPath, fileName), "utf8"))
    .join("\n");
}

describe.each([
  ["es", es, ["Sentiero", "Individual"]],
  ["it", italian, ["Sentiero", "Home"]],
] as const)("the %s strings", (language, table, sharedWords) => {
  test("have the placeholders of the English ones", () => {
    expect(getPlaceholdersByKey(table)).toStrictEqual(getPlaceholdersByKey(en));
  });

  test("leave nothing in English", () => {
    const englishMessages = new Map(listMessages(en));
    const equalMessages = listMessages(table).filter(
      ([key, message]) => message === englishMessages.get(key),
    );
    const words = equalMessages.flatMap(
      ([, message]) => message.replace(/%\{\w+\}/g, "").match(/\p{L}+/gu) ?? [],
    );
    expect(new Set(words)).toEqual(new Set(sharedWords));
  });

  test("have no gendered or regional forms", () => {
    const messages = listMessages(table).map(([, message]) => message);
    expect(findDiscouragedWording(messages, language)).toEqual([]);
  });
});

test("every key is used, literally or through a template such as t(`decks.${deck}`)", () => {
  const sourceCode = readSourceCode("app") + readSourceCode("src");
  const templatePatterns = [...sourceCode.matchAll(/\bt\(`([^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template!.replaceAll(".", "\\.").replace(/\$\{[^}]+\}/g, "\\w+")}$`),
  );
  const keys = listMessages(en).map(([key]) => key.replace(/\.(one|other)$/, ""));
  const isUsed = (key: string) =>
    sourceCode.includes(`"${key}"`) || templatePatterns.some((pattern) => pattern.test(key));
  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test.each(["%{count}", "%{number}", "{{total}}", "$& $1", "<b>"])("the name %s stays as typed", (name) => {
  expect(getTranslator("en").t("participants.moved", { name, number: 2, total: 3 })).toBe(
    `${name} is now 2 of 3`,
  );
});

test.each([
  ["en", 0, "0 sessions"],
  ["es", 1, "1 sesión"],
  ["it", 3650, "3.650 sessioni"],
] as const)("in %s a count of %d reads %s", (language, count, expectedText) => {
  expect(getTranslator(language).t("common.sessionCount", { count })).toBe(expectedText);
});

test.each([
  ["en", "DELETE"],
  ["es", "BORRAR"],
  ["it", "ELIMINA"],
] as const)("in %s the confirmation word is %s", (language, expectedWord) => {
  expect(getTranslator(language).t("deleteAll.word")).toBe(expectedWord);
});

test.each([
  ["1 January 2027", formatLocalDate("2027-01-01", "long", "en")],
  ["enero de 2027", formatLocalDate("2027-01", "monthYear", "es")],
  ["Lunedì", formatWeekday(1, "long", "it")],
  ["Dom", formatWeekday(7, "short", "es")],
  ["12:05 AM", formatTime("00:05", false)],
  ["1,234,567", formatCount(1234567, "en")],
])("formatting gives %s", (expectedText, text) => {
  expect(text).toBe(expectedText);
});
