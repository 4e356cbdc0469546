import type { Brand, Offer } from '@/api/types';
import type { Catalogue } from '@/features/catalogue/types';
import { getCentreBrands, getCentreOffers } from '@/features/catalogue/utils/selectors';
import { getOffersValidOn, sortByEndDate } from '@/features/offers/utils/offerState';
import { moveToFront } from '@/utils/collections';

import type { TripBrand, TripValues } from '../tripStore';

export type TripDay = Pick<TripValues, 'centreId' | 'date' | 'brands'>;

export function getTripCentreName(catalogue: Catalogue, trip: TripValues): string {
  return catalogue.centres.get(trip.centreId)?.name ?? trip.centreName;
}

export function isOnChecklist(brands: TripBrand[], brandId: string): boolean {
  return brands.some((brand) => brand.brandId === brandId);
}

/** Returns the centre's offers that are valid on the trip date, checklist brands first. */
export function getTripOffers(catalogue: Catalogue, { centreId, date, brands }: TripDay): Offer[] {
  const offers = sortByEndDate(getOffersValidOn(getCentreOffers(catalogue, centreId), date), date);
  return moveToFront(offers, (offer) => isOnChecklist(brands, offer.brandId));
}

/** Returns the centre's brands, or every brand if its stores are unknown. */
export function getSelectableBrands(catalogue: Catalogue, centreId: string): Brand[] {
  const brands = getCentreBrands(catalogue, centreId);
  return brands.length > 0 ? brands : [...catalogue.brands.values()];
}

/** Returns the checklist entries that the centre does not have. */
export function getUnavailableBrands(
  catalogue: Catalogue,
  centreId: string,
  brands: TripBrand[],
): TripBrand[] {
  const brandIds = new Set(getSelectableBrands(catalogue, centreId).map((brand) => brand.id));
  return brands.filter(({ brandId }) => !brandIds.has(brandId));
}
