import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Brand } from '@/api/types';
import { StatusBarScrim } from '@/components/StatusBarScrim';
import { SCREEN_MARGIN, spacing } from '@/theme';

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

  return (
    <View>
      <BrandBackdrop
        {...props}
        headlineVariant="figure"
        iconSize={200}
        style={[styles.hero, { minHeight: top + HERO_HEIGHT, paddingTop: top + HEADER_CLEARANCE }]}
      />
      {props.imageUrl ? <StatusBarScrim /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingStart: SCREEN_MARGIN, paddingEnd: spacing.xxl, paddingBottom: spacing.xl },
});
