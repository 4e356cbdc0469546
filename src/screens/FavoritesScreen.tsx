import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { FavouriteCentreList } from '@/features/centres/components/FavouriteCentreList';
import { SavedOfferList } from '@/features/offers/components/SavedOfferList';
import { FollowedBrandList } from '@/features/push/components/FollowedBrandList';
import { TripList } from '@/features/trips/components/TripList';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

import { FAVORITES_SEGMENTS, type TabParamList } from './params';

type Props = BottomTabScreenProps<TabParamList, 'Favorites'>;

export function FavoritesScreen({ route, navigation }: Props): ReactNode {
  const { t } = useLocalization();
  const segment = route.params?.segment ?? 'offers';
  const browseAction = {
    label: t('centres.browse'),
    onPress: () => navigation.navigate('Centres'),
  };

  return (
    <TabScreen title={t('tabs.favorites')}>
      <View style={layout.subheader}>
        <SegmentedControl
          options={FAVORITES_SEGMENTS.map((value) => ({ value, label: t(`favorites.${value}`) }))}
          selectedValue={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      <CatalogueBanner style={layout.subheader} />
      {segment === 'offers' && <SavedOfferList emptyAction={browseAction} />}
      {segment === 'centres' && <FavouriteCentreList emptyAction={browseAction} />}
      {segment === 'brands' && <FollowedBrandList />}
      {segment === 'trips' && <TripList />}
    </TabScreen>
  );
}
