import type { Brand, Translation } from '../../src/catalogue/schemas.ts';
import discounts from './texts/discounts.json' with { type: 'json' };
import hours from './texts/hours.json' with { type: 'json' };
import titles from './texts/titles.json' with { type: 'json' };

export interface SampleTitle {
  /** The title applies to a brand that has all of these categories. */
  requiredCategories: string[];
  text: Translation;
}

const MULTIBUY_CATEGORIES = ['beauty', 'food', 'kids', 'lingerie'];

export const SAMPLE_TRANSLATIONS: Translation[] = [
  ...titles.map((title) => title.text),
  ...discounts.percentages,
  discounts.multibuy,
  discounts.secondPair,
  hours.defaultText,
  ...hours.overrides.map((override) => override.text),
];

export function getHoursText(countryCode: string): string {
  const override = hours.overrides.find(({ countryCodes }) => countryCodes.includes(countryCode));
  return (override?.text ?? hours.defaultText).en;
}

/** Returns the titles that fit `brand`. A luxury brand gets luxury titles only. */
export function getBrandTitles(brand: Brand): SampleTitle[] {
  const categories: string[] = brand.categories ?? [];
  const matchingTitles = titles.filter((title) =>
    title.requiredCategories.every((category) => categories.includes(category)),
  );
  if (!categories.includes('luxury')) return matchingTitles;
  return matchingTitles.filter((title) => title.requiredCategories.includes('luxury'));
}

export function getTitleDiscounts({ requiredCategories }: SampleTitle): Translation[] {
  if (requiredCategories.includes('luxury')) return discounts.percentages;
  if (requiredCategories.includes('shoes')) return [...discounts.percentages, discounts.secondPair];
  if (requiredCategories.some((category) => MULTIBUY_CATEGORIES.includes(category))) {
    return [...discounts.percentages, discounts.multibuy];
  }
  return discounts.percentages;
}
