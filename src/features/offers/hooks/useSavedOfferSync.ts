import { useEffect } from 'react';

import { useCatalogue, useIsCatalogueComplete } from '@/features/catalogue/catalogueStore';

import { updateSavedOffers } from '../savedOfferStore';

export function useSavedOfferSync(): void {
  const catalogue = useCatalogue();
  const isComplete = useIsCatalogueComplete();

  useEffect(() => {
    if (isComplete) updateSavedOffers(catalogue);
  }, [catalogue, isComplete]);
}
