import { useMemo } from 'react';

import type { Centre } from '@/api/types';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { createPersistedStore } from '@/storage/createPersistedStore';
import { upsertBy } from '@/utils/collections';

interface FavouriteCentre {
  centreId: string;
  savedAt: string;
  snapshot: Centre;
}

export const useFavouriteCentreStore = createPersistedStore<{
  favouriteCentres: FavouriteCentre[];
}>('user:favouriteCentres', { favouriteCentres: [] });

/** Returns each favourite from the catalogue, or its saved copy if the catalogue lacks it. */
export function useFavouriteCentres(): Centre[] {
  const { centres } = useCatalogue();
  const favouriteCentres = useFavouriteCentreStore((state) => state.favouriteCentres);
  return useMemo(
    () => favouriteCentres.map(({ centreId, snapshot }) => centres.get(centreId) ?? snapshot),
    [centres, favouriteCentres],
  );
}

export function upsertFavouriteCentre(favouriteCentre: FavouriteCentre): void {
  useFavouriteCentreStore.setState(({ favouriteCentres }) => ({
    favouriteCentres: upsertBy(favouriteCentres, favouriteCentre, 'centreId'),
  }));
}

export function removeFavouriteCentre(centreId: string): void {
  useFavouriteCentreStore.setState(({ favouriteCentres }) => ({
    favouriteCentres: favouriteCentres.filter((item) => item.centreId !== centreId),
  }));
}
