import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/shallow';

import { useBrandStore } from '@/features/brands/brandStore';
import { useCatalogue, useIsCatalogueComplete } from '@/features/catalogue/catalogueStore';
import { useNotificationAccess } from '@/features/notifications/hooks/useNotificationAccess';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { createTaskQueue } from '@/utils/async';
import { useForegroundCount } from '@/utils/clockStore';
import { useIsConnected } from '@/utils/networkStore';

import { usePushSyncStore } from '../pushStore';
import { syncSubscriptions } from '../utils/syncSubscriptions';

/** Omits brands that have left the catalogue, because the server refuses them. */
function useNotifiedBrandIds(): string[] {
  const { brands } = useCatalogue();
  const isCatalogueComplete = useIsCatalogueComplete();

  return useBrandStore(
    useShallow(({ followedBrands }) =>
      followedBrands
        .filter(({ brandId, notify }) => notify && (!isCatalogueComplete || brands.has(brandId)))
        .map(({ brandId }) => brandId),
    ),
  );
}

/** Subscribes a brand exactly when the permission, the master switch and its switch are all on. */
export function usePushSync(): void {
  const { push } = useServices();
  const { language } = useLocalization();
  const access = useNotificationAccess('newOffers');
  const brandIds = useNotifiedBrandIds();
  const isConnected = useIsConnected();
  const foregroundCount = useForegroundCount();
  const retryCount = usePushSyncStore((state) => state.retryCount);
  const [enqueueTask] = useState(createTaskQueue);
  const [latestToken, setLatestToken] = useState<string>();
  const hasBrands = brandIds.length > 0;

  useEffect(() => (hasBrands ? push.onTokenChange(setLatestToken) : undefined), [push, hasBrands]);

  useEffect(() => {
    if (!isConnected || access === 'unknown') return;
    enqueueTask(() => syncSubscriptions(push, access === 'granted' ? brandIds : [], language)).then(
      (result) => usePushSyncStore.setState({ result }),
      () => usePushSyncStore.setState({ result: 'requestFailed' }),
    );
  }, [
    enqueueTask,
    push,
    access,
    brandIds,
    language,
    isConnected,
    latestToken,
    foregroundCount,
    retryCount,
  ]);
}
