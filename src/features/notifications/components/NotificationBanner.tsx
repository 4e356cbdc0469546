import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { useLocalization } from '@/i18n';

import { useBlockerActions } from '../hooks/useBlockerActions';
import type { NotificationBlocker } from '../hooks/useNotificationAccess';

export function NotificationBanner({ blocker }: { blocker: NotificationBlocker }): ReactNode {
  const { t } = useLocalization();
  const actions = useBlockerActions();

  return (
    <Banner
      icon="notifications-off-outline"
      title={t(`notifications.${blocker}`)}
      action={actions[blocker]}
    />
  );
}
