import * as Calendar from 'expo-calendar';

import { calendarService } from './calendarService';

const mockCreateEvent = jest.fn();
jest.mock('expo-calendar', () => ({
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
  getDefaultCalendarSync: () => ({ createEvent: mockCreateEvent }),
}));

const EVENT = { title: 'Last day', date: '2027-03-15', location: 'Serravalle', notes: 'Notes' };

it('asks for write-only access', async () => {
  await calendarService.addAllDayEvent(EVENT);

  expect(Calendar.requestCalendarPermissions).toHaveBeenCalledWith(true);
});

it('creates an all-day event within the local day', async () => {
  await calendarService.addAllDayEvent(EVENT);

  expect(mockCreateEvent).toHaveBeenCalledWith({
    title: 'Last day',
    location: 'Serravalle',
    notes: 'Notes',
    allDay: true,
    startDate: new Date('2027-03-15T11:00:00Z'),
    endDate: new Date('2027-03-15T11:00:00Z'),
  });
});

it('reports a denied permission', async () => {
  Calendar.requestCalendarPermissions.mockResolvedValueOnce({ granted: false });

  expect(await calendarService.addAllDayEvent(EVENT)).toBe('denied');
});
