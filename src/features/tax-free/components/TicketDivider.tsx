import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { layout, radius, useAppTheme } from '@/theme';

const NOTCH_SIZE = 18;

/** A dashed line between two notches in the edges of the enclosing card. */
export function TicketDivider({ cardPadding }: { cardPadding: number }): ReactNode {
  const { colors } = useAppTheme();
  const notch = <View style={[styles.notch, { backgroundColor: colors.background }]} />;

  return (
    <View aria-hidden style={[layout.inline, { marginHorizontal: -cardPadding - NOTCH_SIZE / 2 }]}>
      {notch}
      <View style={layout.fill}>
        <Svg width="100%" height={2}>
          <Line x2="100%" y1={1} y2={1} stroke={colors.refundHigh} strokeDasharray="3 4" />
        </Svg>
      </View>
      {notch}
    </View>
  );
}

const styles = StyleSheet.create({
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radius.full },
});
