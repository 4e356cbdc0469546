import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconLabel({ icon, label, color = 'onSurfaceVariant' }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <AppText variant="caption" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1.5 },
});
