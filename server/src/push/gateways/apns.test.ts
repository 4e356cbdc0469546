import { generateKeyPair } from 'jose';
import { expect, it, onTestFinished } from 'vitest';

import { buildMessage } from '../../../test/factories.ts';
import { startFakeApns } from '../../../test/fakeGatewayServers.ts';
import { setClock } from '../../../test/helpers.ts';

async function startApns(configOverrides) {
  const apns = await startFakeApns(configOverrides);
  onTestFinished(apns.stopServer);
  return {
    ...apns,
    sendMessage: () => apns.gateway.sendMessage('a1b2', buildMessage()),
    countProviderTokens: () =>
      new Set(apns.requests.map(({ headers }) => headers.authorization)).size,
  };
}

it('reports a message that APNs accepts as sent', async () => {
  const apns = await startApns();

  expect(await apns.sendMessage()).toEqual({ status: 'sent' });
});

it('addresses an alert to the app on the device', async () => {
  const apns = await startApns();

  await apns.sendMessage();

  expect(apns.requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/a1b2',
    'apns-topic': 'com.example.tagtrip',
    'apns-push-type': 'alert',
  });
});

it('sends the data where expo-notifications reads it', async () => {
  const apns = await startApns();

  await apns.sendMessage();

  expect(JSON.parse(apns.requests[0].body)).toEqual({
    aps: { alert: { title: 'H&M', body: 'New offers' }, sound: 'default' },
    body: { type: 'new_offers', brandId: 'b_1' },
  });
});

it('reports a message signed with the wrong key as rejected', async () => {
  const { privateKey } = await generateKeyPair('ES256');
  const apns = await startApns({ privateKey });

  expect(await apns.sendMessage()).toEqual({
    status: 'rejected',
    reason: 'APNs 403 InvalidProviderToken',
  });
});

it('signs one provider token for concurrent messages', async () => {
  const apns = await startApns();

  await Promise.all(Array.from({ length: 100 }, apns.sendMessage));

  expect(apns.countProviderTokens()).toBe(1);
});

it.each([
  { ageMinutes: 21, expectedCount: 1 },
  { ageMinutes: 59, expectedCount: 2 },
])(
  'has used $expectedCount provider token(s) after $ageMinutes minutes',
  async ({ ageMinutes, expectedCount }) => {
    const apns = await startApns();
    await apns.sendMessage();
    setClock(Date.now() + ageMinutes * 60_000);

    await apns.sendMessage();

    expect(apns.countProviderTokens()).toBe(expectedCount);
  },
);

it('signs a new provider token after ExpiredProviderToken', async () => {
  const apns = await startApns();
  apns.responseQueue.push({ statusCode: 403, body: { reason: 'ExpiredProviderToken' } });
  await apns.sendMessage();

  await apns.sendMessage();

  expect(apns.countProviderTokens()).toBe(2);
});

it.each(['Unregistered', 'ExpiredToken'])(
  'reports when the token became invalid for 410 %s',
  async (reason) => {
    const apns = await startApns();
    apns.responseQueue.push({ statusCode: 410, body: { reason, timestamp: 1_798_761_600_000 } });

    expect(await apns.sendMessage()).toEqual({
      status: 'unregistered',
      unregisteredAt: new Date('2027-01-01T00:00:00Z'),
    });
  },
);

it.each([
  [400, 'BadDeviceToken', 'rejected'],
  [400, 'DeviceTokenNotForTopic', 'rejected'],
  [403, 'ExpiredProviderToken', 'retryable'],
  [404, 'BadPath', 'rejected'],
  [405, 'MethodNotAllowed', 'rejected'],
  [413, 'PayloadTooLarge', 'rejected'],
  [429, 'TooManyRequests', 'retryable'],
  [429, 'TooManyProviderTokenUpdates', 'retryable'],
  [500, 'InternalServerError', 'retryable'],
  [503, 'Shutdown', 'retryable'],
])('reports %i %s as %s', async (statusCode, reason, status) => {
  const apns = await startApns();
  apns.responseQueue.push({ statusCode, body: { reason } });

  expect(await apns.sendMessage()).toEqual({ status, reason: `APNs ${statusCode} ${reason}` });
});

it('reports a 502 with an HTML body as retryable', async () => {
  const apns = await startApns();
  apns.responseQueue.push({ statusCode: 502, body: '<h1>Bad Gateway</h1>' });

  expect(await apns.sendMessage()).toEqual({ status: 'retryable', reason: 'APNs 502 Unknown' });
});
