import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { layout } from '@/theme';

/** Scrolling content whose controls respond while the keyboard is open. A drag closes it. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.scrollContent}
    >
      {children}
    </ScrollView>
  );
}
