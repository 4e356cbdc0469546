import { launchWithDraftTrip, launchWithTrip, press } from '@test/actions';
import { foregroundApp, getFireTimes, services } from '@test/app';
import { storeSettings } from '@test/storedData';
import { screen } from '@testing-library/react-native';

describe('the permission', () => {
  it('is not requested before the trip is saved', async () => {
    services.notifications.permission = 'requestable';

    await launchWithDraftTrip('2027-01-09');

    expect(services.notifications.permission).toBe('requestable');
  });

  it('is requested after the channels are created and before scheduling', async () => {
    services.notifications.permission = 'requestable';
    const spies = ['createChannels', 'requestPermission', 'schedule'].map((method) =>
      jest.spyOn(services.notifications, method),
    );
    await launchWithDraftTrip('2027-01-09');

    await press('Save trip');

    const [channelOrder, requestOrder, scheduleOrder] = spies.map(
      (spy) => spy.mock.invocationCallOrder[0],
    );
    expect(channelOrder).toBeLessThan(requestOrder);
    expect(requestOrder).toBeLessThan(scheduleOrder);
  });

  it('can be changed through a button on the trip card when denied', async () => {
    services.notifications.permission = 'denied';
    await launchWithTrip();

    await press('Open system settings');

    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('schedules the missed reminder when it is granted later', async () => {
    services.notifications.permission = 'denied';
    await launchWithTrip();
    expect(getFireTimes()).toEqual([]);

    services.notifications.permission = 'granted';
    await foregroundApp();

    expect(getFireTimes()).toEqual(['2027-01-15T08:00:00.000Z']);
  });
});

describe('a blocked Android channel', () => {
  it('is shown on the trip card if it is the reminders channel', async () => {
    services.notifications.blockedChannels = ['reminders'];

    await launchWithTrip();

    expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
  });

  it('schedules the missed reminder when it is unblocked', async () => {
    services.notifications.blockedChannels = ['reminders'];
    await launchWithTrip();
    expect(getFireTimes()).toEqual([]);

    services.notifications.blockedChannels = [];
    await foregroundApp();

    expect(getFireTimes()).toEqual(['2027-01-15T08:00:00.000Z']);
  });

  it('does not affect the reminder if it is the new offers channel', async () => {
    services.notifications.blockedChannels = ['newOffers'];

    await launchWithTrip();

    expect(getFireTimes()).toEqual(['2027-01-15T08:00:00.000Z']);
  });
});

it('says on the trip card that notifications are switched off', async () => {
  storeSettings({ notificationsEnabled: false });

  await launchWithTrip();

  expect(
    screen.getByText('Notifications are switched off in Tagtrip’s settings'),
  ).toBeOnTheScreen();
});
