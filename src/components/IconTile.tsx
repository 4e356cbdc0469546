import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, useAppTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

export function IconTile({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[layout.centered, styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Icon name={icon} color="onPrimaryContainer" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: radius.control },
});
