import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/theme';

import { AppText } from './AppText';
import { Screen } from './Screen';

interface Props {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, action, children }: Props): ReactNode {
  return (
    <Screen>
      <View style={[layout.header, layout.spread]}>
        <AppText role="heading" variant="tabTitle">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </Screen>
  );
}
