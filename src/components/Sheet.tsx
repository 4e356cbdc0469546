import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, SCREEN_MARGIN, shadows, spacing, useAppTheme } from '@/theme';

interface Props {
  /** A modal sheet dims the screen and reaches the bottom edge; any other sits above the tab bar. */
  isModal?: boolean;
  children: ReactNode;
  onClose: () => void;
}

// The library's backdrop, background and handle carry English accessibility labels.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle(): ReactNode {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

/** A bottom sheet as high as its content. It is open while mounted. */
export function Sheet({ isModal = false, children, onClose }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (isModal ? insets.bottom : 0);

  // The library ignores Android's back button.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View aria-modal={isModal} onAccessibilityEscape={onClose} style={styles.container}>
      <BottomSheet
        // VoiceOver reads an accessible sheet as one element.
        accessible={false}
        enablePanDownToClose
        topInset={isModal ? insets.top : 0}
        backdropComponent={isModal ? SheetBackdrop : undefined}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, zIndex: 2, pointerEvents: 'box-none' },
  background: {
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, margin: 10, borderRadius: radius.full },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
});
