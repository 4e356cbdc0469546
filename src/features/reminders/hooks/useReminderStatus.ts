import { useBlockerActions } from '@/features/notifications/hooks/useBlockerActions';
import { useNotificationAccess } from '@/features/notifications/hooks/useNotificationAccess';
import { useLocalization } from '@/i18n';
import { useClockStore } from '@/utils/clockStore';
import { getDateInZone, getTimeInZone } from '@/utils/dates';
import type { Action } from '@/utils/feedback';

import { retryReminders, useReconciliationStore, useScheduleStore } from '../reminderStore';
import type { Reminder } from '../types';
import { getReminderTiming } from '../utils/reminderTiming';

export interface ReminderStatus {
  label: string;
  /** True if the reminder will not fire as things stand. */
  hasProblem: boolean;
  action?: Action;
}

/** `isDraft` marks an unsaved reminder, whose save will request the permission. */
export function useReminderStatus(
  reminder: Pick<Reminder, 'id' | 'dueAt'> | null,
  { isDraft = false } = {},
): ReminderStatus | null {
  const { t, formatDate } = useLocalization();
  const clock = useClockStore();
  const records = useScheduleStore((state) => state.records);
  const { failedIds, deferredIds } = useReconciliationStore();
  const access = useNotificationAccess('reminders');
  const blockerActions = useBlockerActions();
  if (!reminder) return null;

  const timing = getReminderTiming(reminder, records, clock);
  if (timing.state === 'sent') return { label: t('reminders.sent'), hasProblem: false };
  if (timing.state === 'tooLate') return { label: t('reminders.tooLate'), hasProblem: true };

  if (access === 'switchedOff' || access === 'denied' || (access === 'requestable' && !isDraft)) {
    const label = t(`notifications.${access}`);
    return { label, hasProblem: true, action: blockerActions[access] };
  }
  if (failedIds.includes(reminder.id)) {
    const action = { label: t('common.tryAgain'), onPress: retryReminders };
    return { label: t('reminders.failed'), hasProblem: true, action };
  }
  if (deferredIds.includes(reminder.id)) {
    return { label: t('reminders.deferred'), hasProblem: true };
  }

  const { fireAt } = timing.record;
  const label = t('reminders.scheduled', {
    date: formatDate(getDateInZone(fireAt, clock.timeZone), 'shortWeekday'),
    time: getTimeInZone(fireAt, clock.timeZone),
  });
  return { label, hasProblem: false };
}
