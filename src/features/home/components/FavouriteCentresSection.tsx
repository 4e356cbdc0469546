import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Section } from '@/components/Section';
import { CentreCarousel } from '@/features/centres/components/CentreCarousel';
import { useFavouriteCentres } from '@/features/centres/favouriteCentreStore';
import { useLocalization } from '@/i18n';

export function FavouriteCentresSection(): ReactNode {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const centres = useFavouriteCentres();
  if (centres.length === 0) return null;

  function openFavorites(): void {
    navigation.navigate('Tabs', { screen: 'Favorites', params: { segment: 'centres' } });
  }

  return (
    <Section
      title={t('home.favouriteCentres')}
      action={{ label: t('common.seeAll'), onPress: openFavorites }}
    >
      <CentreCarousel centres={centres} />
    </Section>
  );
}
