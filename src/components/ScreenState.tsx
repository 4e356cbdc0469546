import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout, radius, shadows, spacing, useAppTheme } from '@/theme';
import type { Action } from '@/utils/feedback';
import { useIsCompactLayout } from '@/utils/useIsCompactLayout';

import { AppText } from './AppText';
import { Artwork } from './Artwork';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

export interface ScreenStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

/** An empty, offline or error state that fills the screen. */
export function ScreenState({ icon, title, message, action }: ScreenStateProps): ReactNode {
  const { colors } = useAppTheme();
  const isCompact = useIsCompactLayout();

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Artwork hashKey={icon} style={[styles.artwork, isCompact && styles.compactArtwork]} />
      <View style={[layout.centered, styles.icon, { backgroundColor: colors.surface }]}>
        <Icon name={icon} size={28} color="primary" />
      </View>
      <AppText role="heading" variant="title" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={layout.centeredText}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  artwork: {
    width: 220,
    height: 148,
    borderRadius: radius.sheet,
    borderTopStartRadius: 110,
    borderTopEndRadius: 110,
  },
  compactArtwork: { width: 156, height: 104, borderTopStartRadius: 78, borderTopEndRadius: 78 },
  icon: {
    width: 56,
    height: 56,
    marginTop: -40,
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    boxShadow: shadows.card,
  },
  action: { marginTop: spacing.md },
});
