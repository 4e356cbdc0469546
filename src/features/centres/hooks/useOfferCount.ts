import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { getCentreOffers } from '@/features/catalogue/utils/selectors';
import { getCurrentOffers } from '@/features/offers/utils/offerState';
import { useTodayDate } from '@/utils/clockStore';

export function useOfferCount(centreId: string): number {
  return getCurrentOffers(getCentreOffers(useCatalogue(), centreId), useTodayDate()).length;
}
