import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/Banner';
import { useLocalization } from '@/i18n';
import { useIsOffline } from '@/utils/networkStore';

import { useCatalogueStore, useHasCatalogue } from '../catalogueStore';
import { useLastUpdatedText } from '../hooks/useLastUpdatedText';

/** Says that the catalogue may be out of date, or that it could not be stored for offline use. */
export function CatalogueBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useLocalization();
  const isOffline = useIsOffline();
  const hasCatalogue = useHasCatalogue();
  const hasRefreshFailed = useCatalogueStore((state) => state.hasRefreshFailed);
  const hasCacheWriteFailed = useCatalogueStore((state) => state.hasCacheWriteFailed);
  const lastUpdatedText = useLastUpdatedText();
  if (!hasCatalogue || !(isOffline || hasRefreshFailed || hasCacheWriteFailed)) return null;

  return (
    <View style={style}>
      {hasCacheWriteFailed ? (
        <Banner
          icon="alert-circle-outline"
          title={t('catalogue.notStoredTitle')}
          detail={t('catalogue.notStoredMessage')}
        />
      ) : (
        <Banner
          icon="cloud-offline-outline"
          title={t('catalogue.savedData')}
          detail={lastUpdatedText}
        />
      )}
    </View>
  );
}
