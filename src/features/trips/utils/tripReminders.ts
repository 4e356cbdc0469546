import type { Reminder, ReminderContext } from '@/features/reminders/types';
import { getReminderTime } from '@/features/reminders/utils/reminderTiming';
import { addCalendarDays } from '@/utils/dates';

import type { TripValues } from '../tripStore';
import { getTripCentreName, getTripOffers } from './tripContent';

export function getTripReminderTime(tripDate: string, timeZone: string): Date {
  return getReminderTime(addCalendarDays(tripDate, -1), timeZone);
}

export function buildTripReminder(
  trip: TripValues & { id: string },
  { catalogue, todayDate, timeZone, localization }: ReminderContext,
): Reminder | null {
  if (!trip.remindDayBefore || !trip.date || trip.date < todayDate) return null;

  const { t, joinLabels } = localization;
  const brandCount = trip.brands.length;
  const offerCount = getTripOffers(catalogue, trip).length;
  const summary = joinLabels([
    brandCount > 0 && t('trips.notificationBrands', { count: brandCount }),
    offerCount > 0 && t('trips.notificationOffers', { count: offerCount }),
  ]);

  return {
    id: `trip:${trip.id}`,
    dueAt: getTripReminderTime(trip.date, timeZone),
    title: t('trips.notificationTitle', { centre: getTripCentreName(catalogue, trip) }),
    body: summary || t('trips.notificationFallback'),
    payload: { type: 'trip', tripId: trip.id },
  };
}
