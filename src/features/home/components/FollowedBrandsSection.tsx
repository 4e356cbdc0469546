import type { ReactNode } from 'react';

import { Carousel } from '@/components/Carousel';
import { EmptyCard } from '@/components/EmptyCard';
import { Section } from '@/components/Section';
import { useFollowedBrands } from '@/features/brands/brandStore';
import { BrandShortcut } from '@/features/brands/components/BrandShortcut';
import { resolveBrand } from '@/features/brands/utils/resolveBrand';
import { useCatalogue, useHasCatalogue } from '@/features/catalogue/catalogueStore';
import { OfferCarousel } from '@/features/offers/components/OfferCarousel';
import { useNewOffers } from '@/features/offers/hooks/useNewOffers';
import { useLocalization } from '@/i18n';
import { groupBy, moveToFront } from '@/utils/collections';
import { useOpenScreen } from '@/utils/useOpenScreen';

export function FollowedBrandsSection(): ReactNode {
  const { t } = useLocalization();
  const openScreen = useOpenScreen();
  const catalogue = useCatalogue();
  const hasCatalogue = useHasCatalogue();
  const followedBrands = useFollowedBrands();
  const newOffers = useNewOffers();
  const newOffersByBrandId = groupBy(newOffers, (offer) => offer.brandId);
  const hasNewOffers = newOffers.length > 0;

  if (followedBrands.length === 0) {
    return (
      <Section title={t('home.newOffers')}>
        <EmptyCard
          icon="heart-outline"
          title={t('home.followTitle')}
          message={t('home.followMessage')}
          action={{ label: t('brands.find'), onPress: () => openScreen('Search', undefined) }}
        />
      </Section>
    );
  }

  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => openScreen('NewOffers', undefined),
  };
  return (
    <Section title={t('home.newOffers')} action={hasNewOffers ? seeAllAction : undefined}>
      <Carousel
        items={moveToFront(followedBrands, ({ brandId }) => newOffersByBrandId.has(brandId))}
        renderItem={(followedBrand) => (
          <BrandShortcut
            key={followedBrand.brandId}
            brand={resolveBrand(catalogue, followedBrand)}
            newOfferCount={newOffersByBrandId.get(followedBrand.brandId)?.length ?? 0}
          />
        )}
      />
      {hasNewOffers && <OfferCarousel offers={newOffers} />}
      {!hasNewOffers && hasCatalogue && (
        <EmptyCard
          icon="checkmark-done-outline"
          title={t('home.noNewTitle')}
          message={t('home.noNewMessage')}
        />
      )}
    </Section>
  );
}
