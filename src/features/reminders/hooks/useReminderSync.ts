import { useEffect, useState } from 'react';

import { useNotificationAccess } from '@/features/notifications/hooks/useNotificationAccess';
import { useServices } from '@/services/ServicesContext';
import { useForegroundCount } from '@/utils/clockStore';

import { useReconciliationStore } from '../reminderStore';
import type { Reminder } from '../types';
import { createReconciler } from '../utils/createReconciler';

/** Keeps the OS schedule equal to `reminders`, or empty while notifications are blocked. */
export function useReminderSync(reminders: Reminder[]): void {
  const { notifications } = useServices();
  const [reconcileSchedule] = useState(() => createReconciler(notifications));
  const access = useNotificationAccess('reminders');
  const foregroundCount = useForegroundCount();
  const retryCount = useReconciliationStore((state) => state.retryCount);

  useEffect(() => {
    if (access !== 'unknown') reconcileSchedule(access === 'granted' ? reminders : []);
  }, [reconcileSchedule, reminders, access, foregroundCount, retryCount]);
}
