import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Brand } from '@/api/types';
import { AppText } from '@/components/AppText';
import { radius, spacing, useAppTheme, type TextVariant } from '@/theme';

import { getBrandColor, getBrandIcon } from '../utils/brandAppearance';

interface Props {
  brand: Brand;
  badge?: ReactNode;
  headline: string;
  headlineVariant: TextVariant;
  iconSize: number;
  /** Covers the brand's colour and icon once it has loaded. */
  imageUrl?: string | null;
  style: StyleProp<ViewStyle>;
}

export function BrandBackdrop({
  brand,
  badge,
  headline,
  headlineVariant,
  iconSize,
  imageUrl,
  style,
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const [hasImage, setHasImage] = useState(false);

  return (
    <View style={[styles.backdrop, { backgroundColor: getBrandColor(brand.id) }, style]}>
      <View aria-hidden style={[styles.icon, { bottom: iconSize / 12 }]}>
        <MaterialCommunityIcons
          name={getBrandIcon(brand)}
          size={iconSize}
          color={colors.onDarkOverlay}
        />
      </View>
      {imageUrl ? (
        <Image
          source={imageUrl}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
          onLoad={() => setHasImage(true)}
        />
      ) : null}
      <View>{badge}</View>
      <View style={hasImage && [styles.scrim, { backgroundColor: colors.imageScrim }]}>
        <AppText variant={headlineVariant} color="onDark">
          {headline}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'flex-start', justifyContent: 'space-between', overflow: 'hidden' },
  icon: { position: 'absolute', end: -spacing.xs, transform: [{ rotate: '-12deg' }] },
  scrim: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.control },
});
