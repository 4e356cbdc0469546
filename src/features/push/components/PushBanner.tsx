import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useFollowedBrands } from '@/features/brands/brandStore';
import { NotificationBanner } from '@/features/notifications/components/NotificationBanner';
import { useNotificationAccess } from '@/features/notifications/hooks/useNotificationAccess';
import { useLocalization } from '@/i18n';
import { useIsConnected } from '@/utils/networkStore';

import { retryPushSync, usePushSyncStore } from '../pushStore';

export function PushBanner(): ReactNode {
  const { t } = useLocalization();
  const access = useNotificationAccess('newOffers');
  const isConnected = useIsConnected();
  const syncResult = usePushSyncStore((state) => state.result);
  const hasNotifiedBrand = useFollowedBrands().some((brand) => brand.notify);

  if (access === 'denied' || access === 'switchedOff')
    return <NotificationBanner blocker={access} />;
  if (access === 'requestable' && hasNotifiedBrand) return <NotificationBanner blocker={access} />;
  if (syncResult === null || syncResult === 'synced' || !isConnected) return null;

  return (
    <Banner
      icon="notifications-off-outline"
      title={t(syncResult === 'registrationFailed' ? 'notifications.denied' : 'push.notSynced')}
      detail={t(`push.${syncResult}`)}
      action={{ label: t('common.tryAgain'), onPress: retryPushSync }}
    />
  );
}
