import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Centre } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Artwork } from '@/components/Artwork';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { CentreBadges } from './CentreBadges';
import { CentreLocation } from './CentreLocation';
import { FavouriteButton } from './FavouriteButton';

export const CentreCard = memo(function CentreCard({ centre }: { centre: Centre }): ReactNode {
  const openScreen = useOpenScreen();

  return (
    <Card>
      <Touchable onPress={() => openScreen('CentreDetail', { centreId: centre.id })}>
        <Artwork hashKey={centre.id} style={styles.artwork} />
        <View style={styles.body}>
          <AppText variant="section">{centre.name}</AppText>
          <CentreLocation centre={centre} />
          <CentreBadges centre={centre} />
        </View>
      </Touchable>
      <FavouriteButton centre={centre} style={styles.favouriteButton} />
    </Card>
  );
});

const styles = StyleSheet.create({
  artwork: { height: 128 },
  body: { gap: 3, padding: 14 },
  favouriteButton: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
