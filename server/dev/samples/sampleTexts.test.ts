import { describe, expect, it } from 'vitest';

import { BRAND_CATEGORIES } from '../../src/catalogue/schemas.ts';
import {
  getBrandTitles,
  getHoursText,
  getTitleDiscounts,
  SAMPLE_TRANSLATIONS,
} from './sampleTexts.ts';

function listTitles(categories) {
  return getBrandTitles({ id: 'brand', name: 'Brand', categories }).map((title) => title.text.en);
}

function listDiscounts(requiredCategories) {
  return getTitleDiscounts({ requiredCategories }).map((discount) => discount.en);
}

describe('getBrandTitles', () => {
  it.each(BRAND_CATEGORIES)('has titles for a brand in the %s category', (category) => {
    expect(listTitles([category])).not.toEqual([]);
  });

  it('includes a title if the brand has all of its categories', () => {
    expect(listTitles(['sportswear', 'shoes'])).toContain('Running shoes clearance');
  });

  it('excludes a title if the brand lacks one of its categories', () => {
    expect(listTitles(['shoes'])).not.toContain('Running shoes clearance');
  });

  it('gives a luxury brand luxury titles only', () => {
    expect(listTitles(['luxury', 'shoes'])).toEqual([
      'Archive sale',
      'Signature pieces',
      'Past collections',
      'Designer shoes',
    ]);
  });

  it('has no titles for a brand without categories', () => {
    expect(listTitles(undefined)).toEqual([]);
  });
});

describe('getTitleDiscounts', () => {
  it.each([
    ['Second pair half price', ['shoes']],
    ['3 for 2', ['beauty', 'food', 'kids', 'lingerie']],
  ])('limits "%s" to %j', (discountText, expectedCategories) => {
    const categories = BRAND_CATEGORIES.filter((category) =>
      listDiscounts([category]).includes(discountText),
    );

    expect(categories).toEqual(expectedCategories);
  });

  it('gives luxury shoes no second-pair discount', () => {
    expect(listDiscounts(['luxury', 'shoes'])).not.toContain('Second pair half price');
  });
});

describe('getHoursText', () => {
  it.each([
    ['DE', 'Mon–Sat 10:00–20:00'],
    ['TR', 'Daily 10:00–22:00'],
    ['IT', 'Daily 10:00–20:00'],
  ])('opens %s centres %s', (countryCode, expectedText) => {
    expect(getHoursText(countryCode)).toBe(expectedText);
  });
});

describe('SAMPLE_TRANSLATIONS', () => {
  it('has one record per English text', () => {
    const texts = SAMPLE_TRANSLATIONS.map((record) => record.en);

    expect(texts).toEqual([...new Set(texts)]);
  });

  it.each(['tr', 'de', 'it', 'fr', 'es', 'ar'])('keeps every number in %s', (language) => {
    for (const record of SAMPLE_TRANSLATIONS) {
      expect(record[language].match(/\d+/g), record.en).toEqual(record.en.match(/\d+/g));
    }
  });

  it('writes no Arabic range with a dash, which right-to-left text would reverse', () => {
    expect(SAMPLE_TRANSLATIONS.filter((record) => /\d\s*[–-]\s*\d/.test(record.ar))).toEqual([]);
  });

  it('has the search term "ayakkabı" in every title about shoes', () => {
    const shoeRecords = SAMPLE_TRANSLATIONS.filter((record) => /shoes/i.test(record.en));

    expect(shoeRecords).not.toEqual([]);
    expect(shoeRecords.filter((record) => !/ayakkabı/i.test(record.tr))).toEqual([]);
  });
});
