import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { setNotificationsEnabled } from '@/features/settings/settingsStore';
import { useLocalization } from '@/i18n';

import { useNotificationAccess } from '../hooks/useNotificationAccess';
import { NotificationBanner } from './NotificationBanner';

export function NotificationSection(): ReactNode {
  const { t } = useLocalization();
  const access = useNotificationAccess();

  return (
    <Section title={t('settings.notifications')}>
      <Card>
        <SwitchRow
          leading={<IconTile icon="notifications-outline" />}
          title={t('settings.notificationsSwitch')}
          subtitle={t('settings.notificationsHint')}
          isOn={access !== 'switchedOff'}
          onChange={setNotificationsEnabled}
        />
      </Card>
      {access === 'denied' && <NotificationBanner blocker={access} />}
    </Section>
  );
}
