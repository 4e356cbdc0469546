import { setNotificationsEnabled } from '@/features/settings/settingsStore';
import { useLocalization } from '@/i18n';
import { useServices } from '@/services/ServicesContext';
import type { Action } from '@/utils/feedback';

import { requestPermission } from '../permissionStore';
import type { NotificationBlocker } from './useNotificationAccess';

/** Returns the button that removes each blocker. */
export function useBlockerActions(): Record<NotificationBlocker, Action> {
  const { t } = useLocalization();
  const { notifications, system } = useServices();

  function enableNotifications(): void {
    setNotificationsEnabled(true);
    requestPermission(notifications);
  }

  return {
    switchedOff: { label: t('notifications.turnOn'), onPress: enableNotifications },
    requestable: { label: t('notifications.allow'), onPress: enableNotifications },
    denied: { label: t('common.openSystemSettings'), onPress: () => system.openSettings() },
  };
}
