import type { ReactNode } from 'react';

import type { Offer } from '@/api/types';
import { Carousel } from '@/components/Carousel';

import { OfferCard } from './OfferCard';

export function OfferCarousel({ offers }: { offers: Offer[] }): ReactNode {
  return (
    <Carousel items={offers} renderItem={(offer) => <OfferCard key={offer.id} offer={offer} />} />
  );
}
