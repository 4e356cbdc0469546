import * as fc from 'fast-check';

import { getLocalization } from '@/i18n';
import { LANGUAGES } from '@/i18n/languages';

import { parseAmount } from './parseAmount';

it.each([
  ['120', 12_000],
  ['12,50', 1250],
  ['12.5', 1250],
  ['12,', 1200],
  [',5', 50],
  ['  120  ', 12_000],
  ['1.234,56', 123_456],
  ['1,234.56', 123_456],
  ['1 234,56', 123_456],
  ['1\u202F234,56', 123_456],
  ["1'234.50", 123_450],
  ['1’234.50', 123_450],
  ['1.234.567', 123_456_700],
  ['1,23,456.50', 12_345_650],
  ['€ 120', 12_000],
  ['120 EUR', 12_000],
  ['Fr. 320.–', 32_000],
  ['2 500 Kč', 250_000],
  ['١٢٫٥٠', 1250],
  ['١٬٢٣٤', 123_400],
  ['۱۲۰', 12_000],
  ['１２０', 12_000],
  ['100000000', 10_000_000_000],
])('reads "%s" as %i minor units', (text, amountMinor) => {
  expect(parseAmount(text, 'en')).toEqual({ amountMinor });
});

it.each([
  ['1,234', 'en'],
  ['1.234', 'de'],
  ['1.234', 'tr'],
  ['1 234', 'fr'],
])('reads "%s" as grouping in %s', (text, language) => {
  expect(parseAmount(text, language)).toEqual({ amountMinor: 123_400 });
});

it.each([
  ['1.234', 'en'],
  ['1,234', 'de'],
  ['1,234', 'fr'],
  ['1.234', 'fr'],
])('reports "%s" as ambiguous in %s', (text, language) => {
  expect(parseAmount(text, language)).toEqual({ error: 'ambiguous' });
});

it.each([
  ['0', 'notPositive'],
  ['0,00', 'notPositive'],
  ['-5', 'notPositive'],
  ['€ -5', 'notPositive'],
  ['1e3', 'notNumeric'],
  ['abc', 'notNumeric'],
  ['12k', 'notNumeric'],
  ['$120', 'notNumeric'],
  ['12 50', 'notNumeric'],
  ['1,2,3', 'notNumeric'],
  ['1,234,56', 'notNumeric'],
  ['12.3456', 'tooPrecise'],
  ['0,125', 'tooPrecise'],
  ['100000000.01', 'tooLarge'],
])('rejects "%s" as %s', (text, error) => {
  expect(parseAmount(text, 'en')).toEqual({ error });
});

it.each(LANGUAGES)('reads back any euro amount that it formats in %s', (language) => {
  const { formatMoney } = getLocalization(language);

  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e10 }), (amountMinor) => {
      expect(parseAmount(formatMoney(amountMinor, 'EUR'), language)).toEqual({ amountMinor });
    }),
    { seed: 20270108 },
  );
});
