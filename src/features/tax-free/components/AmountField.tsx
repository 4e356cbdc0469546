import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { IconLabel } from '@/components/IconLabel';
import { useLocalization } from '@/i18n';
import { layout, radius, spacing, useAppTheme } from '@/theme';
import type { Action } from '@/utils/feedback';

interface Props {
  label: string;
  currency: string;
  text: string;
  error?: string;
  warning?: string;
  autoFocus: boolean;
  removeAction?: Action;
  onChangeText: (text: string) => void;
}

export function AmountField({
  label,
  currency,
  text,
  error,
  warning,
  autoFocus,
  removeAction,
  onChangeText,
}: Props): ReactNode {
  const { getCurrencySymbol } = useLocalization();
  const { colors } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : validBorderColor;
  const variant = removeAction ? 'title' : 'figure';

  return (
    <Pressable
      accessible={false}
      onPress={() => inputRef.current?.focus()}
      style={[styles.field, { backgroundColor: colors.surface, borderColor }]}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <View style={layout.inline}>
        <AppText variant={variant} color="onSurfaceVariant">
          {getCurrencySymbol(currency)}
        </AppText>
        <AppTextInput
          ref={inputRef}
          aria-label={label}
          variant={variant}
          value={text}
          placeholder="0"
          inputMode="decimal"
          enterKeyHint="done"
          autoFocus={autoFocus}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={layout.fill}
        />
        {removeAction && (
          <IconButton {...removeAction} variant="plain" icon="close" color="onSurfaceVariant" />
        )}
      </View>
      <FieldError message={error} />
      {warning ? <IconLabel icon="alert-circle-outline" color="warning" label={warning} /> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
