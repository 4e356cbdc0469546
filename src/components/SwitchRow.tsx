import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius, shadows, useAppTheme } from '@/theme';
import { playToggleHaptic } from '@/utils/feedback';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'aria-label'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  const { colors, isRtl } = useAppTheme();
  const onOffset = isRtl ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => {
        playToggleHaptic();
        onChange(!isOn);
      }}
      trailing={
        <View
          style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlTrack }]}
        >
          <Animated.View style={[styles.thumb, { backgroundColor: colors.onDark }, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', width: 50, padding: 2, borderRadius: radius.full },
  thumb: { width: 26, height: 26, borderRadius: radius.full, boxShadow: shadows.floating },
});
