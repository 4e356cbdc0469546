import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, TOUCH_TARGET_SIZE, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function TextButton({
  label,
  icon,
  color = 'primary',
  ...touchableProps
}: Props): ReactNode {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[layout.inline, styles.button]}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="label" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'flex-end',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
  },
});
