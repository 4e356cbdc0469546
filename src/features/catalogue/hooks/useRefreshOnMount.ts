import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { refreshCatalogue } from '../catalogueStore';

/** Refreshes the catalogue whatever its age. Returns true once the attempt has settled. */
export function useRefreshOnMount(): boolean {
  const { api } = useServices();
  const [hasSettled, setHasSettled] = useState(false);

  useEffect(() => {
    refreshCatalogue(api).then(() => setHasSettled(true));
  }, [api]);

  return hasSettled;
}
