import type { ReactNode } from 'react';

import { StackScreen } from '@/components/StackScreen';
import { useOfferCollection } from '@/features/home/hooks/useOfferCollection';
import { FilteredOfferList } from '@/features/offers/components/FilteredOfferList';
import { useLocalization } from '@/i18n';

import type { ScreenProps } from './params';

export function OfferCollectionScreen({ route }: ScreenProps<'OfferCollection'>): ReactNode {
  const { t } = useLocalization();
  const { collection } = route.params;
  const offers = useOfferCollection(collection);

  return (
    <StackScreen title={t(`home.${collection}`)}>
      <FilteredOfferList offers={offers} />
    </StackScreen>
  );
}
