import type { ReminderPayload } from '@/services/notificationPayloads';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  NotificationService,
} from '@/services/types';
import { upsertBy } from '@/utils/collections';

import { FakeTapSource } from './FakeTapSource';

export class FakeNotificationService
  extends FakeTapSource<ReminderPayload>
  implements NotificationService
{
  permission: NotificationPermission = 'granted';
  /** The permission after the user answers the prompt. */
  promptResult: NotificationPermission = 'granted';
  channelNames: Record<string, string> = {};
  blockedChannels: NotificationChannel[] = [];
  pending: LocalNotification[] = [];
  delivered: LocalNotification[] = [];

  async createChannels(names: Record<string, string>): Promise<void> {
    this.channelNames = names;
  }

  async getBlockedChannels(): Promise<NotificationChannel[]> {
    return this.blockedChannels;
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'requestable') this.permission = this.promptResult;
    return this.permission;
  }

  async getPendingIds(): Promise<string[]> {
    return this.pending.map((notification) => notification.id);
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.pending = upsertBy(this.pending, notification, 'id');
  }

  async cancel(id: string): Promise<void> {
    this.pending = this.pending.filter((notification) => notification.id !== id);
  }

  deliverDueNotifications(): void {
    const isDue = ({ fireAt }: LocalNotification): boolean => Date.parse(fireAt) <= Date.now();
    this.delivered.push(...this.pending.filter(isDue));
    this.pending = this.pending.filter((notification) => !isDue(notification));
  }
}
