import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Brand } from '@/api/types';
import { SCREEN_MARGIN, spacing, useAppTheme } from '@/theme';

import { BrandBackdrop } from './BrandBackdrop';

const HERO_HEIGHT = 224;
const HEADER_CLEARANCE = 72;

interface Props {
  brand: Brand;
  headline: string;
  imageUrl?: string | null;
}

export function BrandHero(props: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const scrimStyle = { height: top, backgroundColor: useAppTheme().colors.scrim };

  return (
    <View>
      <BrandBackdrop
        {...props}
        headlineVariant="figure"
        iconSize={200}
        style={[styles.hero, { minHeight: top + HERO_HEIGHT, paddingTop: top + HEADER_CLEARANCE }]}
      />
      {/* Keeps the light status bar readable over a bright image. */}
      {props.imageUrl ? <View style={[styles.statusBarScrim, scrimStyle]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, start: 0, end: 0 },
  hero: { paddingStart: SCREEN_MARGIN, paddingEnd: spacing.xxl, paddingBottom: spacing.xl },
});
