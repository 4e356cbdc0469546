import { describe, expect, it } from 'vitest';

import brandsFile from '../../data/brands.json' with { type: 'json' };
import centresFile from '../../data/centres.json' with { type: 'json' };
import { importFileSchema } from '../../src/catalogue/import/importSchema.ts';
import { COMMON_BRAND_IDS, REGIONAL_BRAND_COUNTRY_CODES } from './brandGroups.ts';
import { EMPTY_CENTRE_IDS, LARGE_CENTRE_IDS, LUXURY_CENTRE_IDS } from './centreGroups.ts';
import { generateSamples } from './generateSamples.ts';

const { brands } = brandsFile;
const options = {
  centres: centresFile.centres,
  brands,
  todayDate: '2027-01-08',
  offerCount: 5000,
  seed: 1,
};
const samples = generateSamples(options);
const { centres, offers } = samples;
const centresById = new Map(centres.map((centre) => [centre.id, centre]));
const brandsById = new Map(brands.map((brand) => [brand.id, brand]));

function getLuxuryShare(selectedCentres) {
  const brandIds = selectedCentres.flatMap((centre) => centre.brandIds);
  const luxuryBrandIds = brandIds.filter((id) => brandsById.get(id).categories.includes('luxury'));
  return luxuryBrandIds.length / brandIds.length;
}

describe('generateSamples', () => {
  it('returns a valid import file', () => {
    expect(importFileSchema.safeParse(samples).error).toBeUndefined();
  });

  it('returns the same samples for the same seed', () => {
    expect(generateSamples(options)).toEqual(samples);
  });

  it('returns other offers for another seed', () => {
    expect(generateSamples({ ...options, seed: 2 }).offers).not.toEqual(offers);
  });

  it.each([0, 1, 5000, 50_000])('returns exactly %i offers', (offerCount) => {
    expect(generateSamples({ ...options, offerCount }).offers).toHaveLength(offerCount);
  });

  it('reaches an offerCount above the number of distinct offers', () => {
    expect(
      generateSamples({ ...options, centres: options.centres.slice(0, 1) }).offers,
    ).toHaveLength(5000);
  });

  it('rejects a positive offerCount without brands', () => {
    expect(() => generateSamples({ ...options, brands: [] })).toThrow('offerCount is 5000');
  });

  it('translates every title, discount text and hours text', () => {
    const texts = new Set([
      ...offers.flatMap((offer) => [offer.title, offer.discountText]),
      ...centres.map((centre) => centre.hoursText).filter((text) => text !== ''),
    ]);
    const translatedTexts = new Set(samples.translations.map((record) => record.en));

    expect([...texts].filter((text) => !translatedTexts.has(text))).toEqual([]);
  });
});

describe('sample groups', () => {
  it('names only existing centres', () => {
    const centreIds = [...EMPTY_CENTRE_IDS, ...LARGE_CENTRE_IDS, ...LUXURY_CENTRE_IDS];

    expect(centreIds.filter((id) => !centresById.has(id))).toEqual([]);
  });

  it('names only existing brands', () => {
    const brandIds = [...COMMON_BRAND_IDS, ...Object.keys(REGIONAL_BRAND_COUNTRY_CODES)];

    expect(brandIds.filter((id) => !brandsById.has(id))).toEqual([]);
  });
});

describe('sample centres', () => {
  it('leaves three centres without hours or stores', () => {
    const emptyCentres = centres.filter(
      (centre) => centre.hoursText === '' && centre.brandIds.length === 0,
    );

    expect(emptyCentres.map((centre) => centre.id)).toEqual([
      'city-outlet-geislingen',
      'killarney-outlet-centre',
      'outlet-park-vilnius',
    ]);
  });

  it('gives every other centre 25 to 90 stores', () => {
    const storeCounts = centres
      .filter((centre) => !EMPTY_CENTRE_IDS.has(centre.id))
      .map((centre) => centre.brandIds.length);

    expect(storeCounts.filter((count) => count < 25 || count > 90)).toEqual([]);
  });

  it.each(['serravalle-designer-outlet', 'designer-outlet-roermond'])(
    'puts the common brands in %s',
    (centreId) => {
      expect(centresById.get(centreId).brandIds).toEqual(
        expect.arrayContaining(['furla', 'geox', 'nike', 'the-north-face']),
      );
    },
  );

  it.each([
    ['mavi', 'TR'],
    ['radley', 'GB'],
  ])('puts %s in %s centres only', (brandId, countryCode) => {
    const brandCentres = centres.filter((centre) => centre.brandIds.includes(brandId));

    expect(new Set(brandCentres.map((centre) => centre.countryCode))).toEqual(
      new Set([countryCode]),
    );
  });

  it('gives luxury brands over a quarter of the stores in luxury centres', () => {
    expect(getLuxuryShare(centres.filter(({ id }) => LUXURY_CENTRE_IDS.has(id)))).toBeGreaterThan(
      0.25,
    );
  });

  it('gives luxury brands under 5% of the stores in other centres', () => {
    expect(getLuxuryShare(centres.filter(({ id }) => !LUXURY_CENTRE_IDS.has(id)))).toBeLessThan(
      0.05,
    );
  });
});

describe('sample offers', () => {
  it('numbers the ids from sample-1', () => {
    const offerIds = generateSamples({ ...options, offerCount: 3 }).offers.map(({ id }) => id);

    expect(offerIds).toEqual(['sample-1', 'sample-2', 'sample-3']);
  });

  it('links to example.com only', () => {
    expect(new Set(offers.map((offer) => new URL(offer.sourceUrl).origin))).toEqual(
      new Set(['https://example.com']),
    );
  });

  it('uses only brands that have a store in the centre', () => {
    expect(
      offers.filter((offer) => !centresById.get(offer.centreId).brandIds.includes(offer.brandId)),
    ).toEqual([]);
  });

  it('repeats no title for a brand within a centre', () => {
    const keys = offers.map((offer) => `${offer.centreId}/${offer.brandId}/${offer.title}`);

    expect(new Set(keys).size).toBe(5000);
  });
});
