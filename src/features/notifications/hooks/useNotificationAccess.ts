import { useSettingsStore } from '@/features/settings/settingsStore';
import type { NotificationChannel, NotificationPermission } from '@/services/types';

import { usePermissionStore } from '../permissionStore';

type NotificationAccess = NotificationPermission | 'switchedOff' | 'unknown';

/** The reasons for which the app cannot show a notification. */
export type NotificationBlocker = Exclude<NotificationAccess, 'granted' | 'unknown'>;

/** Combines the master switch with the OS permission. A blocked `channel` counts as "denied". */
export function useNotificationAccess(channel?: NotificationChannel): NotificationAccess {
  const notificationsEnabled = useSettingsStore((state) => state.notificationsEnabled);
  const permission = usePermissionStore((state) => state.permission);
  const isChannelBlocked = usePermissionStore(
    (state) => channel !== undefined && state.blockedChannels.includes(channel),
  );

  if (!notificationsEnabled) return 'switchedOff';
  return isChannelBlocked ? 'denied' : (permission ?? 'unknown');
}
