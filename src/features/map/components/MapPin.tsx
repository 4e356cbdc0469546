import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { layout, radius, TOUCH_TARGET_SIZE, useAppTheme } from '@/theme';

const PIN_SIZE = 36;

interface Props {
  /** The number of centres in a cluster. A single centre shows an icon instead. */
  countLabel?: string;
  isSelected?: boolean;
}

export function MapPin({ countLabel, isSelected = false }: Props): ReactNode {
  const { colors } = useAppTheme();
  const size = isSelected ? TOUCH_TARGET_SIZE : PIN_SIZE;
  const circleStyle = {
    width: size,
    height: size,
    backgroundColor: isSelected ? colors.alert : colors.primary,
    borderColor: colors.onDark,
  };

  return (
    <View collapsable={false} style={[layout.centered, styles.frame]}>
      <View style={[layout.centered, styles.circle, circleStyle]}>
        {countLabel ? (
          <AppText variant="label" color="onPrimary" allowFontScaling={false}>
            {countLabel}
          </AppText>
        ) : (
          <Icon name="storefront" size={size / 2.2} color={isSelected ? 'onDark' : 'onPrimary'} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android rasterizes a marker, so its outer size is fixed.
  frame: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  circle: { borderWidth: 2.5, borderRadius: radius.full },
});
