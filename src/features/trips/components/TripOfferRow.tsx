import type { ReactNode } from 'react';

import type { Offer } from '@/api/types';
import { OfferRow } from '@/features/offers/components/OfferRow';
import { useLocalization } from '@/i18n';

import { isOnChecklist, type TripDay } from '../utils/tripContent';

export function TripOfferRow({ offer, trip }: { offer: Offer; trip: TripDay }): ReactNode {
  const { t } = useLocalization();
  const note = isOnChecklist(trip.brands, offer.brandId) ? t('trips.onYourList') : undefined;
  return <OfferRow offer={offer} omittedName="centre" note={note} visitDate={trip.date} />;
}
