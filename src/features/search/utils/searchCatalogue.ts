import type { Brand, Centre, Offer } from '@/api/types';
import type { Catalogue } from '@/features/catalogue/types';
import { getOfferState } from '@/features/offers/utils/offerState';
import { moveToFront } from '@/utils/collections';
import { containsTerms, toSearchTerms } from '@/utils/searchText';

import { getSearchIndex, type OfferGroup, type Region, type SearchEntry } from './searchIndex';

export interface SearchResults {
  countries: Region[];
  cities: Region[];
  centres: Centre[];
  brands: Brand[];
  offers: Offer[];
}

export type ResultGroup = keyof SearchResults;
export type SearchResult = SearchResults[ResultGroup][number];

const NO_RESULTS: SearchResults = {
  countries: [],
  cities: [],
  centres: [],
  brands: [],
  offers: [],
};

/** Ranks names that start with the query first, then other name matches, then the rest. */
function searchEntries<Item>(entries: SearchEntry<Item>[], terms: string[]): Item[] {
  const namePrefix = terms.map((term) => ` ${term.trim()}`).join('');
  const matches = entries.filter((entry) => containsTerms(entry.fullKey, terms));
  const nameMatchesFirst = moveToFront(matches, (entry) => containsTerms(entry.nameKey, terms));
  const ranked = moveToFront(nameMatchesFirst, (entry) => entry.nameKey.startsWith(namePrefix));
  return ranked.map((entry) => entry.item);
}

/** Moves each centre's first offer forward, so that one centre does not fill the first screen. */
function spreadAcrossCentres(offers: Offer[]): Offer[] {
  return moveToFront(offers, (offer, index) => offer.centreId !== offers[index - 1]?.centreId);
}

/** Each term can match the title, the brand or the centre. Brand name matches rank first. */
function searchOffers(groups: OfferGroup[], terms: string[], todayDate: string): Offer[] {
  const brandMatches: Offer[] = [];
  const otherMatches: Offer[] = [];

  for (const { centreKey, entries } of groups) {
    const remainingTerms = terms.filter((term) => !centreKey.includes(term));
    for (const { offer, titleKey, brandKey } of entries) {
      if (getOfferState(offer, todayDate) === 'ended') continue;
      if (remainingTerms.every((term) => brandKey.includes(term) || titleKey.includes(term))) {
        (containsTerms(brandKey, terms) ? brandMatches : otherMatches).push(offer);
      }
    }
  }
  return spreadAcrossCentres(brandMatches).concat(spreadAcrossCentres(otherMatches));
}

export function searchCatalogue(
  catalogue: Catalogue,
  query: string,
  todayDate: string,
): SearchResults {
  const terms = toSearchTerms(query);
  if (terms.length === 0) return NO_RESULTS;

  const index = getSearchIndex(catalogue);
  return {
    countries: searchEntries(index.countries, terms),
    cities: searchEntries(index.cities, terms),
    centres: searchEntries(index.centres, terms),
    brands: searchEntries(index.brands, terms),
    offers: searchOffers(index.offerGroups, terms, todayDate),
  };
}
