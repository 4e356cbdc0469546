import { describe, expect, it } from 'vitest';

import { buildCentre, buildOffer, buildTaxFreeRule } from '../../../test/factories.ts';
import { parseImportFile } from './parseImportFile.ts';

it.each([
  ['startDate', '2027-02-30', 'expected a calendar date'],
  ['startDate', '0027-01-10', 'expected 2000-01-01 or later'],
  ['endDate', '01/02/2027', 'expected a calendar date'],
  ['endDate', '2025-01-09', 'expected startDate 2025-01-10 or later'],
  ['publishedAt', '2027-01-09T08:00:00', 'expected an ISO 8601 instant'],
  ['sourceUrl', 'javascript:alert(1)', 'expected an http(s) URL'],
  ['sourceUrl', 'www.example.com', 'expected an http(s) URL'],
  ['sourceUrl', 'https:example.com', 'expected an http(s) URL'],
  ['imageUrl', 'file:///photo.jpg', 'expected an http(s) URL'],
  ['title', '  ', 'Too small'],
  ['title', 'a\0b', 'expected text without U+0000'],
  ['title', '\ud83d', 'expected text without U+0000 or unpaired surrogates'],
])('rejects an offer whose %s is %j', (field, value, message) => {
  const file = { offers: [buildOffer({ [field]: value })] };

  expect(() => parseImportFile(file)).toThrow(
    `offers[0].${field} (id "o_1") is ${JSON.stringify(value)}: ${message}`,
  );
});

it('names every invalid record', () => {
  const file = {
    centres: [buildCentre({ name: undefined })],
    offers: [buildOffer(), buildOffer({ id: 'o_2', title: undefined })],
  };

  expect(() => parseImportFile(file)).toThrow(
    'centres[0].name (id "c_1") is missing\noffers[1].title (id "o_2") is missing',
  );
});

it.each([
  [{ ofers: [] }, 'top level: Unrecognized key: "ofers"'],
  [
    { offers: [buildOffer({ imageURL: null })] },
    'offers[0] (id "o_1"): Unrecognized key: "imageURL"',
  ],
  [{ deletedIds: { offer: [] } }, 'deletedIds: Unrecognized key: "offer"'],
])('rejects misspelled key %#', (file, message) => {
  expect(() => parseImportFile(file)).toThrow(message);
});

it('rejects a bare list of records', () => {
  expect(() => parseImportFile([buildOffer()])).toThrow(/top level: .*expected object/);
});

it('accepts an offer that lasts one day', () => {
  const offer = buildOffer({ startDate: '2027-01-10', endDate: '2027-01-10' });

  expect(parseImportFile({ offers: [offer] }).offers).toEqual([offer]);
});

it.each([
  '2027-01-09T09:00:00+01:00',
  '2027-01-09T13:30:00+0530',
  '2027-01-09 03:00:00-05',
  '2027-01-09 08:00:00Z',
])('converts publishedAt %s to UTC', (publishedAt) => {
  const file = parseImportFile({ offers: [buildOffer({ publishedAt })] });

  expect(file.offers[0].publishedAt).toBe('2027-01-09T08:00:00.000Z');
});

describe('tax-free rules', () => {
  it.each([
    ['refundLowPct', { refundLowPct: 16, refundHighPct: 15 }],
    ['refundHighPct', { vatRate: 20, refundHighPct: 20.5 }],
    ['vatRate', { vatRate: 0 }],
    ['minSpend', { minSpend: -1 }],
    ['exportDays', { exportDays: 0 }],
    ['exportDays', { exportDays: 30, exportPeriod: { monthCount: 3, extendsToMonthEnd: true } }],
    [
      'clothingRule.refundHighPct',
      { clothingRule: { vatRate: 10, minSpend: 0, refundLowPct: 4, refundHighPct: 12 } },
    ],
  ])('names %s in the inconsistent rule %j', (field, overrides) => {
    const file = { taxFreeRules: [buildTaxFreeRule(overrides)] };

    expect(() => parseImportFile(file)).toThrow(`taxFreeRules[0].${field} (countryCode "IT")`);
  });

  it('accepts a refundHighPct between the VAT share of the price and vatRate', () => {
    const rule = buildTaxFreeRule({ vatRate: 20, refundHighPct: 20 });

    expect(parseImportFile({ taxFreeRules: [rule] }).taxFreeRules).toMatchObject([rule]);
  });
});
