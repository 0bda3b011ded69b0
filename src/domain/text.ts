/** A flag, or one code point with its combining marks, skin tones, tags and zero-width-joined successors. */
const FIRST_GRAPHEME_PATTERN =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

export function isBlank(text: string | undefined): boolean {
  return text === undefined || text.trim() === "";
}

/** Hermes has no `Intl.Segmenter`, so a pattern finds the first grapheme. */
export function getInitial(name: string): string {
  return FIRST_GRAPHEME_PATTERN.exec(name.trim())?.[0].toUpperCase() ?? "";
}

/** Removes case, accents and surrounding spaces, and maps typographic apostrophes to ASCII. */
export function normalizeForSearch(text: string): string {
  return text.trim().toLowerCase().normalize("NFD").replace(/\p{M}/gu, "").replace(/[‘’]/g, "'");
}

/** Returns the items whose search text, already normalized, contains every word of `query`. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getSearchText: (item: Item) => string,
): Item[] {
  if (isBlank(query)) return items;
  const words = normalizeForSearch(query).split(/\s+/);
  return items.filter((item) => {
    const searchText = getSearchText(item);
    return words.every((word) => searchText.includes(word));
  });
}
