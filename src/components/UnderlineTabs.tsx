import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, TOUCH_TARGET_SIZE, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import type { SegmentedControlProps } from './SegmentedControl';
import { Touchable } from './Touchable';

export function UnderlineTabs<Value extends string>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppTheme();

  return (
    <View role="tablist" style={[styles.tabs, { borderColor: colors.outline }]}>
      {options.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          onPress={() => onChange(value)}
          style={[styles.tab, value === selectedValue && { borderColor: colors.primary }]}
        >
          <AppText
            variant="label"
            color={value === selectedValue ? 'primary' : 'onSurfaceVariant'}
            style={layout.centeredText}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1 },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
});
