const ARABIC_LETTER_PATTERN = /[\u0621-\u064A]/;

export const RIGHT_TO_LEFT_MARK = '\u200F';

export function hasArabicLetters(text: string): boolean {
  return ARABIC_LETTER_PATTERN.test(text);
}

/** Wraps `text` in Unicode isolates, so it keeps its own direction inside opposite-direction text. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
