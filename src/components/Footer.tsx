import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing, useAppTheme } from '@/theme';

/** Holds a screen's main button. Without children it only reserves the bottom safe area. */
export function Footer({ children }: { children?: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  if (!children) return <View style={{ height: insets.bottom }} />;

  return (
    <View
      style={[
        styles.footer,
        {
          paddingBottom: Math.max(insets.bottom, spacing.md),
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md, borderTopWidth: 1 },
});
