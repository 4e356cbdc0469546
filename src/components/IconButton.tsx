import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, radius, shadows, TOUCH_TARGET_SIZE, useAppTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  variant?: 'raised' | 'plain';
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'raised',
  style,
  ...touchableProps
}: Props): ReactNode {
  const { colors } = useAppTheme();
  const raisedStyle = { backgroundColor: colors.surface, boxShadow: shadows.card };

  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[layout.centered, styles.button, variant === 'raised' && raisedStyle, style]}
    >
      <Icon name={icon} size={21} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: radius.full },
});
