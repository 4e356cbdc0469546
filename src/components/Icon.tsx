import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme, type ColorName } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

const DIRECTIONAL_ICONS: IconName[] = ['chevron-back', 'chevron-forward', 'open-outline', 'list'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control that contains it carries the accessible name. */
export function Icon({ name, size = 20, color = 'onSurface' }: Props): ReactNode {
  const { colors, isRtl } = useAppTheme();
  const isMirrored = isRtl && DIRECTIONAL_ICONS.includes(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
