import type { LocalNotification, NotificationService } from '@/services/types';
import { createTaskQueue } from '@/utils/async';
import { readClock, type Clock } from '@/utils/clockStore';
import { haveSameJson } from '@/utils/json';

import { useReconciliationStore, useScheduleStore } from '../reminderStore';
import type { Reminder, ScheduleRecord } from '../types';
import { planSchedule } from './planSchedule';

const REDELIVERY_DELAY_MS = 10_000;

/**
 * A force-stop on Android cancels alarms that stay listed as pending. A reminder that came due in
 * the meantime is delivered now if its day has not passed.
 */
function recoverOverdueRecords(
  records: ScheduleRecord[],
  pendingIds: string[],
  { nowMs, todayDate }: Clock,
): ScheduleRecord[] {
  return records.flatMap((record) => {
    const isOverdue = Date.parse(record.fireAt) <= nowMs && pendingIds.includes(record.id);
    if (!isOverdue) return [record];
    if (record.reminderDate < todayDate) return [];
    return [{ ...record, fireAt: new Date(nowMs + REDELIVERY_DELAY_MS).toISOString() }];
  });
}

/** Returns the one function that changes the OS schedule. Its calls run one at a time. */
export function createReconciler(
  notifications: NotificationService,
): (reminders: Reminder[]) => Promise<void> {
  const enqueueTask = createTaskQueue();
  // Empty at a cold start, so every future reminder is then scheduled again.
  const submittedNotifications = new Map<string, LocalNotification>();
  let isColdStart = true;

  async function submitNotification(notification: LocalNotification): Promise<boolean> {
    try {
      await notifications.schedule(notification);
      submittedNotifications.set(notification.id, notification);
      return true;
    } catch {
      // The previous request with this id would fire at an outdated time.
      await notifications.cancel(notification.id);
      return false;
    }
  }

  async function reconcileSchedule(reminders: Reminder[]): Promise<void> {
    const pendingIds = await notifications.getPendingIds();
    const clock = readClock();
    const storedRecords = useScheduleStore.getState().records;
    const { entries, sentRecords, deferredIds } = planSchedule(
      reminders,
      isColdStart ? recoverOverdueRecords(storedRecords, pendingIds, clock) : storedRecords,
      clock,
    );
    isColdStart = false;

    // A sent reminder can still be pending, because Android may deliver it an hour late.
    const retainedIds = [...sentRecords, ...entries.map((entry) => entry.record)].map(
      (record) => record.id,
    );
    for (const id of pendingIds) {
      if (!retainedIds.includes(id)) await notifications.cancel(id);
    }

    const records = [...sentRecords];
    const failedIds: string[] = [];
    for (const { notification, record } of entries) {
      const isUpToDate =
        pendingIds.includes(record.id) &&
        haveSameJson(submittedNotifications.get(record.id), notification);
      if (isUpToDate || (await submitNotification(notification))) records.push(record);
      else failedIds.push(record.id);
    }

    if (!haveSameJson(records, storedRecords)) useScheduleStore.setState({ records });
    useReconciliationStore.setState({ failedIds, deferredIds });
  }

  return (reminders) =>
    enqueueTask(() => reconcileSchedule(reminders)).catch(() => {
      useReconciliationStore.setState({ failedIds: reminders.map((reminder) => reminder.id) });
    });
}
