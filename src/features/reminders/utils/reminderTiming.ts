import type { Clock } from '@/utils/clockStore';
import { getDateInZone, getInstantInZone } from '@/utils/dates';

import type { Reminder, ReminderTiming, ScheduleRecord } from '../types';

export const REMINDER_TIME = '09:00';

export function getReminderTime(reminderDate: string, timeZone: string): Date {
  return getInstantInZone(reminderDate, REMINDER_TIME, timeZone);
}

export function getReminderTiming(
  { id, dueAt }: Pick<Reminder, 'id' | 'dueAt'>,
  records: ScheduleRecord[],
  { nowMs, timeZone }: Clock,
): ReminderTiming {
  const reminderDate = getDateInZone(dueAt, timeZone);
  const record = records.find((item) => item.id === id && item.reminderDate === reminderDate);

  // After a flight west, dueAt can be in the future again although the reminder has fired.
  if (record && Date.parse(record.fireAt) <= nowMs) return { state: 'sent', record };
  if (dueAt.getTime() > nowMs) {
    return { state: 'scheduled', record: { id, reminderDate, fireAt: dueAt.toISOString() } };
  }
  // After a flight east, dueAt can be in the past although the request is still pending.
  return record ? { state: 'scheduled', record } : { state: 'tooLate' };
}
