import type { Catalogue } from '@/features/catalogue/types';
import type { Localization } from '@/i18n';
import type { ReminderPayload } from '@/services/notificationPayloads';

/** A notification that the user's data calls for. */
export interface Reminder {
  id: string;
  /** 09:00 on the reminder's date in the current time zone. */
  dueAt: Date;
  title: string;
  body: string;
  payload: ReminderPayload;
}

/** What the OS was last given for a reminder. Once `fireAt` has passed, the reminder has fired. */
export interface ScheduleRecord {
  id: string;
  reminderDate: string;
  fireAt: string;
}

export type ReminderTiming =
  { state: 'scheduled' | 'sent'; record: ScheduleRecord } | { state: 'tooLate' };

/** The inputs, besides the user's data, from which a reminder's time and text are derived. */
export interface ReminderContext {
  catalogue: Catalogue;
  todayDate: string;
  timeZone: string;
  localization: Localization;
}
