import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';

export function AboutSection(): ReactNode {
  const { t } = useLocalization();

  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="lock-closed-outline" />}
          title={t('settings.privacyTitle')}
          subtitle={t('settings.privacyText')}
        />
        <ListRow
          leading={<IconTile icon="library-outline" />}
          title={t('settings.creditsTitle')}
          subtitle={t('settings.creditsText')}
        />
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant" style={layout.centeredText}>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </Section>
  );
}
