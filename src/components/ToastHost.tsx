import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { layout, radius, SCREEN_MARGIN, shadows, spacing, useAppTheme } from '@/theme';
import type { Action } from '@/utils/feedback';

import { AppText } from './AppText';
import { TextButton } from './TextButton';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

function ToastContent({
  text1 = '',
  isVisible,
  props: { action },
}: ToastConfigParams<{ action?: Action }>): ReactNode {
  const { colors } = useAppTheme();

  return (
    <View
      aria-hidden={!isVisible}
      style={[layout.row, styles.toast, { backgroundColor: colors.inverseSurface }]}
    >
      <AppText color="onInverseSurface" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color="inversePrimary"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = { app: (params) => <ToastContent {...params} /> };

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="app"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
});
