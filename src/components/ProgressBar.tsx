import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useAppTheme, type ColorName } from '@/theme';

export interface ProgressSegment {
  /** Between 0 and 1. */
  fraction: number;
  color: ColorName;
}

interface Props {
  trackColor: ColorName;
  /** Drawn one after another from the start edge. */
  segments: ProgressSegment[];
}

/** Illustrates figures that the adjacent text states, so screen readers skip it. */
export function ProgressBar({ trackColor, segments }: Props): ReactNode {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      {segments.map(({ fraction, color }) => (
        <View key={color} style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 7, borderRadius: radius.full, overflow: 'hidden' },
});
