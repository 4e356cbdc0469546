import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useForegroundCount } from '@/utils/clockStore';
import { useIsConnected } from '@/utils/networkStore';

import {
  isCatalogueStale,
  refreshCatalogue,
  useCatalogueStore,
  useHasCatalogue,
} from '../catalogueStore';

/** Refreshes a stale catalogue, or retries a failed refresh, at start, on foreground and on reconnect. */
export function useCatalogueSync(): void {
  const { api } = useServices();
  const isConnected = useIsConnected();
  const foregroundCount = useForegroundCount();
  const hasCatalogue = useHasCatalogue();

  useEffect(() => {
    const { hasRefreshFailed, hasCacheWriteFailed } = useCatalogueStore.getState();
    const isRefreshDue = hasRefreshFailed || hasCacheWriteFailed || isCatalogueStale();
    if (isConnected && isRefreshDue) refreshCatalogue(api);
  }, [api, isConnected, foregroundCount, hasCatalogue]);
}
