import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/theme';

import { Footer } from './Footer';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

interface Props {
  title?: string;
  action?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({ title, action, footer, children }: Props): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} action={action} />
      <View style={layout.fill}>{children}</View>
      <Footer>{footer}</Footer>
    </Screen>
  );
}
