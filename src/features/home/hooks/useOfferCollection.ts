import { useMemo } from 'react';

import type { Offer } from '@/api/types';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { getId } from '@/features/catalogue/utils/recordKeys';
import { getAllOffers } from '@/features/catalogue/utils/selectors';
import { useFavouriteCentres } from '@/features/centres/favouriteCentreStore';
import { getEndingSoonOffers, getJustAddedOffers } from '@/features/offers/utils/offerCollections';
import { useTodayDate } from '@/utils/clockStore';
import { moveToFront } from '@/utils/collections';

const SELECTORS = { endingSoon: getEndingSoonOffers, justAdded: getJustAddedOffers };

export type OfferCollection = keyof typeof SELECTORS;

/** Returns the collection's offers, those of favourite centres first. */
export function useOfferCollection(collection: OfferCollection): Offer[] {
  const allOffers = getAllOffers(useCatalogue());
  const todayDate = useTodayDate();
  const favouriteCentres = useFavouriteCentres();

  return useMemo(() => {
    const favouriteIds = new Set(favouriteCentres.map(getId));
    const offers = SELECTORS[collection](allOffers, todayDate);
    return moveToFront(offers, (offer) => favouriteIds.has(offer.centreId));
  }, [collection, allOffers, todayDate, favouriteCentres]);
}
