import { useCatalogue, useHasCatalogue } from '@/features/catalogue/catalogueStore';
import { getBrandOffers } from '@/features/catalogue/utils/selectors';
import { useLocalization } from '@/i18n';
import { useTodayDate } from '@/utils/clockStore';

import { getCurrentOffers } from '../utils/offerState';

/** Returns a line such as "14 offers · 9 centres". */
export function useBrandOfferSummary(brandId: string): string {
  const { t, joinLabels } = useLocalization();
  const hasCatalogue = useHasCatalogue();
  const offers = getCurrentOffers(getBrandOffers(useCatalogue(), brandId), useTodayDate());
  if (!hasCatalogue) return t('catalogue.offlineTitle');
  if (offers.length === 0) return t('offers.none');

  const centreCount = new Set(offers.map((offer) => offer.centreId)).size;
  return joinLabels([
    t('offers.count', { count: offers.length }),
    t('centres.count', { count: centreCount }),
  ]);
}
