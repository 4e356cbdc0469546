import { describe, expect, it } from 'vitest';

import { importFileSchema } from '../src/catalogue/import/importSchema.ts';
import brandsFile from './brands.json' with { type: 'json' };
import centresFile from './centres.json' with { type: 'json' };
import countriesFile from './countries.json' with { type: 'json' };
import taxFreeRulesFile from './tax-free-rules.json' with { type: 'json' };
import translationsFile from './translations.json' with { type: 'json' };

const { brands } = brandsFile;
const { centres } = centresFile;
const { countries } = countriesFile;
const { taxFreeRules } = taxFreeRulesFile;

describe.each([
  ['countries', countriesFile, 'code'],
  ['brands', brandsFile, 'id'],
  ['centres', centresFile, 'id'],
  ['taxFreeRules', taxFreeRulesFile, 'countryCode'],
  ['translations', translationsFile, 'en'],
])('the %s file', (collectionName, file, keyField) => {
  it('passes the import schema', () => {
    expect(importFileSchema.safeParse(file).error).toBeUndefined();
  });

  it('holds one collection', () => {
    expect(Object.keys(file)).toEqual([collectionName]);
  });

  it('has no duplicate key', () => {
    const keys = file[collectionName].map((record) => record[keyField]);

    expect(keys).toEqual([...new Set(keys)]);
  });
});

describe('reference records', () => {
  it.each([
    [28, 'countries', countries],
    [185, 'brands', brands],
    [159, 'centres', centres],
    [23, 'tax-free rules', taxFreeRules],
  ])('has %i %s', (expectedCount, _collectionName, records) => {
    expect(records).toHaveLength(expectedCount);
  });

  it('lists exactly the countries that have a centre', () => {
    const centreCountryCodes = new Set(centres.map((centre) => centre.countryCode));

    expect(new Set(countries.map((country) => country.code))).toEqual(centreCountryCodes);
  });

  it.each(taxFreeRules)('states the $countryCode rule in the currency of its country', (rule) => {
    const country = countries.find(({ code }) => code === rule.countryCode);

    expect(country?.currencyCode).toBe(rule.currency);
  });

  it('gives every brand a category', () => {
    expect(brands.filter((brand) => brand.categories.length === 0)).toEqual([]);
  });

  it('has no sample hours or stores', () => {
    expect(centres.filter((centre) => centre.hoursText || centre.brandIds.length > 0)).toEqual([]);
  });
});
