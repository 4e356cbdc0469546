import { create } from 'zustand';

import { createPersistedStore } from '@/storage/createPersistedStore';

import type { ScheduleRecord } from './types';

export const useScheduleStore = createPersistedStore<{ records: ScheduleRecord[] }>(
  'user:reminderSchedule',
  { records: [] },
);

interface ReconciliationState {
  /** Reminders that the OS rejected in the last reconciliation. */
  failedIds: string[];
  /** Reminders that wait for a free slot in the OS schedule. */
  deferredIds: string[];
  retryCount: number;
}

export const useReconciliationStore = create<ReconciliationState>()(() => ({
  failedIds: [],
  deferredIds: [],
  retryCount: 0,
}));

export function retryReminders(): void {
  useReconciliationStore.setState((state) => ({ retryCount: state.retryCount + 1 }));
}
