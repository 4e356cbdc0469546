import { shallow } from 'zustand/shallow';

import type { Feed, Offer } from '@/api/types';
import { groupBy } from '@/utils/collections';

import { EMPTY_CATALOGUE, type Catalogue } from '../types';
import { getCountryKey, getId, getRuleKey, getTranslationKey } from './recordKeys';

function applyChanges<Item>(
  items: ReadonlyMap<string, Item>,
  changedItems: Item[],
  deletedKeys: string[],
  getKey: (item: Item) => string,
): ReadonlyMap<string, Item> {
  if (changedItems.length === 0 && deletedKeys.length === 0) return items;

  const result = new Map(items);
  for (const key of deletedKeys) result.delete(key);
  for (const item of changedItems) result.set(getKey(item), item);
  return result;
}

function applyOfferChanges(
  offersByCentreId: ReadonlyMap<string, Offer[]>,
  changedOffers: Offer[],
  deletedIds: string[],
): ReadonlyMap<string, Offer[]> {
  if (changedOffers.length === 0 && deletedIds.length === 0) return offersByCentreId;

  // A changed offer may have moved, so its previous version is removed from every centre.
  const outdatedIds = new Set([...deletedIds, ...changedOffers.map((offer) => offer.id)]);
  const result = new Map<string, Offer[]>();
  for (const [centreId, offers] of offersByCentreId) {
    const remainingOffers = offers.filter((offer) => !outdatedIds.has(offer.id));
    if (remainingOffers.length === 0) continue;
    result.set(centreId, remainingOffers.length === offers.length ? offers : remainingOffers);
  }
  for (const [centreId, offers] of groupBy(changedOffers, (offer) => offer.centreId)) {
    result.set(centreId, [...(result.get(centreId) ?? []), ...offers]);
  }
  return result;
}

export function applyFeed(catalogue: Catalogue, feed: Feed): Catalogue {
  const base = feed.isFullSnapshot ? EMPTY_CATALOGUE : catalogue;
  const { deletedIds } = feed;

  const result = {
    countries: applyChanges(base.countries, feed.countries, deletedIds.countries, getCountryKey),
    brands: applyChanges(base.brands, feed.brands, deletedIds.brands, getId),
    centres: applyChanges(base.centres, feed.centres, deletedIds.centres, getId),
    offersByCentreId: applyOfferChanges(base.offersByCentreId, feed.offers, deletedIds.offers),
    taxFreeRules: applyChanges(
      base.taxFreeRules,
      feed.taxFreeRules,
      deletedIds.taxFreeRules,
      getRuleKey,
    ),
    translations: applyChanges(
      base.translations,
      feed.translations,
      deletedIds.translations,
      getTranslationKey,
    ),
  };
  // An unchanged catalogue keeps its identity, so no screen re-renders and no index is rebuilt.
  return shallow(result, catalogue) ? catalogue : result;
}
