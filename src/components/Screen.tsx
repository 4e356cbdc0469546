import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, useAppTheme } from '@/theme';

/** Keeps its content below the status bar and above the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <View style={[layout.fill, { paddingTop: insets.top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}
