import { getLocalization } from '.';

it.each([
  ['en', '15 March 2027'],
  ['de', '15. März 2027'],
  ['tr', '15 Mart 2027'],
  ['ar', '15 مارس 2027'],
])('formats a Gregorian date in %s', (language, expectedText) => {
  expect(getLocalization(language).formatDate('2027-03-15', 'longYear')).toBe(expectedText);
});

it.each([
  ['en', '€1,234.50'],
  ['de', '1.234,50\u00A0€'],
  ['fr', '1\u202F234,50\u00A0€'],
])('formats money in %s', (language, expectedText) => {
  expect(getLocalization(language).formatMoney(123_450, 'EUR')).toBe(expectedText);
});

it('formats a distance with the decimal separator of the language', () => {
  expect(getLocalization('de').formatOneDecimal(85)).toBe('85,0');
});

it.each([
  ['en', 'CHF', 'CHF'],
  ['tr', 'TRY', '₺'],
  ['ar', 'EUR', '€'],
])('finds the symbol in %s for %s', (language, currency, expectedSymbol) => {
  expect(getLocalization(language).getCurrencySymbol(currency)).toBe(expectedSymbol);
});

it.each([
  [0, 'zero'],
  [1, 'one'],
  [2, 'two'],
  [3, 'few'],
  [11, 'many'],
  [100, 'other'],
])('selects the Arabic plural form of %i', (count, expectedForm) => {
  const { exactUsedKey } = getLocalization('ar').t('offers.count', { count, returnDetails: true });

  expect(exactUsedKey).toBe(`offers.count_${expectedForm}`);
});

it('isolates a Latin name inside an Arabic text', () => {
  expect(getLocalization('ar').t('trips.notificationTitle', { centre: '212 Outlet' })).toContain(
    '\u2068212 Outlet\u2069',
  );
});
