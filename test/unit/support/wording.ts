import type { Language } from "@/domain/language";

const GENDER_MARKER_PATTERN = /\p{L}\/[aeo]s?\b|[@ə]/u;

/** Forms that give the user a gender, or that read differently across Spanish-speaking countries. */
const DISCOURAGED_WORDS: Record<Language, string[]> = {
  en: [],
  es: [
    "bienvenid[oa]s?",
    "(conmigo|contigo|mí|ti|yo|tú) mism[oa]",
    "(estoy|estás|siento|sientes) (sol[oa]|list[oa]|segur[oa]|cansad[oa]|ansios[oa]|perdid[oa]|tranquil[oa])",
    "vosotr[oa]s",
    "coger",
    "pena",
    "coraje",
    "excitad[oa]",
  ],
  it: [
    "benvenut[oaie]",
    "(me|te) stess[oa]",
    "da sol[oa]",
    "(sono|sei|sento|senti) (sola|pront[oa]|sicur[oa]|stanc[oa]|ansios[oa]|pers[oa]|stat[oa])",
  ],
};

export function findDiscouragedWording(texts: string[], language: Language): string[] {
  const wordPatterns = DISCOURAGED_WORDS[language].map(
    (word) => new RegExp(`(?<!\\p{L})${word}(?!\\p{L})`, "iu"),
  );
  return texts.filter((text) =>
    [GENDER_MARKER_PATTERN, ...wordPatterns].some((pattern) => pattern.test(text)),
  );
}
