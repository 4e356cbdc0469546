import { useEffect } from 'react';

import { useSyncedAt } from '@/features/catalogue/catalogueStore';

import { discardVisitsAfter } from '../brandStore';

export function useVisitRepair(): void {
  const syncedAt = useSyncedAt();

  useEffect(() => {
    if (syncedAt) discardVisitsAfter(syncedAt);
  }, [syncedAt]);
}
