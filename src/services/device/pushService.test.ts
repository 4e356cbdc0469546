import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './pushService';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(),
}));

const api = { createPushSubscription: jest.fn(), deletePushSubscription: jest.fn() };

function emitTap(data) {
  const handler = jest.fn();
  createPushService(api).onOpen(handler);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ notification: { date: 1, request: { identifier: 'push', content: { data } } } });
  return handler;
}

it('subscribes with the native device token', async () => {
  const service = createPushService(api);
  await service.register('install-1');

  await service.subscribe('nike', 'de');

  expect(api.createPushSubscription).toHaveBeenCalledWith('install-1', {
    brandId: 'nike',
    token: 'device-token',
    platform: Platform.OS,
    language: 'de',
  });
});

it('unsubscribes after a failed registration', async () => {
  const service = createPushService(api);
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No Play services'));
  await expect(service.register('install-1')).rejects.toThrow('No Play services');

  await service.unsubscribe('nike');

  expect(api.deletePushSubscription).toHaveBeenCalledWith('install-1', 'nike');
});

it('times out a token request that never settles', async () => {
  Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => undefined));

  const registration = createPushService(api).register('install-1');
  jest.advanceTimersByTime(15_000);

  await expect(registration).rejects.toThrow('Timed out after 15000 ms');
});

it('reports a rotated token', () => {
  const handler = jest.fn();
  createPushService(api).onTokenChange(handler);

  Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'rotated-token' });

  expect(handler).toHaveBeenCalledWith('rotated-token');
});

it('reports a tapped push', () => {
  const payload = { type: 'new_offers', brandId: 'nike' };

  expect(emitTap(payload)).toHaveBeenCalledWith(payload);
});

it.each([null, 'text', {}, { type: 'new_offers' }, { type: 'new_offers', brandId: 7 }])(
  'ignores the malformed payload %j',
  (data) => {
    expect(emitTap(data)).not.toHaveBeenCalled();
  },
);
