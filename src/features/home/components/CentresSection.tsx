import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Centre } from '@/api/types';
import { Section } from '@/components/Section';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import type { Catalogue } from '@/features/catalogue/types';
import { getAllCentres, getCentreOffers } from '@/features/catalogue/utils/selectors';
import { CentreCarousel } from '@/features/centres/components/CentreCarousel';
import { useFavouriteCentres } from '@/features/centres/favouriteCentreStore';
import { useLocalization } from '@/i18n';

function sortCentresByOfferCount(catalogue: Catalogue): Centre[] {
  const countOffers = (centre: Centre): number => getCentreOffers(catalogue, centre.id).length;
  return [...getAllCentres(catalogue)].sort(
    (first, second) => countOffers(second) - countOffers(first),
  );
}

/** Shows the favourite centres, or the centres with the most offers until there is one. */
export function CentresSection(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const favouriteCentres = useFavouriteCentres();
  const hasFavourites = favouriteCentres.length > 0;
  const centres = hasFavourites ? favouriteCentres : sortCentresByOfferCount(catalogue);
  if (centres.length === 0) return null;

  function showAll(): void {
    navigation.navigate(
      'Tabs',
      hasFavourites
        ? { screen: 'Favorites', params: { segment: 'centres' } }
        : { screen: 'Centres' },
    );
  }

  return (
    <Section
      title={t(hasFavourites ? 'home.favouriteCentres' : 'home.exploreCentres')}
      action={{ label: t('common.seeAll'), onPress: showAll }}
    >
      <CentreCarousel centres={centres} />
    </Section>
  );
}
