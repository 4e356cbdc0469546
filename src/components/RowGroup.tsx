import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '@/theme';

import { Card } from './Card';

/** A card with a divider between its rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const dividerStyle = { borderTopWidth: 1, borderTopColor: colors.outline };
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && dividerStyle}>
          {row}
        </View>
      ))}
    </Card>
  );
}
