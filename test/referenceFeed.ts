import brands from '../server/data/brands.json';
import centres from '../server/data/centres.json';
import countries from '../server/data/countries.json';
import taxFreeRules from '../server/data/tax-free-rules.json';
import translations from '../server/data/translations.json';
import { buildFeed } from './factories';

/** The feed of a server that holds only the real reference data. */
export const referenceFeed = buildFeed({
  ...brands,
  ...centres,
  ...countries,
  ...taxFreeRules,
  ...translations,
  offers: [],
});

export function getReferenceRule(countryCode) {
  return referenceFeed.taxFreeRules.find((rule) => rule.countryCode === countryCode);
}
