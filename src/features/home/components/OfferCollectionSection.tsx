import type { ReactNode } from 'react';

import { Section } from '@/components/Section';
import { OfferCarousel } from '@/features/offers/components/OfferCarousel';
import { useLocalization } from '@/i18n';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { useOfferCollection, type OfferCollection } from '../hooks/useOfferCollection';

export function OfferCollectionSection({ collection }: { collection: OfferCollection }): ReactNode {
  const { t } = useLocalization();
  const openScreen = useOpenScreen();
  const offers = useOfferCollection(collection);
  if (offers.length === 0) return null;

  return (
    <Section
      title={t(`home.${collection}`)}
      action={{
        label: t('common.seeAll'),
        onPress: () => openScreen('OfferCollection', { collection }),
      }}
    >
      <OfferCarousel offers={offers} />
    </Section>
  );
}
