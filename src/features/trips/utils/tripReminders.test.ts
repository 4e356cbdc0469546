import { getTripReminderTime } from './tripReminders';

it.each([
  ['2027-01-16', 'Europe/Rome', '2027-01-15T08:00:00.000Z'],
  ['2027-01-01', 'Europe/Istanbul', '2026-12-31T06:00:00.000Z'],
  ['2027-03-28', 'Europe/Berlin', '2027-03-27T08:00:00.000Z'],
  ['2027-03-29', 'Europe/Berlin', '2027-03-28T07:00:00.000Z'],
  ['2027-10-31', 'Europe/Berlin', '2027-10-30T07:00:00.000Z'],
  ['2027-11-01', 'Europe/Berlin', '2027-10-31T08:00:00.000Z'],
  ['2028-03-01', 'Asia/Kolkata', '2028-02-29T03:30:00.000Z'],
])('reminds of a trip on %s in %s at %s', (tripDate, timeZone, expectedInstant) => {
  expect(getTripReminderTime(tripDate, timeZone).toISOString()).toBe(expectedInstant);
});
