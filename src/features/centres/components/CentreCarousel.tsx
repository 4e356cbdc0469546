import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Centre } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { Carousel } from '@/components/Carousel';
import { CarouselCard } from '@/components/CarouselCard';
import { Flag } from '@/components/Flag';
import { useFeedText } from '@/features/catalogue/hooks/useFeedText';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { useOfferCount } from '../hooks/useOfferCount';

function CentreTile({ centre }: { centre: Centre }): ReactNode {
  const { t, joinLabels } = useLocalization();
  const { translateText } = useFeedText();
  const openScreen = useOpenScreen();
  const count = useOfferCount(centre.id);

  return (
    <CarouselCard
      image={<Artwork hashKey={centre.id} style={styles.artwork} />}
      onPress={() => openScreen('CentreDetail', { centreId: centre.id })}
    >
      <AppText variant="label">{centre.name}</AppText>
      <View style={layout.inline}>
        <Flag countryCode={centre.countryCode} width={15} />
        <AppText variant="caption" color="onSurfaceVariant" style={layout.shrink}>
          {joinLabels([translateText(centre.city), count > 0 && t('offers.count', { count })])}
        </AppText>
      </View>
    </CarouselCard>
  );
}

export function CentreCarousel({ centres }: { centres: Centre[] }): ReactNode {
  return (
    <Carousel
      items={centres}
      renderItem={(centre) => <CentreTile key={centre.id} centre={centre} />}
    />
  );
}

const styles = StyleSheet.create({
  artwork: { height: 84 },
});
