import { generateKeyPair } from 'jose';
import { expect, it, onTestFinished } from 'vitest';

import { buildMessage } from '../../../test/factories.ts';
import { startFakeFcm } from '../../../test/fakeGatewayServers.ts';
import { setClock } from '../../../test/helpers.ts';

async function startFcm(configOverrides) {
  const fcm = await startFakeFcm(configOverrides);
  onTestFinished(fcm.stopServer);
  return {
    ...fcm,
    sendMessage: () => fcm.gateway.sendMessage('id:APA91', buildMessage()),
    countTokenRequests: () => fcm.requests.filter(({ path }) => path === '/token').length,
  };
}

function buildErrorResponse(statusCode, status, errorCode) {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  return { statusCode, body: { error: { code: statusCode, status, details } } };
}

it('reports a message that FCM accepts as sent', async () => {
  const fcm = await startFcm();

  expect(await fcm.sendMessage()).toEqual({ status: 'sent' });
});

it("posts to the project's send method", async () => {
  const fcm = await startFcm();

  await fcm.sendMessage();

  expect(fcm.requests.at(-1).path).toBe('/v1/projects/tagtrip/messages:send');
});

it('sends the data where expo-notifications reads it', async () => {
  const fcm = await startFcm();

  await fcm.sendMessage();

  expect(JSON.parse(fcm.requests.at(-1).body).message).toEqual({
    token: 'id:APA91',
    notification: { title: 'H&M', body: 'New offers' },
    android: { notification: { channel_id: 'new-offers' } },
    data: {
      title: 'H&M',
      message: 'New offers',
      channelId: 'new-offers',
      body: '{"type":"new_offers","brandId":"b_1"}',
    },
  });
});

it('fails with the OAuth error if the key is wrong', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  const fcm = await startFcm({ privateKey });

  await expect(fcm.sendMessage()).rejects.toThrow('FCM token_uri answered 400 invalid_grant');
});

it('requests one access token for concurrent messages', async () => {
  const fcm = await startFcm();

  await Promise.all(Array.from({ length: 100 }, fcm.sendMessage));

  expect(fcm.countTokenRequests()).toBe(1);
});

it.each([
  { ageMinutes: 30, expectedCount: 1 },
  { ageMinutes: 59, expectedCount: 2 },
])(
  'has requested $expectedCount access token(s) after $ageMinutes minutes',
  async ({ ageMinutes, expectedCount }) => {
    const fcm = await startFcm();
    await fcm.sendMessage();
    setClock(Date.now() + ageMinutes * 60_000);

    await fcm.sendMessage();

    expect(fcm.countTokenRequests()).toBe(expectedCount);
  },
);

it('requests a new access token after UNAUTHENTICATED', async () => {
  const fcm = await startFcm();
  fcm.responseQueue.push(buildErrorResponse(401, 'UNAUTHENTICATED'));
  await fcm.sendMessage();

  await fcm.sendMessage();

  expect(fcm.countTokenRequests()).toBe(2);
});

it.each([
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'rejected'],
  [401, 'UNAUTHENTICATED', 'THIRD_PARTY_AUTH_ERROR', 'rejected'],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'rejected'],
  [404, 'NOT_FOUND', undefined, 'rejected'],
  [404, 'NOT_FOUND', 'UNREGISTERED', 'unregistered'],
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'retryable'],
  [500, 'INTERNAL', 'INTERNAL', 'retryable'],
  [503, 'UNAVAILABLE', 'UNAVAILABLE', 'retryable'],
])(
  'reports %i %s with errorCode %s as %s',
  async (statusCode, status, errorCode, expectedStatus) => {
    const fcm = await startFcm();
    fcm.responseQueue.push(buildErrorResponse(statusCode, status, errorCode));

    expect(await fcm.sendMessage()).toMatchObject({ status: expectedStatus });
  },
);

it.each([
  ['120', 120_000],
  ['Fri, 08 Jan 2027 09:05:00 GMT', 300_000],
  ['soon', undefined],
])('reads Retry-After "%s" as %s ms', async (header, retryAfterMs) => {
  const fcm = await startFcm();
  setClock('2027-01-08T09:00:00Z');
  fcm.responseQueue.push({ statusCode: 429, headers: { 'retry-after': header } });

  expect(await fcm.sendMessage()).toMatchObject({ status: 'retryable', retryAfterMs });
});
