import { LANGUAGE_DETAILS, type Language } from '@/i18n/languages';

export const MAX_AMOUNT = 100_000_000;

export type AmountError = 'notNumeric' | 'notPositive' | 'tooLarge' | 'ambiguous' | 'tooPrecise';

type ParsedAmount = { amountMinor: number } | { error: AmountError };

const CURRENCY_NAME =
  '(?:[€₺]|euros?|eur|chf|czk|dkk|huf|nok|pln|ron|sek|try|tl|fr\\.?|kr\\.?|kč|ft|zł|lei)';
const CURRENCY_AFFIX_PATTERN = new RegExp(`^${CURRENCY_NAME} ?| ?${CURRENCY_NAME}$`, 'gi');
const DIRECTION_MARK_PATTERN = /[\u061C\u200E\u200F\u2066-\u2069]/g;
// Price tags write a whole amount as "120,-".
const ZERO_FRACTION_DASH_PATTERN = /[.,][-–—]$/;

const SINGLE_SEPARATOR_BEFORE_THREE_DIGITS_PATTERN = /^[1-9]\d*([.,])\d{3}$/;
// Groups of three digits, or of two in the Indian style, with one separator throughout.
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([., '٬])(?:\d{2,3}\1)*\d{3})$/;
const DECIMAL_PATTERN = /^(.*)([.,٫])(\d*)$/;

function normalizeAmountText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(DIRECTION_MARK_PATTERN, '')
      // The Arabic-Indic and Persian digit blocks each start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/،/g, ',')
      .replace(/’/g, "'")
      .replace(/\s+/g, ' ')
      .trim()
      .replace(CURRENCY_AFFIX_PATTERN, '')
      .replace(ZERO_FRACTION_DASH_PATTERN, '')
  );
}

function toParsedAmount(integerPart: string, fractionPart: string): ParsedAmount {
  if (fractionPart.length > 2) return { error: 'tooPrecise' };

  const amountMinor = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
  if (amountMinor === 0) return { error: 'notPositive' };
  return amountMinor > MAX_AMOUNT * 100 ? { error: 'tooLarge' } : { amountMinor };
}

/** Accepts either decimal separator, because the keypad follows the phone's region. */
export function parseAmount(text: string, language: Language): ParsedAmount {
  const amountText = normalizeAmountText(text);
  if (!/\d/.test(amountText)) return { error: 'notNumeric' };
  if (/^[-−–]/.test(amountText)) return { error: 'notPositive' };

  const soleSeparator = SINGLE_SEPARATOR_BEFORE_THREE_DIGITS_PATTERN.exec(amountText)?.[1];
  if (soleSeparator) {
    const isGrouping = soleSeparator === LANGUAGE_DETAILS[language].groupSeparator;
    return isGrouping ? toParsedAmount(amountText, '') : { error: 'ambiguous' };
  }
  if (INTEGER_PATTERN.test(amountText)) return toParsedAmount(amountText, '');

  const [, integerPart = '', separator, fractionPart = ''] = DECIMAL_PATTERN.exec(amountText) ?? [];
  if (!separator || integerPart.includes(separator) || !INTEGER_PATTERN.test(integerPart)) {
    return { error: 'notNumeric' };
  }
  return toParsedAmount(integerPart, fractionPart);
}
