import type { ReactNode } from 'react';

import { StackScreen } from '@/components/StackScreen';
import { FilteredOfferList } from '@/features/offers/components/FilteredOfferList';
import { useNewOffers } from '@/features/offers/hooks/useNewOffers';
import { useLocalization } from '@/i18n';

export function NewOffersScreen(): ReactNode {
  const { t } = useLocalization();
  const offers = useNewOffers();

  return (
    <StackScreen title={t('home.newOffers')}>
      <FilteredOfferList offers={offers} />
    </StackScreen>
  );
}
