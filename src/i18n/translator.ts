import { I18n } from "i18n-js";

import type { Language } from "@/domain/language";

import { en, type Strings } from "./en";
import { es } from "./es";
import { formatCount } from "./format";
import { it } from "./it";

type Message = string | { one: string; other: string };

type KeyPaths<Table> = {
  [Key in keyof Table & (string | number)]: Table[Key] extends Message
    ? `${Key}`
    : `${Key}.${KeyPaths<Table[Key]>}`;
}[keyof Table & (string | number)];

export type StringKey = KeyPaths<Strings>;

export interface Translator {
  language: Language;
  /** `values.count` selects the plural form. */
  t: (key: StringKey, values?: Record<string, string | number>) => string;
}

const i18n = new I18n({ en, es, it });

// The default substitutes one placeholder at a time, and so also inside a name typed as "%{count}".
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    name === "count" ? formatCount(Number(values.count), values.locale as Language) : String(values[name]),
  );

function createTranslator(language: Language): Translator {
  return { language, t: (key, values) => i18n.t(key, { ...values, locale: language }) };
}

const translators = { en: createTranslator("en"), es: createTranslator("es"), it: createTranslator("it") };

export function getTranslator(language: Language): Translator {
  return translators[language];
}
