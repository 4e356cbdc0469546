import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, shadows, spacing, useAppTheme } from '@/theme';
import { playToggleHaptic } from '@/utils/feedback';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.surfaceSelected, boxShadow: shadows.card };

  return (
    <View role="tablist" style={[styles.control, { backgroundColor: colors.surfaceVariant }]}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => {
              playToggleHaptic();
              onChange(value);
            }}
            style={[
              layout.inline,
              styles.segment,
              icon && styles.iconSegment,
              isSelected && selectedStyle,
            ]}
          >
            {icon && <Icon name={icon} size={15} color={color} />}
            <AppText variant="label" color={color} style={[layout.shrink, layout.centeredText]}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: 6,
    borderRadius: radius.control - 3,
  },
  iconSegment: { paddingHorizontal: spacing.md },
});
