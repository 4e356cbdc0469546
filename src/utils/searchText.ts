// NFD leaves these letters unchanged. The Arabic ones are spelling variants of the same letter.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ة: 'ه',
  ى: 'ي',
  '&': ' and ',
};
const REPLACED_LETTER_PATTERN = /[ıłøđßæœةى&]/g;
// Latin and Arabic diacritics, the Arabic elongation mark, apostrophes and full stops.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036F\u064B-\u065F\u0640'’‘`´.]/g;
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{N}]+/u;

// A shorter query word must start a word. A longer one also matches inside "Laufschuhe".
const MIN_INFIX_LENGTH = 4;

function toNormalizedWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .split(WORD_SEPARATOR_PATTERN)
    .filter(Boolean);
}

/** Returns the normalized words of `texts`, each preceded by a space, so keys can be concatenated. */
export function createSearchKey(texts: string[]): string {
  const text = texts.join(' ');
  // People also type "gstar" for "G-Star" and "Muenchen" for "München".
  const alternativeSpelling = text.replace(/-/g, '').replace(/[äöü]/gi, '$&e');
  const spellings = alternativeSpelling === text ? text : `${text} ${alternativeSpelling}`;
  const words = new Set(toNormalizedWords(spellings));
  return ` ${[...words].join(' ')}`;
}

/** Returns the substrings that a matching search key must contain. */
export function toSearchTerms(query: string): string[] {
  return toNormalizedWords(query).map((word) =>
    word.length < MIN_INFIX_LENGTH ? ` ${word}` : word,
  );
}

export function containsTerms(searchKey: string, terms: string[]): boolean {
  return terms.every((term) => searchKey.includes(term));
}
