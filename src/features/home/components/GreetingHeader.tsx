import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/i18n';
import { layout, radius, spacing, useAppTheme } from '@/theme';
import { useTodayDate } from '@/utils/clockStore';
import { useOpenScreen } from '@/utils/useOpenScreen';

export function GreetingHeader(): ReactNode {
  const { t, formatDate } = useLocalization();
  const { colors } = useAppTheme();
  const openScreen = useOpenScreen();
  const todayDate = useTodayDate();
  const fieldStyle = { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <View style={styles.header}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="caption" color="onSurfaceVariant">
            {formatDate(todayDate, 'longWeekday')}
          </AppText>
          <AppText role="heading" variant="title">
            {t('home.title')}
          </AppText>
        </View>
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => openScreen('Settings', undefined)}
        />
      </View>
      <Touchable
        aria-label={t('search.title')}
        onPress={() => openScreen('Search', undefined)}
        style={[layout.row, styles.searchField, fieldStyle]}
      >
        <View style={[layout.centered, styles.searchIcon, { backgroundColor: colors.primary }]}>
          <Icon name="search" size={18} color="onPrimary" />
        </View>
        <AppText color="onSurfaceVariant" style={layout.fill}>
          {t('search.placeholder')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: 6 },
  searchField: { padding: 6, paddingEnd: spacing.lg, borderWidth: 1, borderRadius: radius.full },
  searchIcon: { width: 38, height: 38, borderRadius: radius.full },
});
