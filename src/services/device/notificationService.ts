import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parseReminderPayload } from '../notificationPayloads';
import type { NotificationPermission, NotificationService } from '../types';
import { subscribeToResponses } from './notificationResponses';

const REMINDERS_CHANNEL_ID = 'reminders';
// The server names this channel in each FCM message.
const NEW_OFFERS_CHANNEL_ID = 'new-offers';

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
      await Notifications.setNotificationChannelAsync(REMINDERS_CHANNEL_ID, {
        name: names.reminders,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.setNotificationChannelAsync(NEW_OFFERS_CHANNEL_ID, {
        name: names.newOffers,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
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
          channelId: REMINDERS_CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    onOpen: (handler) => subscribeToResponses(parseReminderPayload, handler),
  };
}
