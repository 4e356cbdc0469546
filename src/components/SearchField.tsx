import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/i18n';
import { layout, radius, spacing, useAppTheme } from '@/theme';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  query: string;
  placeholder: string;
  autoFocus?: boolean;
  onChange: (query: string) => void;
}

export function SearchField({ query, placeholder, autoFocus, onChange }: Props): ReactNode {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.outline;

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="search" size={18} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        value={query}
        placeholder={placeholder}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={layout.fill}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          color="onSurfaceVariant"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: 14,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
