import { addDays, differenceInCalendarDays, formatISO, parseISO } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

// A calendar date is a "yyyy-MM-dd" string, so it compares as text and belongs to no time zone.

export function toCalendarDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getDateInZone(instant: Date | number | string, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

export function getTimeInZone(instant: Date | number | string, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'HH:mm');
}

/** Returns the instant at which clocks in `timeZone` show `time` ("HH:mm") on `date`. */
export function getInstantInZone(date: string, time: string, timeZone: string): Date {
  return fromZonedTime(`${date}T${time}`, timeZone);
}

export function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}
