import type { ReactNode } from 'react';

import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useLocalization } from '@/i18n';

import { useSettingsStore } from '../settingsStore';

export function ThemeSection(): ReactNode {
  const { t } = useLocalization();
  const selectedTheme = useSettingsStore((state) => state.theme);

  return (
    <Section title={t('settings.theme')}>
      <SegmentedControl
        options={[
          { value: 'system', label: t('settings.themeSystem'), icon: 'phone-portrait-outline' },
          { value: 'light', label: t('settings.themeLight'), icon: 'sunny-outline' },
          { value: 'dark', label: t('settings.themeDark'), icon: 'moon-outline' },
        ]}
        selectedValue={selectedTheme}
        onChange={(theme) => useSettingsStore.setState({ theme })}
      />
    </Section>
  );
}
