import artwork1 from '@assets/artwork/centre-1.png';
import artwork2 from '@assets/artwork/centre-2.png';
import artwork3 from '@assets/artwork/centre-3.png';
import artwork4 from '@assets/artwork/centre-4.png';
import artwork5 from '@assets/artwork/centre-5.png';
import artwork6 from '@assets/artwork/centre-6.png';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '@/theme';
import { pickByHash } from '@/utils/collections';

const ARTWORKS = [artwork1, artwork2, artwork3, artwork4, artwork5, artwork6] as const;

interface Props {
  /** Selects the illustration. */
  hashKey: string;
  style: StyleProp<ViewStyle>;
}

export function Artwork({ hashKey, style }: Props): ReactNode {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryContainer }, style]}>
      <Image
        source={pickByHash(ARTWORKS, hashKey)}
        contentFit="cover"
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.artworkOverlay }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
