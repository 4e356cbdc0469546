import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import { layout } from '@/theme';

import { dismissNearMeFailure, toggleNearMe, useNearMeStore } from '../nearMeStore';

export function NearMeBanner(): ReactNode {
  const { t } = useLocalization();
  const { location, system } = useServices();
  const failure = useNearMeStore((state) => state.failure);
  if (!failure) return null;

  const action =
    failure === 'blocked'
      ? { label: t('common.openSystemSettings'), onPress: () => system.openSettings() }
      : { label: t('common.tryAgain'), onPress: () => toggleNearMe(location) };

  return (
    <View style={layout.subheader}>
      <Banner
        icon="location-outline"
        title={t(`nearMe.${failure}`)}
        detail={t('nearMe.sortedByName')}
        action={action}
        onDismiss={dismissNearMeFailure}
      />
    </View>
  );
}
