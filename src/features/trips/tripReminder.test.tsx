import { launchWithDraftTrip, launchWithTrip, pickDate, press } from '@test/actions';
import {
  flushUpdates,
  foregroundApp,
  getFireTimes,
  launchApp,
  restartApp,
  services,
} from '@test/app';
import { device } from '@test/device';
import { buildOffer, buildFeed, buildSavedOffer, buildTrip } from '@test/factories';
import { readStoredTrips, storeSavedOffers, storeTrips } from '@test/storedData';
import { act, screen } from '@testing-library/react-native';

describe('acceptance check 7: a trip created for tomorrow', () => {
  it('gets a reminder at 09:00 if it is created at 08:00', async () => {
    await launchWithDraftTrip('2027-01-09');

    await press('Save trip');

    expect(getFireTimes()).toEqual(['2027-01-08T08:00:00.000Z']);
  });

  it('shows a notice if it is created at 10:00', async () => {
    jest.setSystemTime(new Date('2027-01-08T09:00:00Z'));

    await launchWithDraftTrip('2027-01-09');

    expect(screen.getByText('No reminder: its time has already passed')).toBeOnTheScreen();
  });

  it('is saved although it is too late for its reminder', async () => {
    jest.setSystemTime(new Date('2027-01-08T09:00:00Z'));
    await launchWithDraftTrip('2027-01-09');

    await press('Save trip');

    expect(readStoredTrips()).toHaveLength(1);
    expect(getFireTimes()).toEqual([]);
  });

  it('loses its reminder when it is deleted', async () => {
    await launchWithTrip({ date: '2027-01-09' });
    await press('Reminder Fri 8 Jan, 09:00');

    await press('Delete trip');
    await press('Delete');

    expect(getFireTimes()).toEqual([]);
  });
});

describe('a scheduled reminder', () => {
  beforeEach(() =>
    launchWithTrip({ brands: [{ brandId: 'nike', brandName: 'Nike', checked: false }] }),
  );

  it('says what is waiting at the centre', () => {
    expect(services.notifications.pending).toMatchObject([
      {
        title: 'Tomorrow: Serravalle Designer Outlet',
        body: '1 brand on your list · 1 offer waiting for you',
      },
    ]);
  });

  it('moves with the date of the trip', async () => {
    await press('Reminder Fri 15 Jan, 09:00');
    await press('Saturday 16 January');
    await pickDate('2027-01-20');

    await press('Save trip');

    expect(getFireTimes()).toEqual(['2027-01-19T08:00:00.000Z']);
  });

  it('is cancelled by its toggle', async () => {
    await press('Reminder Fri 15 Jan, 09:00');
    await press('Remind me the day before', 'switch');

    await press('Save trip');

    expect(getFireTimes()).toEqual([]);
  });

  it('is cancelled by the master switch', async () => {
    await press('Settings');

    await press('Reminders and new offers', 'switch');

    expect(getFireTimes()).toEqual([]);
  });

  it('follows a language change', async () => {
    await press('Settings');

    await press('Deutsch', 'radio');

    expect(services.notifications.pending[0].title).toBe('Morgen: Serravalle Designer Outlet');
  });

  it('is not submitted again on foreground', async () => {
    const schedule = jest.spyOn(services.notifications, 'schedule');

    await foregroundApp();

    expect(schedule).not.toHaveBeenCalled();
  });

  it('is submitted again at a cold start, in case of a force-stop', async () => {
    const schedule = jest.spyOn(services.notifications, 'schedule');

    await restartApp();

    expect(schedule.mock.calls).toMatchObject([[{ id: 'trip:trip-1' }]]);
  });

  it('is left alone on foreground at 09:20 while undelivered', async () => {
    await foregroundApp({ now: '2027-01-15T08:20:00Z' });

    expect(getFireTimes()).toEqual(['2027-01-15T08:00:00.000Z']);
  });

  it('is delivered at the next start that day if a force-stop suppressed it', async () => {
    jest.setSystemTime(new Date('2027-01-15T14:00:00Z'));

    await restartApp();

    expect(getFireTimes()).toEqual([expect.stringMatching(/^2027-01-15T14:00:10/)]);
  });

  it('shows as sent after it has fired', async () => {
    jest.setSystemTime(new Date('2027-01-15T10:00:00Z'));
    services.notifications.deliverDueNotifications();

    await restartApp();

    expect(screen.getByText('Reminder sent')).toBeOnTheScreen();
  });

  it('opens its trip when tapped', async () => {
    act(() => services.notifications.emitOpen({ type: 'trip', tripId: 'trip-1' }));
    await flushUpdates();

    expect(screen.getByText('Your trip')).toBeOnTheScreen();
  });
});

describe('a flight from London', () => {
  beforeEach(() => {
    device.timeZone = 'Europe/London';
    return launchWithTrip({ date: '2027-06-15' });
  });

  it('moves the reminder to 09:00 at the destination', async () => {
    await foregroundApp({ timeZone: 'Asia/Dubai' });

    expect(getFireTimes()).toEqual(['2027-06-14T05:00:00.000Z']);
  });

  it('east on the day keeps the pending request after 09:00 at the destination', async () => {
    await foregroundApp({ now: '2027-06-14T06:00:00Z', timeZone: 'Asia/Dubai' });

    expect(getFireTimes()).toEqual(['2027-06-14T08:00:00.000Z']);
  });

  it('west on the day does not repeat a reminder that has fired', async () => {
    jest.setSystemTime(new Date('2027-06-14T15:00:00Z'));
    services.notifications.deliverDueNotifications();

    await foregroundApp({ timeZone: 'America/Los_Angeles' });

    expect(getFireTimes()).toEqual([]);
  });
});

describe('when the OS rejects the reminder', () => {
  beforeEach(() => {
    jest.spyOn(services.notifications, 'schedule').mockRejectedValue(new Error('Rejected'));
    return launchWithTrip();
  });

  it('says so on the trip card', () => {
    expect(screen.getByText('The reminder couldn’t be set')).toBeOnTheScreen();
  });

  it('schedules it on "Try again"', async () => {
    services.notifications.schedule.mockRestore();

    await press('Try again');

    expect(getFireTimes()).toEqual(['2027-01-15T08:00:00.000Z']);
  });
});

it('schedules 3 later trips before the 57 soonest of 100 offer reminders', async () => {
  const offers = Array.from({ length: 100 }, (_, index) =>
    buildOffer({ id: `o${index}`, endDate: index < 43 ? '2027-03-01' : '2027-02-01' }),
  );
  const reminder = { daysBeforeEnd: 1 };
  storeSavedOffers(...offers.map((snapshot) => buildSavedOffer({ snapshot, reminder })));
  storeTrips(...['a', 'b', 'c'].map((id) => buildTrip({ id, date: '2027-03-20' })));

  await launchApp(buildFeed({ offers }));

  expect(getFireTimes()).toEqual([
    ...Array(3).fill('2027-03-19T08:00:00.000Z'),
    ...Array(57).fill('2027-01-31T08:00:00.000Z'),
  ]);
});

describe('a tap that starts the app', () => {
  it('opens the trip', async () => {
    services.notifications.emitOpen({ type: 'trip', tripId: 'trip-1' });

    await launchWithTrip();

    expect(screen.getByText('Your trip')).toBeOnTheScreen();
  });

  it('opens the trip list if the trip is gone', async () => {
    services.notifications.emitOpen({ type: 'trip', tripId: 'deleted' });

    await launchApp();

    expect(screen.getByRole('tab', { name: 'Trips' })).toBeSelected();
  });
});
