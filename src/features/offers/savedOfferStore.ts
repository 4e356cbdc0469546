import type { Offer } from '@/api/types';
import type { Catalogue } from '@/features/catalogue/types';
import { findOffer } from '@/features/catalogue/utils/selectors';
import { createPersistedStore } from '@/storage/createPersistedStore';
import { upsertBy } from '@/utils/collections';
import { haveSameJson } from '@/utils/json';

export type OfferReminder = { daysBeforeEnd: number } | { customDate: string };

export interface SavedOffer {
  offerId: string;
  savedAt: string;
  snapshot: Offer;
  brandName: string;
  centreName: string;
  isWithdrawn: boolean;
  reminder: OfferReminder | null;
}

export const useSavedOfferStore = createPersistedStore<{ savedOffers: SavedOffer[] }>(
  'user:savedOffers',
  { savedOffers: [] },
);

export function useSavedOffers(): SavedOffer[] {
  return useSavedOfferStore((state) => state.savedOffers);
}

export function useSavedOffer(offerId: string): SavedOffer | undefined {
  return useSavedOfferStore((state) => state.savedOffers.find((item) => item.offerId === offerId));
}

export function upsertSavedOffer(savedOffer: SavedOffer): void {
  useSavedOfferStore.setState(({ savedOffers }) => ({
    savedOffers: upsertBy(savedOffers, savedOffer, 'offerId'),
  }));
}

export function removeSavedOffer(offerId: string): void {
  useSavedOfferStore.setState(({ savedOffers }) => ({
    savedOffers: savedOffers.filter((item) => item.offerId !== offerId),
  }));
}

export function buildSavedOffer(catalogue: Catalogue, offer: Offer): SavedOffer {
  return {
    offerId: offer.id,
    savedAt: new Date().toISOString(),
    snapshot: offer,
    brandName: catalogue.brands.get(offer.brandId)?.name ?? '',
    centreName: catalogue.centres.get(offer.centreId)?.name ?? '',
    isWithdrawn: false,
    reminder: null,
  };
}

/** `catalogue` must be complete, because an offer that it lacks is marked as withdrawn. */
export function updateSavedOffers(catalogue: Catalogue): void {
  const { savedOffers } = useSavedOfferStore.getState();
  const updatedOffers = savedOffers.map((savedOffer) => {
    const offer = findOffer(catalogue, savedOffer.offerId);
    if (!offer) return { ...savedOffer, isWithdrawn: true, reminder: null };

    const { savedAt, reminder } = savedOffer;
    return { ...buildSavedOffer(catalogue, offer), savedAt, reminder };
  });
  if (!haveSameJson(updatedOffers, savedOffers)) {
    useSavedOfferStore.setState({ savedOffers: updatedOffers });
  }
}
