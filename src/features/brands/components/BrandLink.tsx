import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Brand } from '@/api/types';
import { Touchable } from '@/components/Touchable';
import { layout, TOUCH_TARGET_SIZE } from '@/theme';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { BrandAvatar } from './BrandAvatar';

/** An avatar that opens the brand's screen. */
export function BrandLink({ brand, size }: { brand: Brand; size: number }): ReactNode {
  const openScreen = useOpenScreen();

  return (
    <Touchable
      role="link"
      aria-label={brand.name}
      onPress={() => openScreen('Brand', { brandId: brand.id })}
      style={[layout.centered, styles.link]}
    >
      <BrandAvatar brand={brand} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE },
});
