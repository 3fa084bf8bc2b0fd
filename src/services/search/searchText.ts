// Latin combining marks only: Devanagari and Bengali vowel signs distinguish names.
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼ′]/g;
const SEPARATORS = /[\s\-‐–]+/g;

/** Letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Removes differences of case, accents, apostrophes, hyphens and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .replace(SEPARATORS, ' ')
    .trim();
}

/**
 * Normalises `items` once, and returns a function that finds those containing every word of a
 * query, in their original order. An empty query matches all items.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getFields: (item: Item) => (string | null)[],
): (query: string) => Item[] {
  const itemTexts = items.map(item => normalizeSearchText(getFields(item).join(' ')));
  return query => {
    const words = normalizeSearchText(query).split(' ');
    return items.filter((_item, index) => words.every(word => itemTexts[index].includes(word)));
  };
}
