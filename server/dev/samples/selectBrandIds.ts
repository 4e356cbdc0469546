import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { Brand } from '../../src/catalogue/schemas.ts';
import { COMMON_BRAND_IDS, REGIONAL_BRAND_COUNTRY_CODES } from './brandGroups.ts';
import { LARGE_CENTRE_IDS, LUXURY_CENTRE_IDS } from './centreGroups.ts';
import type { CentreInput } from './types.ts';

/** Selects the stores of `centre`: the brands with the highest random score (0–99) plus bonus. */
export function selectBrandIds(
  random: RandomGenerator,
  centre: CentreInput,
  brands: Brand[],
): string[] {
  const storeCount = LARGE_CENTRE_IDS.has(centre.id)
    ? uniformInt(random, 70, 90)
    : uniformInt(random, 25, 60);

  return brands
    .filter((brand) => isAvailableInCountry(brand, centre.countryCode))
    .map((brand) => ({
      id: brand.id,
      score: uniformInt(random, 0, 99) + getScoreBonus(brand, centre),
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, storeCount)
    .map(({ id }) => id)
    .sort();
}

function isAvailableInCountry(brand: Brand, countryCode: string): boolean {
  const countryCodes = REGIONAL_BRAND_COUNTRY_CODES[brand.id];
  return countryCodes === undefined || countryCodes.includes(countryCode);
}

function getScoreBonus(brand: Brand, centre: CentreInput): number {
  const isLuxuryCentre = LUXURY_CENTRE_IDS.has(centre.id);
  // 200 exceeds every other score, so a large centre has all common brands.
  if (COMMON_BRAND_IDS.has(brand.id)) return LARGE_CENTRE_IDS.has(centre.id) ? 200 : 45;
  if (brand.id in REGIONAL_BRAND_COUNTRY_CODES) return isLuxuryCentre ? 0 : 50;
  if (brand.categories?.includes('luxury')) return isLuxuryCentre ? 40 : -30;
  return 0;
}
