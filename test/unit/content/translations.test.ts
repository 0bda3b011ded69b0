import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { en } from "@/i18n/en";
import { es } from "@/i18n/es";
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

/** A key is used if `sourceCode` has it as a literal, or matches it with a template such as t(`decks.${deck}`). */
function findUnusedKeys(keys: string[], sourceCode: string): string[] {
  const templatePatterns = [...sourceCode.matchAll(/\bt\(`([^`]+)`/g)].map(
    ([, template]) => new RegExp(`^${template!.replaceAll(".", "\\.").replace(/\$\{[^}]+\}/g, "\\w+")}$`),
  );
  return keys.filter(
    (key) => !sourceCode.includes(`"${key}"`) && !templatePatterns.some((pattern) => pattern.test(key)),
  );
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

describe("key usage", () => {
  const sourceCode = readSourceCode("app") + readSourceCode("src");

  test("every key is used", () => {
    const keys = listMessages(en).map(([key]) => key.replace(/\.(one|other)$/, ""));
    expect(findUnusedKeys(keys, sourceCode)).toEqual([]);
  });

  test("templates match only the tables that hold nothing but keys chosen at run time", () => {
    const runtimeTableNames = ["modes", "phases", "questions", "decks", "deckSearch"];
    const unusedKeys = Object.keys(en)
      .filter((tableName) => !runtimeTableNames.includes(tableName))
      .map((tableName) => `${tableName}.unusedKey`);
    expect(findUnusedKeys(unusedKeys, sourceCode)).toEqual(unusedKeys);
  });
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
