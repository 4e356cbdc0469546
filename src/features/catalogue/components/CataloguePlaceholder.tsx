import type { ReactNode } from 'react';

import { EmptyCard } from '@/components/EmptyCard';
import { ScreenState } from '@/components/ScreenState';
import { SkeletonList, type SkeletonShape } from '@/components/SkeletonList';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { useIsConnected } from '@/utils/networkStore';

import { refreshCatalogue, useCatalogueStore, useHasCatalogue } from '../catalogueStore';

interface Props {
  shape: SkeletonShape;
  /** True if it replaces one section instead of the whole screen. */
  isInline?: boolean;
}

/** Replaces content that is not on the device: a skeleton while it downloads, else a retry. */
export function CataloguePlaceholder({ shape, isInline = false }: Props): ReactNode {
  const { t } = useLocalization();
  const { api } = useServices();
  const isConnected = useIsConnected();
  const isRefreshing = useCatalogueStore((state) => state.pendingRefresh !== null);
  const hasRefreshFailed = useCatalogueStore((state) => state.hasRefreshFailed);
  const isFirstDownloadDue = !useHasCatalogue() && isConnected && !hasRefreshFailed;
  if (isRefreshing || isFirstDownloadDue) return <SkeletonList shape={shape} isInline={isInline} />;

  const OfflineState = isInline ? EmptyCard : ScreenState;
  return (
    <OfflineState
      icon="cloud-offline-outline"
      title={t('catalogue.offlineTitle')}
      message={isConnected ? t('catalogue.unreachableMessage') : t('catalogue.offlineMessage')}
      action={{ label: t('common.tryAgain'), onPress: () => refreshCatalogue(api) }}
    />
  );
}
