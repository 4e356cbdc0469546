import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useSyncedAt } from '@/features/catalogue/catalogueStore';
import { useRefreshOnMount } from '@/features/catalogue/hooks/useRefreshOnMount';

import { getLastSeenAt, setLastSeenAt, useBrandStore } from '../brandStore';

/**
 * Refreshes the catalogue and marks the brand's downloaded offers as seen, so that offers which a
 * failed refresh missed stay new. Returns the brand's `lastSeenAt` from before this visit.
 */
export function useBrandVisit(brandId: string): string | undefined {
  const [previousSeenAt] = useState(() => getLastSeenAt(useBrandStore.getState().visits, brandId));
  const syncedAt = useSyncedAt();
  const isFocused = useIsFocused();
  useRefreshOnMount();

  useEffect(() => {
    if (isFocused && syncedAt) setLastSeenAt(brandId, syncedAt);
  }, [brandId, isFocused, syncedAt]);

  return previousSeenAt;
}
