import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMaxFontScale, layout, spacing, TOUCH_TARGET_SIZE } from '@/theme';

import { AppText } from './AppText';
import { BackButton } from './BackButton';

export function StackHeader({ title, action }: { title?: string; action?: ReactNode }): ReactNode {
  return (
    <View style={[layout.header, styles.header]}>
      <BackButton />
      {title ? (
        <AppText
          role="heading"
          variant="section"
          numberOfLines={2}
          maxFontSizeMultiplier={getMaxFontScale('title')}
          style={[layout.fill, layout.centeredText]}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  action: { flexDirection: 'row', minWidth: TOUCH_TARGET_SIZE, gap: spacing.sm },
});
