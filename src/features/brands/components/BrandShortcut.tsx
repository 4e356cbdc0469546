import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Brand } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/i18n';
import { layout, radius, spacing, useAppTheme } from '@/theme';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { BrandAvatar } from './BrandAvatar';

interface Props {
  brand: Brand;
  newOfferCount: number;
}

/** A followed brand's avatar, with a ring and a count while the brand has new offers. */
export function BrandShortcut({ brand, newOfferCount }: Props): ReactNode {
  const { t, formatNumber, joinLabels } = useLocalization();
  const { colors } = useAppTheme();
  const openScreen = useOpenScreen();
  const hasNewOffers = newOfferCount > 0;
  const countStyle = { backgroundColor: colors.primary, borderColor: colors.background };

  return (
    <Touchable
      aria-label={joinLabels([
        brand.name,
        hasNewOffers && t('brands.newCount', { count: newOfferCount }),
      ])}
      onPress={() => openScreen('Brand', { brandId: brand.id })}
      style={styles.shortcut}
    >
      <View style={[styles.ring, { borderColor: hasNewOffers ? colors.primary : colors.outline }]}>
        <BrandAvatar brand={brand} size={50} />
        {hasNewOffers && (
          <View style={[layout.centered, styles.count, countStyle]}>
            <AppText variant="tabLabel" color="onPrimary" allowFontScaling={false}>
              {formatNumber(newOfferCount)}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" color="onSurfaceVariant" style={layout.centeredText}>
        {brand.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', maxWidth: 112, gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.full },
  count: {
    position: 'absolute',
    end: -6,
    bottom: -4,
    minWidth: 22,
    height: 22,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
