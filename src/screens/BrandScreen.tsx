import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Brand, Centre, Offer } from '@/api/types';
import { AppText } from '@/components/AppText';
import { EmptyCard } from '@/components/EmptyCard';
import { HeroScreen } from '@/components/HeroScreen';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { BrandHero } from '@/features/brands/components/BrandHero';
import { FollowButton } from '@/features/brands/components/FollowButton';
import { useBrandVisit } from '@/features/brands/hooks/useBrandVisit';
import { describeCategories } from '@/features/brands/utils/brandAppearance';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { MissingRecordScreen } from '@/features/catalogue/components/MissingRecordScreen';
import { useRefreshControl } from '@/features/catalogue/hooks/useRefreshControl';
import { getBrandCentres, getBrandOffers } from '@/features/catalogue/utils/selectors';
import { CentreRow } from '@/features/centres/components/CentreRow';
import { useSortedCentres } from '@/features/centres/hooks/useSortedCentres';
import { OfferRow } from '@/features/offers/components/OfferRow';
import { getCurrentOffers, isOfferNew, sortByEndDate } from '@/features/offers/utils/offerState';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { useClockStore } from '@/utils/clockStore';
import { moveToFront } from '@/utils/collections';

import type { ScreenProps } from './params';

function BrandDetail({ brand }: { brand: Brand }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const catalogue = useCatalogue();
  const clock = useClockStore();
  const refreshControl = useRefreshControl();
  const previousSeenAt = useBrandVisit(brand.id);
  const centres = useSortedCentres(getBrandCentres(catalogue, brand.id));
  const [tab, setTab] = useState<'offers' | 'centres'>('offers');

  const wasNew = (offer: Offer): boolean => isOfferNew(offer, previousSeenAt, clock);
  const currentOffers = getCurrentOffers(getBrandOffers(catalogue, brand.id), clock.todayDate);
  const offers = moveToFront(sortByEndDate(currentOffers, clock.todayDate), wasNew);
  const newOfferCount = offers.filter(wasNew).length;
  const items: (Offer | Centre)[] = tab === 'offers' ? offers : centres;

  function renderItem(item: Offer | Centre): ReactElement {
    if ('city' in item) return <CentreRow centre={item} />;
    return <OfferRow offer={item} omittedName="brand" wasNew={wasNew(item)} />;
  }

  return (
    <HeroScreen
      title={brand.name}
      hero={<BrandHero brand={brand} headline={brand.name} />}
      heroStatusBarStyle="light"
      items={items}
      renderItem={renderItem}
      refreshControl={refreshControl}
    >
      <View style={layout.row}>
        <View style={layout.textColumn}>
          <AppText variant="row">{describeCategories(brand, localization) || brand.name}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {newOfferCount > 0
              ? t('brands.newCount', { count: newOfferCount })
              : t('home.noNewTitle')}
          </AppText>
        </View>
        <FollowButton brand={brand} />
      </View>
      <CatalogueBanner />
      <UnderlineTabs
        options={[
          { value: 'offers', label: t('offers.tab', { total: offers.length }) },
          { value: 'centres', label: t('brands.centresTab', { total: centres.length }) },
        ]}
        selectedValue={tab}
        onChange={setTab}
      />
      {items.length === 0 && (
        <EmptyCard
          icon={tab === 'offers' ? 'pricetags-outline' : 'storefront-outline'}
          title={t(tab === 'offers' ? 'offers.none' : 'brands.noCentres')}
          message={t('brands.followHint')}
        />
      )}
    </HeroScreen>
  );
}

export function BrandScreen({ route }: ScreenProps<'Brand'>): ReactNode {
  const brand = useCatalogue().brands.get(route.params.brandId);
  return brand ? <BrandDetail key={brand.id} brand={brand} /> : <MissingRecordScreen />;
}
