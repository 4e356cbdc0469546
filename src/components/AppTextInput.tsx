import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  getMaxFontScale,
  getTextStyle,
  TOUCH_TARGET_SIZE,
  useAppTheme,
  type TextVariant,
} from '@/theme';
import { hasArabicLetters } from '@/utils/bidi';

interface Props extends TextInputProps {
  'aria-label': string;
  value: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

export function AppTextInput({ variant = 'input', style, ...inputProps }: Props): ReactNode {
  const { colors, isDark, isRtl } = useAppTheme();
  const isArabic = hasArabicLetters(inputProps.value || (inputProps.placeholder ?? ''));
  // A line height shifts the text of a single-line input off centre on iOS.
  const { fontFamily, fontSize } = getTextStyle(variant, isArabic);

  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.onSurface, textAlign: isRtl ? 'right' : 'left' },
        isArabic && styles.arabicText,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: TOUCH_TARGET_SIZE, padding: 0 },
  arabicText: { writingDirection: 'rtl' },
});
