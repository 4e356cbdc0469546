import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TRIP_PAYLOAD = { type: 'trip', tripId: 'a' };

let service;

beforeEach(() => {
  service = createNotificationService();
});

function buildResponse(data) {
  return { notification: { date: 1, request: { identifier: 'trip:a', content: { data } } } };
}

it('schedules a date trigger on the reminders channel under a stable id', async () => {
  await service.schedule({
    id: 'trip:a',
    fireAt: '2027-06-14T05:00:00.000Z',
    title: 'Title',
    body: 'Body',
    payload: TRIP_PAYLOAD,
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'trip:a',
    content: { title: 'Title', body: 'Body', data: TRIP_PAYLOAD, sound: true },
    trigger: { type: 'date', date: new Date('2027-06-14T05:00:00Z'), channelId: 'reminders' },
  });
});

it('shows a notification that arrives in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('cancels by id', async () => {
  await service.cancel('trip:a');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('trip:a');
});

it('lists the pending ids', async () => {
  const { request } = buildResponse(TRIP_PAYLOAD).notification;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

  expect(await service.getPendingIds()).toEqual(['trip:a']);
});

it('creates the named channels on Android only', async () => {
  await service.createChannels({ reminders: 'Erinnerungen', newOffers: 'Angebote' });

  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({
      ios: [],
      android: [
        ['reminders', { name: 'Erinnerungen' }],
        ['new-offers', { name: 'Angebote' }],
      ],
    }),
  );
});

it('reports a blocked channel on Android only', async () => {
  Notifications.getNotificationChannelsAsync.mockResolvedValue([
    { id: 'reminders', importance: Notifications.AndroidImportance.HIGH },
    { id: 'new-offers', importance: Notifications.AndroidImportance.NONE },
  ]);

  expect(await service.getBlockedChannels()).toEqual(
    Platform.select({ ios: [], android: ['newOffers'] }),
  );
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission %j to "%s"', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await service.getPermission()).toBe(expectedPermission);
});

describe('the tap that launched the app', () => {
  it('is reported once although the listener also receives it', () => {
    const handler = jest.fn();
    const response = buildResponse(TRIP_PAYLOAD);
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);

    service.onOpen(handler);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(handler.mock.calls).toEqual([[TRIP_PAYLOAD]]);
  });

  it('is cleared, so that a reload does not repeat it', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(TRIP_PAYLOAD));

    service.onOpen(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('is left for the push service if it is a push', () => {
    const response = buildResponse({ type: 'new_offers', brandId: 'nike' });
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);

    service.onOpen(jest.fn());

    expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });
});
