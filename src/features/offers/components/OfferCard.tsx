import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Offer } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CarouselCard } from '@/components/CarouselCard';
import { BrandBackdrop } from '@/features/brands/components/BrandBackdrop';
import { useLocalization } from '@/i18n';
import { layout, spacing } from '@/theme';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { useOfferView } from '../hooks/useOfferView';

export const OfferCard = memo(function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const { t } = useLocalization();
  const openScreen = useOpenScreen();
  const { brand, centreName, title, discountText, timingBadge, isNew } = useOfferView(offer);
  const lineCount = useWindowDimensions().fontScale > 1 ? 3 : 1;

  return (
    <CarouselCard
      onPress={() => openScreen('OfferDetail', { offerId: offer.id })}
      image={
        <BrandBackdrop
          brand={brand}
          badge={timingBadge.tone && <Badge {...timingBadge} />}
          headline={discountText}
          headlineVariant="section"
          iconSize={92}
          imageUrl={offer.imageUrl}
          style={styles.image}
        />
      }
    >
      <View style={layout.inline}>
        <AppText variant="row" numberOfLines={lineCount} style={layout.fill}>
          {brand.name}
        </AppText>
        {isNew && <Badge label={t('offers.new')} tone="primary" />}
      </View>
      <AppText variant="caption" numberOfLines={lineCount}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" numberOfLines={lineCount}>
        {centreName}
      </AppText>
    </CarouselCard>
  );
});

const styles = StyleSheet.create({
  image: { flexGrow: 1, minHeight: 104, padding: spacing.md },
});
