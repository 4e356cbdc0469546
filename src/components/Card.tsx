import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, shadows, spacing, useAppTheme } from '@/theme';

interface Props extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: Props): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, { backgroundColor: colors.surface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, boxShadow: shadows.card, overflow: 'hidden' },
  padded: { gap: spacing.md, padding: spacing.lg },
});
