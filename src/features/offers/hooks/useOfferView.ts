import type { Brand, Offer } from '@/api/types';
import type { BadgeProps } from '@/components/Badge';
import { getLastSeenAt, useBrandStore } from '@/features/brands/brandStore';
import { resolveBrand } from '@/features/brands/utils/resolveBrand';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { useLocalization } from '@/i18n';
import { useClockStore, useTodayDate } from '@/utils/clockStore';

import { useSavedOffer } from '../savedOfferStore';
import { getOfferState, isOfferNew, type OfferState } from '../utils/offerState';
import { getTimingBadge } from '../utils/timingBadge';

interface OfferView {
  brand: Brand;
  centreName: string;
  title: string;
  discountText: string;
  state: OfferState;
  timingBadge: BadgeProps;
  isNew: boolean;
}

/** Resolves what the UI shows of an offer, from the catalogue or else from the saved copy. */
export function useOfferView(offer: Offer): OfferView {
  const localization = useLocalization();
  const catalogue = useCatalogue();
  const { translateText } = useFeedText();
  const todayDate = useTodayDate();
  const { brandName = '', centreName = '', isWithdrawn } = useSavedOffer(offer.id) ?? {};
  const lastSeenAt = useBrandStore(({ visits }) => getLastSeenAt(visits, offer.brandId));
  const isNew = useClockStore((clock) => isOfferNew(offer, lastSeenAt, clock));
  const state = isWithdrawn ? 'ended' : getOfferState(offer, todayDate);

  return {
    brand: resolveBrand(catalogue, { brandId: offer.brandId, brandName }),
    centreName: catalogue.centres.get(offer.centreId)?.name ?? centreName,
    title: translateText(offer.title),
    discountText: translateText(offer.discountText),
    state,
    timingBadge: getTimingBadge(offer, state, todayDate, localization),
    isNew: isNew && !isWithdrawn,
  };
}
