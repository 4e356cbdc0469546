import { getReferenceRule } from '@test/referenceFeed';

import { getExportDeadline } from './getExportDeadline';

it.each([
  ['IT', '2027-01-08', '2027-04-30'],
  ['IT', '2027-11-30', '2028-02-29'],
  ['CH', '2027-01-08', '2027-04-08'],
  ['NO', '2027-01-08', '2027-02-08'],
  ['NO', '2027-01-31', '2027-02-28'],
  ['ES', '2027-01-08', '2027-04-08'],
])('lets goods bought in %s on %s leave until %s', (countryCode, purchaseDate, expectedDate) => {
  expect(getExportDeadline(purchaseDate, getReferenceRule(countryCode))).toBe(expectedDate);
});

it('uses exportDays if the rule has no exportPeriod', () => {
  expect(getExportDeadline('2027-03-01', { exportDays: 30 })).toBe('2027-03-31');
});
