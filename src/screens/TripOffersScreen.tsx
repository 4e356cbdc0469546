import type { ReactNode } from 'react';

import { StackScreen } from '@/components/StackScreen';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { CatalogueBanner } from '@/features/catalogue/components/CatalogueBanner';
import { CatalogueList } from '@/features/catalogue/components/CatalogueList';
import { TripOfferRow } from '@/features/trips/components/TripOfferRow';
import { getTripOffers } from '@/features/trips/utils/tripContent';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

import type { ScreenProps } from './params';

export function TripOffersScreen({ route }: ScreenProps<'TripOffers'>): ReactNode {
  const { t } = useLocalization();
  const trip = route.params;
  const offers = getTripOffers(useCatalogue(), trip);

  return (
    <StackScreen title={t('trips.offersTitle')}>
      <CatalogueBanner style={layout.subheader} />
      <CatalogueList
        items={offers}
        renderItem={(offer) => <TripOfferRow offer={offer} trip={trip} />}
      />
    </StackScreen>
  );
}
