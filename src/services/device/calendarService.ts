import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { readClock } from '@/utils/clockStore';
import { addCalendarDays, getInstantInZone } from '@/utils/dates';

import type { CalendarService } from '../types';

async function findWritableCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();

  // Android has no default calendar.
  const calendars = await Calendar.getCalendars();
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  return writableCalendars.find((calendar) => calendar.isPrimary) ?? writableCalendars[0];
}

/** Android expects UTC midnights with an exclusive end; iOS expects instants within the local day. */
function getAllDayRange(date: string): { startDate: Date; endDate: Date; timeZone?: string } {
  if (Platform.OS === 'ios') {
    const localNoon = getInstantInZone(date, '12:00', readClock().timeZone);
    return { startDate: localNoon, endDate: localNoon };
  }
  return {
    startDate: getInstantInZone(date, '00:00', 'UTC'),
    endDate: getInstantInZone(addCalendarDays(date, 1), '00:00', 'UTC'),
    timeZone: 'UTC',
  };
}

export const calendarService: CalendarService = {
  async addAllDayEvent({ date, ...details }) {
    const isWriteOnly = Platform.OS === 'ios';
    const permission = await Calendar.requestCalendarPermissions(isWriteOnly);
    if (!permission.granted) return 'denied';

    const calendar = await findWritableCalendar();
    if (!calendar) return 'noCalendar';

    await calendar.createEvent({ ...details, ...getAllDayRange(date), allDay: true });
    return 'added';
  },
};
