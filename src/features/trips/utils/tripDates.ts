import type { Localization } from '@/i18n';
import { compareStrings } from '@/utils/collections';
import { countDaysBetween } from '@/utils/dates';

import type { Trip } from '../tripStore';

/** Both lists start with the trip that is closest to today. */
export function splitTrips(
  trips: Trip[],
  todayDate: string,
): { upcomingTrips: Trip[]; pastTrips: Trip[] } {
  const sortedTrips = [...trips].sort((first, second) => compareStrings(first.date, second.date));
  return {
    upcomingTrips: sortedTrips.filter((trip) => trip.date >= todayDate),
    pastTrips: sortedTrips.filter((trip) => trip.date < todayDate).reverse(),
  };
}

export function describeRelativeDate(date: string, todayDate: string, { t }: Localization): string {
  const dayCount = countDaysBetween(todayDate, date);
  if (dayCount < 0) return t('trips.daysAgo', { count: -dayCount });
  if (dayCount === 0) return t('trips.today');
  if (dayCount === 1) return t('trips.tomorrow');
  return t('trips.inDays', { count: dayCount });
}
