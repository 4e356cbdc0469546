import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenState } from '@/components/ScreenState';
import { SkeletonList } from '@/components/SkeletonList';
import { StackScreen } from '@/components/StackScreen';
import { useLocalization } from '@/i18n';

import { useCatalogueStore } from '../catalogueStore';
import { useRefreshOnMount } from '../hooks/useRefreshOnMount';
import { CataloguePlaceholder } from './CataloguePlaceholder';

/** The screen of a centre, brand or offer that is not on the device. It refreshes the catalogue. */
export function MissingRecordScreen(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const hasRefreshSettled = useRefreshOnMount();
  const hasRefreshFailed = useCatalogueStore((state) => state.hasRefreshFailed);

  return (
    <StackScreen>
      {!hasRefreshSettled && <SkeletonList shape="imageCard" />}
      {hasRefreshSettled && hasRefreshFailed && <CataloguePlaceholder shape="imageCard" />}
      {hasRefreshSettled && !hasRefreshFailed && (
        <ScreenState
          icon="help-circle-outline"
          title={t('catalogue.missingTitle')}
          message={t('catalogue.missingMessage')}
          action={{ label: t('catalogue.goBack'), onPress: () => navigation.goBack() }}
        />
      )}
    </StackScreen>
  );
}
