import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;

export interface Action {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: Action): void {
  Toast.show({
    type: 'app',
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function playToggleHaptic(): void {
  // The call rejects on devices without a haptic engine.
  selectionAsync().catch(() => undefined);
}
