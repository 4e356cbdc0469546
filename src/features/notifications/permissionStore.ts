import { create } from 'zustand';

import { useSettingsStore } from '@/features/settings/settingsStore';
import { i18n } from '@/i18n';
import type {
  NotificationChannel,
  NotificationPermission,
  NotificationService,
} from '@/services/types';

interface PermissionState {
  /** Null until the OS has answered for the first time. */
  permission: NotificationPermission | null;
  blockedChannels: NotificationChannel[];
}

export const usePermissionStore = create<PermissionState>()(() => ({
  permission: null,
  blockedChannels: [],
}));

/**
 * Android 13 shows no prompt until a channel exists. The channels are created before `permission`
 * is known, so they precede every request and every scheduled notification.
 */
export async function refreshPermission(notifications: NotificationService): Promise<void> {
  await notifications.createChannels({
    reminders: i18n.t('notifications.remindersChannel'),
    newOffers: i18n.t('notifications.newOffersChannel'),
  });
  usePermissionStore.setState({
    permission: await notifications.getPermission(),
    blockedChannels: await notifications.getBlockedChannels(),
  });
}

/** Shows the OS prompt, unless notifications are switched off or the OS would not show it. */
export async function requestPermission(notifications: NotificationService): Promise<void> {
  const { notificationsEnabled } = useSettingsStore.getState();
  if (!notificationsEnabled || usePermissionStore.getState().permission !== 'requestable') return;

  usePermissionStore.setState({ permission: await notifications.requestPermission() });
}
