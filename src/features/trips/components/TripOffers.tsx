import type { ReactNode } from 'react';

import { EmptyCard } from '@/components/EmptyCard';
import { Section } from '@/components/Section';
import { useCatalogue, useHasCatalogue } from '@/features/catalogue/catalogueStore';
import { useLocalization } from '@/i18n';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { getTripOffers, type TripDay } from '../utils/tripContent';
import { TripOfferRow } from './TripOfferRow';

const PREVIEW_COUNT = 3;

export function TripOffers({ trip }: { trip: TripDay }): ReactNode {
  const { t } = useLocalization();
  const openScreen = useOpenScreen();
  const hasCatalogue = useHasCatalogue();
  const offers = getTripOffers(useCatalogue(), trip);
  const { centreId, date, brands } = trip;
  const seeAllAction = {
    label: t('common.seeAllCount', { total: offers.length }),
    onPress: () => openScreen('TripOffers', { centreId, date, brands }),
  };

  return (
    <Section
      title={t('trips.offersTitle')}
      action={offers.length > PREVIEW_COUNT ? seeAllAction : undefined}
    >
      {offers.slice(0, PREVIEW_COUNT).map((offer) => (
        <TripOfferRow key={offer.id} offer={offer} trip={trip} />
      ))}
      {offers.length === 0 && (
        <EmptyCard
          icon="pricetags-outline"
          title={t(hasCatalogue ? 'trips.noOffersTitle' : 'catalogue.offlineTitle')}
          message={t(hasCatalogue ? 'offers.noneMessage' : 'catalogue.offlineMessage')}
        />
      )}
    </Section>
  );
}
