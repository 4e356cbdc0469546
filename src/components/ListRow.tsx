import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout, spacing } from '@/theme';
import { useIsCompactLayout } from '@/utils/useIsCompactLayout';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

// The action wraps below the content if the content would be narrower than this.
const MIN_CONTENT_WIDTH = 170;

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  error?: string;
  leading?: ReactNode;
  titleBadge?: ReactNode;
  /** Part of the row's own touch target. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** A separate control beside the row. */
  action?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  error,
  leading,
  titleBadge,
  trailing,
  action,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
  const chevron = <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />;
  const content = (
    <>
      {leading}
      <View style={layout.textColumn}>
        <View style={layout.wrap}>
          <AppText variant="row" style={layout.shrink}>
            {title}
          </AppText>
          {titleBadge}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
        <FieldError message={error} />
      </View>
      {trailing ?? (onPress && !action && chevron)}
    </>
  );
  const contentStyle = [
    layout.row,
    styles.content,
    { flexBasis },
    isCompact && styles.compactContent,
  ];

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable {...accessibilityProps} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  content: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  compactContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
  action: { paddingEnd: spacing.md, paddingVertical: spacing.sm },
});
