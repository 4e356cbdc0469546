import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { layout, radius, shadows, spacing, useAppTheme } from '@/theme';
import { useIsCompactLayout } from '@/utils/useIsCompactLayout';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  isSelected?: boolean;
}

export function ActionTile({ icon, label, isSelected, ...touchableProps }: Props): ReactNode {
  const { colors } = useAppTheme();
  const flexBasis = useIsCompactLayout() ? '40%' : '20%';
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
  const color = isSelected ? 'onPrimaryContainer' : 'onSurface';

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      {...touchableProps}
      style={[layout.centered, styles.tile, { flexBasis, backgroundColor }]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="badge" color={color} style={layout.centeredText}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
});
