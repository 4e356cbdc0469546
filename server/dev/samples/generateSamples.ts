import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { Brand, Offer, Translation } from '../../src/catalogue/schemas.ts';
import { EMPTY_CENTRE_IDS } from './centreGroups.ts';
import { generateOfferDates } from './generateOfferDates.ts';
import { pickItem, shuffleItems } from './random.ts';
import {
  getBrandTitles,
  getHoursText,
  getTitleDiscounts,
  SAMPLE_TRANSLATIONS,
  type SampleTitle,
} from './sampleTexts.ts';
import { selectBrandIds } from './selectBrandIds.ts';
import type { CentreInput } from './types.ts';

export const SAMPLE_OFFER_ID_PREFIX = 'sample-';

export interface SampleOptions {
  centres: CentreInput[];
  brands: Brand[];
  /** The calendar date (YYYY-MM-DD) to which the offer dates are relative. */
  todayDate: string;
  offerCount: number;
  seed: number;
}

export interface Samples {
  centres: CentreInput[];
  offers: Offer[];
  translations: Translation[];
}

interface OfferCandidate {
  centreId: string;
  brandId: string;
  title: SampleTitle;
}

/** Generates hours, store lists and offers in the import shape. Equal options give equal output. */
export function generateSamples({
  centres,
  brands,
  todayDate,
  offerCount,
  seed,
}: SampleOptions): Samples {
  const random = mersenne(seed);
  const sampleCentres = centres.map((centre) => generateCentre(random, centre, brands));
  const candidates = selectCandidates(random, listCandidates(sampleCentres, brands), offerCount);

  const offers = candidates.map(({ centreId, brandId, title }, index): Offer => ({
    id: `${SAMPLE_OFFER_ID_PREFIX}${index + 1}`,
    centreId,
    brandId,
    title: title.text.en,
    discountText: pickItem(random, getTitleDiscounts(title)).en,
    imageUrl: null,
    sourceUrl: `https://example.com/offers/${index + 1}`,
    ...generateOfferDates(random, todayDate),
  }));

  return { centres: sampleCentres, offers, translations: SAMPLE_TRANSLATIONS };
}

function generateCentre(
  random: RandomGenerator,
  centre: CentreInput,
  brands: Brand[],
): CentreInput {
  if (EMPTY_CENTRE_IDS.has(centre.id)) return { ...centre, hoursText: '', brandIds: [] };
  return {
    ...centre,
    hoursText: getHoursText(centre.countryCode),
    brandIds: selectBrandIds(random, centre, brands),
  };
}

/** Lists every combination of a centre, one of its brands and a title that fits the brand. */
function listCandidates(centres: CentreInput[], brands: Brand[]): OfferCandidate[] {
  const titlesByBrandId = new Map(brands.map((brand) => [brand.id, getBrandTitles(brand)]));
  const candidates: OfferCandidate[] = [];
  for (const centre of centres) {
    for (const brandId of centre.brandIds) {
      for (const title of titlesByBrandId.get(brandId) ?? []) {
        candidates.push({ centreId: centre.id, brandId, title });
      }
    }
  }
  return candidates;
}

/** Selects `offerCount` candidates. None repeats until all of them have been selected. */
function selectCandidates(
  random: RandomGenerator,
  candidates: OfferCandidate[],
  offerCount: number,
): OfferCandidate[] {
  if (candidates.length === 0 && offerCount > 0) {
    throw new RangeError(`offerCount is ${offerCount}, but no centre has a brand with categories`);
  }
  const roundCount = offerCount > 0 ? Math.ceil(offerCount / candidates.length) : 0;
  const rounds = Array.from({ length: roundCount }, () => shuffleItems(random, candidates));
  return rounds.flat().slice(0, offerCount);
}
