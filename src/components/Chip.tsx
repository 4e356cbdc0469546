import type { ReactNode } from 'react';

import { playToggleHaptic } from '@/utils/feedback';

import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';

interface Props extends Pick<ButtonProps, 'label' | 'icon' | 'leading' | 'isBusy'> {
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ isSelected, onPress, ...buttonProps }: Props): ReactNode {
  return (
    <Button
      {...buttonProps}
      shape="pill"
      variant={isSelected ? 'primary' : 'outline'}
      trailing={isSelected && <Icon name="close" size={15} color="onPrimary" />}
      aria-selected={isSelected}
      onPress={() => {
        playToggleHaptic();
        onPress();
      }}
    />
  );
}
