import { useShallow } from 'zustand/shallow';

import type { Offer } from '@/api/types';
import { getLastSeenAt, useBrandStore } from '@/features/brands/brandStore';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { getBrandOffers } from '@/features/catalogue/utils/selectors';
import { useClockStore } from '@/utils/clockStore';

import { sortByNewest } from '../utils/offerCollections';
import { isOfferNew } from '../utils/offerState';

/** Returns the new offers of the followed brands, newest first. */
export function useNewOffers(): Offer[] {
  const catalogue = useCatalogue();
  const { followedBrands, visits } = useBrandStore();

  return useClockStore(
    useShallow((clock) => {
      const newOffers = followedBrands.flatMap(({ brandId }) => {
        const lastSeenAt = getLastSeenAt(visits, brandId);
        const offers = getBrandOffers(catalogue, brandId);
        return offers.filter((offer) => isOfferNew(offer, lastSeenAt, clock));
      });
      return sortByNewest(newOffers);
    }),
  );
}
