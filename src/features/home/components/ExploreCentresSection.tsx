import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Centre } from '@/api/types';
import { Section } from '@/components/Section';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import type { Catalogue } from '@/features/catalogue/types';
import { getAllCentres, getCentreOffers } from '@/features/catalogue/utils/selectors';
import { CentreCarousel } from '@/features/centres/components/CentreCarousel';
import { useLocalization } from '@/i18n';

function sortCentresByOfferCount(catalogue: Catalogue): Centre[] {
  const countOffers = (centre: Centre): number => getCentreOffers(catalogue, centre.id).length;
  return [...getAllCentres(catalogue)].sort(
    (first, second) => countOffers(second) - countOffers(first),
  );
}

export function ExploreCentresSection(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const centres = sortCentresByOfferCount(useCatalogue());
  if (centres.length === 0) return null;

  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Centres' }),
  };
  return (
    <Section title={t('home.exploreCentres')} action={seeAllAction}>
      <CentreCarousel centres={centres} />
    </Section>
  );
}
