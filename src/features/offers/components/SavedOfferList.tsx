import type { ReactNode } from 'react';

import { CatalogueList } from '@/features/catalogue/components/CatalogueList';
import { useLocalization } from '@/i18n';
import { useTodayDate } from '@/utils/clockStore';
import type { Action } from '@/utils/feedback';

import { useSavedOffers } from '../savedOfferStore';
import { sortByEndDate } from '../utils/offerState';
import { OfferRow } from './OfferRow';

export function SavedOfferList({ emptyAction }: { emptyAction: Action }): ReactNode {
  const { t } = useLocalization();
  const todayDate = useTodayDate();
  const savedOffers = useSavedOffers();
  const publishedOffers = savedOffers.flatMap((item) => (item.isWithdrawn ? [] : item.snapshot));
  const withdrawnOffers = savedOffers.flatMap((item) => (item.isWithdrawn ? item.snapshot : []));

  return (
    <CatalogueList
      items={[...sortByEndDate(publishedOffers, todayDate), ...withdrawnOffers]}
      renderItem={(offer) => <OfferRow offer={offer} />}
      emptyState={{
        icon: 'bookmark-outline',
        title: t('favorites.noOffersTitle'),
        message: t('favorites.noOffersMessage'),
        action: emptyAction,
      }}
    />
  );
}
