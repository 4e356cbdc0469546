import { once } from 'node:events';
import { json } from 'node:stream/consumers';

import { assertIsFeed } from '@/features/catalogue/utils/assertIsFeed';

import { createFakeCatalogueServer } from '../../dev/fakeCatalogueServer/createServer';
import { createApiClient } from './client';

let server;
let lastRequest;

async function connectToFakeServer(mode, timeoutMs?) {
  server = createFakeCatalogueServer(mode).listen(0, '127.0.0.1');
  server.prependListener('request', (request) => {
    const { method, url, headers } = request;
    const body = method === 'POST' ? json(request) : undefined;
    lastRequest = { method, url, installId: headers['x-install-id'], body };
  });
  await once(server, 'listening');
  return createApiClient(`http://127.0.0.1:${server.address().port}`, timeoutMs);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('downloads a valid feed', async () => {
  const api = await connectToFakeServer('fixed');

  const body = await api.fetchFeed(null);

  expect(() => assertIsFeed(body)).not.toThrow();
});

it.each([
  [null, '/catalogue'],
  ['2027-01-08T06:00:00+01:00', '/catalogue?since=2027-01-08T06:00:00%2B01:00'],
])('requests the cursor %s as %s', async (since, expectedUrl) => {
  const api = await connectToFakeServer('fixed');

  await api.fetchFeed(since);

  expect(lastRequest.url).toBe(expectedUrl);
});

it('rejects on status 500', async () => {
  const api = await connectToFakeServer('error');

  await expect(api.fetchFeed(null)).rejects.toThrow('status code 500');
});

it('rejects when the server does not answer in time', async () => {
  const api = await connectToFakeServer('timeout', 50);

  await expect(api.fetchFeed(null)).rejects.toThrow('timeout');
});

it('posts a subscription as JSON', async () => {
  const api = await connectToFakeServer('fixed');
  const subscription = { brandId: 'nike', token: 'abc', platform: 'ios', language: 'de' };

  await api.createPushSubscription('install-1', subscription);

  expect({ ...lastRequest, body: await lastRequest.body }).toEqual({
    method: 'POST',
    url: '/push/subscriptions',
    installId: 'install-1',
    body: subscription,
  });
});

it('deletes a subscription with the install id in a header', async () => {
  const api = await connectToFakeServer('fixed');

  await api.deletePushSubscription('install-1', 'nike');

  expect(lastRequest).toEqual({
    method: 'DELETE',
    url: '/push/subscriptions/nike',
    installId: 'install-1',
  });
});
