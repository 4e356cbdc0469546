import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useAppTheme } from '@/theme';

const FADE_HEIGHT = 72;
const SCRIM_OPACITY = 0.55;

/** Keeps a light status bar readable over a bright image. */
export function StatusBarScrim(): ReactNode {
  const { top } = useSafeAreaInsets();
  const { colors } = useAppTheme();
  const gradientId = useId();
  const height = top + FADE_HEIGHT;

  return (
    <View style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset={top / height}
              stopColor={colors.statusBarScrim}
              stopOpacity={SCRIM_OPACITY}
            />
            <Stop offset={1} stopColor={colors.statusBarScrim} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
