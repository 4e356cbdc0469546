import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFollowedBrands } from '@/features/brands/brandStore';
import { resolveBrand } from '@/features/brands/utils/resolveBrand';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueList } from '@/features/catalogue/components/CatalogueList';
import { useNewOffers } from '@/features/offers/hooks/useNewOffers';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { groupBy } from '@/utils/collections';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { FollowedBrandCard } from './FollowedBrandCard';
import { PushBanner } from './PushBanner';

export function FollowedBrandList(): ReactNode {
  const { t, sortByName } = useLocalization();
  const openScreen = useOpenScreen();
  const catalogue = useCatalogue();
  const newOffersByBrandId = groupBy(useNewOffers(), (offer) => offer.brandId);
  const items = useFollowedBrands().map((followedBrand) => ({
    ...resolveBrand(catalogue, followedBrand),
    followedBrand,
  }));

  return (
    <CatalogueList
      items={sortByName(items)}
      renderItem={({ followedBrand, ...brand }) => (
        <FollowedBrandCard
          brand={brand}
          followedBrand={followedBrand}
          newOfferCount={newOffersByBrandId.get(brand.id)?.length ?? 0}
        />
      )}
      header={
        <View style={layout.stack}>
          <PushBanner />
          <AppText variant="caption" color="onSurfaceVariant">
            {t('push.limit')}
          </AppText>
        </View>
      }
      emptyState={{
        icon: 'heart-outline',
        title: t('favorites.noBrandsTitle'),
        message: t('home.followTitle'),
        action: { label: t('brands.find'), onPress: () => openScreen('Search', undefined) },
      }}
    />
  );
}
