import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parseReminderPayload } from '../notificationPayloads';
import type { NotificationChannel, NotificationPermission, NotificationService } from '../types';
import { subscribeToResponses } from './notificationResponses';

const CHANNELS: NotificationChannel[] = ['reminders', 'newOffers'];
const CHANNEL_IDS: Record<NotificationChannel, string> = {
  reminders: 'reminders',
  // The server names this channel in each FCM message.
  newOffers: 'new-offers',
};

// Android 13 reports status "denied" before the first prompt, and can report `granted` while the
// app's notifications are disabled, so neither field is sufficient alone.
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

export function createNotificationService(): NotificationService {
  // Without a handler the OS discards notifications while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async createChannels(names) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(CHANNEL_IDS.reminders, {
        name: names.reminders,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.setNotificationChannelAsync(CHANNEL_IDS.newOffers, {
        name: names.newOffers,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    async getBlockedChannels() {
      if (Platform.OS !== 'android') return [];
      const blockedIds = (await Notifications.getNotificationChannelsAsync())
        .filter(({ importance }) => importance === Notifications.AndroidImportance.NONE)
        .map(({ id }) => id);
      return CHANNELS.filter((channel) => blockedIds.includes(CHANNEL_IDS[channel]));
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    async getPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async schedule({ id, fireAt, title, body, payload }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: payload, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: CHANNEL_IDS.reminders,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    onOpen: (handler) => subscribeToResponses(parseReminderPayload, handler),
  };
}
