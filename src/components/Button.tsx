import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { layout, radius, spacing, useAppTheme, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  tonal: {
    background: 'primaryContainer',
    border: 'primaryContainer',
    foreground: 'onPrimaryContainer',
  },
  outline: { background: 'surface', border: 'outline', foreground: 'onSurface' },
  destructive: { background: 'errorContainer', border: 'errorContainer', foreground: 'error' },
} satisfies Record<string, Record<'background' | 'border' | 'foreground', ColorName>>;

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  variant?: keyof typeof VARIANTS;
  shape?: 'block' | 'pill';
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  leading,
  trailing,
  variant = 'primary',
  shape = 'block',
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const { background, border, foreground } = VARIANTS[variant];
  const isPill = shape === 'pill';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      hitSlop={spacing.xs}
      {...touchableProps}
      style={[
        styles.button,
        styles[shape],
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isPill ? 15 : 19} color={foreground} />}
      {leading}
      <AppText
        variant={isPill ? 'label' : 'row'}
        color={foreground}
        style={[layout.shrink, layout.centeredText]}
      >
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
  },
  block: {
    minHeight: 52,
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.control,
  },
  // With its hit slop a pill is 44 pt high.
  pill: { minHeight: 36, gap: 6, paddingHorizontal: 14, borderRadius: radius.full },
});
