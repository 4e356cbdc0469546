import * as Calendar from 'expo-calendar';

import { calendarService } from './calendarService';

jest.mock('expo-calendar', () => ({
  requestCalendarPermissions: async () => ({ granted: true }),
  getCalendars: jest.fn(),
}));

function buildCalendar(overrides = {}) {
  return { allowsModifications: true, createEvent: jest.fn(), ...overrides };
}

function addEventWithCalendars(...calendars) {
  Calendar.getCalendars.mockResolvedValueOnce(calendars);
  return calendarService.addAllDayEvent({ title: 'Last day', date: '2027-03-15' });
}

it('creates an all-day event between UTC midnights', async () => {
  const calendar = buildCalendar();

  await addEventWithCalendars(calendar);

  expect(calendar.createEvent).toHaveBeenCalledWith({
    title: 'Last day',
    allDay: true,
    startDate: new Date('2027-03-15T00:00:00Z'),
    endDate: new Date('2027-03-16T00:00:00Z'),
    timeZone: 'UTC',
  });
});

it('prefers the primary calendar', async () => {
  const primaryCalendar = buildCalendar({ isPrimary: true });

  await addEventWithCalendars(buildCalendar(), primaryCalendar);

  expect(primaryCalendar.createEvent).toHaveBeenCalledTimes(1);
});

it('reports that no calendar is writable', async () => {
  expect(await addEventWithCalendars(buildCalendar({ allowsModifications: false }))).toBe(
    'noCalendar',
  );
});
