import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import type { ScreenStateProps } from './ScreenState';

/** The empty state of one section of a screen. */
export function EmptyCard({ icon, title, message, action }: ScreenStateProps): ReactNode {
  return (
    <Card isPadded>
      <View style={layout.row}>
        <IconTile icon={icon} />
        <View style={layout.textColumn}>
          <AppText variant="row">{title}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button {...action} shape="pill" variant="tonal" />}
    </Card>
  );
}
