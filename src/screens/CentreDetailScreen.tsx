import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Brand, Centre, Offer } from '@/api/types';
import { Artwork } from '@/components/Artwork';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyCard } from '@/components/EmptyCard';
import { HeroScreen } from '@/components/HeroScreen';
import { IconButton } from '@/components/IconButton';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { BrandRow } from '@/features/brands/components/BrandRow';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { MissingRecordScreen } from '@/features/catalogue/components/MissingRecordScreen';
import { useRefreshControl } from '@/features/catalogue/hooks/useRefreshControl';
import { getCentreBrands, getCentreOffers } from '@/features/catalogue/utils/selectors';
import { markCentreViewed } from '@/features/catalogue/viewedCentreStore';
import { CentreHeading } from '@/features/centres/components/CentreHeading';
import { FavouriteButton } from '@/features/centres/components/FavouriteButton';
import { useOfferCount } from '@/features/centres/hooks/useOfferCount';
import { OfferRow } from '@/features/offers/components/OfferRow';
import { sortByEndDate } from '@/features/offers/utils/offerState';
import { TaxFreeCard } from '@/features/tax-free/components/TaxFreeCard';
import { useLocalization } from '@/i18n';
import { useTodayDate } from '@/utils/clockStore';
import { openWebPage } from '@/utils/openWebPage';
import { useOpenScreen } from '@/utils/useOpenScreen';

import type { ScreenProps } from './params';

const HERO_HEIGHT = 172;

function renderItem(item: Offer | Brand): ReactElement {
  if ('discountText' in item) return <OfferRow offer={item} omittedName="centre" />;
  return (
    <Card>
      <BrandRow brand={item} />
    </Card>
  );
}

function CentreDetail({ centre }: { centre: Centre }): ReactNode {
  const { t, sortByName } = useLocalization();
  const insets = useSafeAreaInsets();
  const openScreen = useOpenScreen();
  const refreshControl = useRefreshControl();
  const catalogue = useCatalogue();
  const [tab, setTab] = useState<'offers' | 'stores'>('offers');
  const offers = sortByEndDate(getCentreOffers(catalogue, centre.id), useTodayDate());
  const offerCount = useOfferCount(centre.id);
  const brands = getCentreBrands(catalogue, centre.id);
  const items: (Offer | Brand)[] = tab === 'offers' ? offers : sortByName(brands);
  const { websiteUrl } = centre;
  const websiteAction = websiteUrl
    ? { label: t('centres.website'), onPress: () => openWebPage(websiteUrl) }
    : undefined;

  useEffect(() => markCentreViewed(centre.id), [centre.id]);

  return (
    <HeroScreen
      title={centre.name}
      hero={<Artwork hashKey={centre.id} style={{ height: insets.top + HERO_HEIGHT }} />}
      heroStatusBarStyle="dark"
      action={
        <>
          {websiteAction && <IconButton {...websiteAction} role="link" icon="globe-outline" />}
          <FavouriteButton centre={centre} />
        </>
      }
      items={items}
      renderItem={renderItem}
      refreshControl={refreshControl}
      footer={
        <Button
          icon="calendar-outline"
          label={t('trips.plan')}
          onPress={() => openScreen('Trip', { centreId: centre.id })}
        />
      }
    >
      <CentreHeading centre={centre} />
      <CatalogueBanner />
      <TaxFreeCard countryCode={centre.countryCode} />
      <UnderlineTabs
        options={[
          { value: 'offers', label: t('offers.tab', { total: offerCount }) },
          { value: 'stores', label: t('centres.storesTab', { total: brands.length }) },
        ]}
        selectedValue={tab}
        onChange={setTab}
      />
      {items.length === 0 && (
        <EmptyCard
          icon={tab === 'offers' ? 'pricetags-outline' : 'storefront-outline'}
          title={t(tab === 'offers' ? 'offers.none' : 'centres.noStoresTitle')}
          message={t(tab === 'offers' ? 'offers.noneMessage' : 'centres.noStoresMessage')}
          action={websiteAction}
        />
      )}
    </HeroScreen>
  );
}

export function CentreDetailScreen({ route }: ScreenProps<'CentreDetail'>): ReactNode {
  const centre = useCatalogue().centres.get(route.params.centreId);
  return centre ? <CentreDetail centre={centre} /> : <MissingRecordScreen />;
}
