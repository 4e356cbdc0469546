import { useSettingsStore } from '@/features/settings/settingsStore';
import type { NotificationPermission } from '@/services/types';

import { usePermissionStore } from '../permissionStore';

type NotificationAccess = NotificationPermission | 'switchedOff' | 'unknown';

/** The reasons for which the app cannot show a notification. */
export type NotificationBlocker = Exclude<NotificationAccess, 'granted' | 'unknown'>;

/** Combines the master switch with the OS permission. */
export function useNotificationAccess(): NotificationAccess {
  const notificationsEnabled = useSettingsStore((state) => state.notificationsEnabled);
  const permission = usePermissionStore((state) => state.permission);
  return notificationsEnabled ? (permission ?? 'unknown') : 'switchedOff';
}
