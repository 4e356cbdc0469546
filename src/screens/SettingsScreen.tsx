import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { StackScreen } from '@/components/StackScreen';
import { CacheSection } from '@/features/catalogue/components/CacheSection';
import { NotificationSection } from '@/features/notifications/components/NotificationSection';
import { AboutSection } from '@/features/settings/components/AboutSection';
import { LanguageSection } from '@/features/settings/components/LanguageSection';
import { ThemeSection } from '@/features/settings/components/ThemeSection';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();

  return (
    <StackScreen title={t('settings.title')}>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <ThemeSection />
        <NotificationSection />
        <LanguageSection />
        <CacheSection />
        <AboutSection />
      </ScrollView>
    </StackScreen>
  );
}
