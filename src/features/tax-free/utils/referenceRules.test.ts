import { getReferenceRule, referenceFeed } from '@test/referenceFeed';

import { estimateRefund } from './estimateRefund';

// Country, amount, VAT included, low refund and high refund, in minor units.
const AT_MINIMUM = [
  ['AT', 7501, 1250, 810, 1125],
  ['BE', 12501, 2170, 1313, 1938],
  ['BG', 15339, 2557, 1381, 2071],
  ['CH', 30000, 2248, 1140, 1800],
  ['CZ', 200001, 34711, 22000, 30000],
  ['DE', 5001, 798, 305, 725],
  ['DK', 30001, 6000, 3450, 5250],
  ['ES', 1, 0, 0, 0],
  ['FI', 4000, 813, 400, 640],
  ['FR', 10001, 1667, 1050, 1200],
  ['GR', 5000, 968, 400, 745],
  ['HR', 10001, 2000, 1100, 1700],
  ['HU', 6400100, 1360651, 864014, 1216019],
  ['IE', 7501, 1403, 825, 1200],
  ['IT', 7001, 1262, 770, 1085],
  ['LT', 4000, 694, 380, 560],
  ['NL', 5000, 868, 400, 750],
  ['NO', 31500, 6300, 3780, 5985],
  ['PL', 20000, 3740, 2000, 3300],
  ['PT', 6150, 1150, 615, 923],
  ['RO', 92500, 16054, 9250, 12950],
  ['SE', 20000, 4000, 2000, 3800],
  ['TR', 120001, 20000, 10800, 15000],
];

const AT_TYPICAL_AMOUNT = [
  ['AT', 48000, 8000, 5184, 7200],
  ['BE', 48000, 8331, 5040, 7440],
  ['BG', 48000, 8000, 4320, 6480],
  ['CH', 80000, 5994, 3040, 4800],
  ['CZ', 1200000, 208264, 132000, 180000],
  ['DE', 48000, 7664, 2928, 6960],
  ['DK', 350000, 70000, 40250, 61250],
  ['ES', 48000, 8331, 4800, 7536],
  ['FI', 48000, 9753, 4800, 7680],
  ['FR', 48000, 8000, 5040, 5760],
  ['GR', 48000, 9290, 3840, 7152],
  ['HR', 48000, 9600, 5280, 8160],
  ['HU', 18000000, 3826772, 2430000, 3420000],
  ['IE', 48000, 8976, 5280, 7680],
  ['IT', 48000, 8656, 5280, 7440],
  ['LT', 48000, 8331, 4560, 6720],
  ['NL', 48000, 8331, 3840, 7200],
  ['NO', 500000, 100000, 60000, 95000],
  ['PL', 200000, 37398, 20000, 33000],
  ['PT', 48000, 8976, 4800, 7200],
  ['RO', 240000, 41653, 24000, 33600],
  ['SE', 500000, 100000, 50000, 95000],
  ['TR', 2000000, 333333, 180000, 250000],
];

it('covers every country that has a rule', () => {
  expect(AT_MINIMUM.map(([countryCode]) => countryCode)).toEqual(
    referenceFeed.taxFreeRules.map((rule) => rule.countryCode),
  );
});

it.each([...AT_MINIMUM, ...AT_TYPICAL_AMOUNT])(
  'estimates the refund in %s for %i minor units',
  (countryCode, amountMinor, vatMinor, lowMinor, highMinor) => {
    expect(estimateRefund([amountMinor], getReferenceRule(countryCode))).toEqual({
      isEligible: true,
      shortfallMinor: 0,
      vatMinor,
      lowMinor,
      highMinor,
    });
  },
);

it.each(AT_MINIMUM)(
  'refunds nothing in %s one cent below %i minor units',
  (countryCode, minimumMinor) => {
    expect(estimateRefund([minimumMinor - 1], getReferenceRule(countryCode))).toMatchObject({
      isEligible: false,
      shortfallMinor: 1,
      highMinor: 0,
    });
  },
);
