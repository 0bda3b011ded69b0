import { createContext, use } from "react";

import type { Language } from "@/domain/language";

import { getTranslator, type Translator } from "./translator";

export const LanguageContext = createContext<Language>("en");

export function useTranslator(): Translator {
  return getTranslator(use(LanguageContext));
}
