import { expect } from 'vitest';

import { it } from '../test/fixtures.ts';

it('answers an unknown route in the JSON error shape', async ({ api }) => {
  const response = await api.sendRequest('/admin');

  expect(await response.json()).toEqual({
    error: { status: 404, message: 'No route for GET /admin' },
  });
});

it('allows no cross-origin requests', async ({ api }) => {
  const response = await api.sendRequest('/health', {
    headers: { Origin: 'http://localhost:8081' },
  });

  expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
});

it('logs each request', async ({ api, logEntries }) => {
  await api.sendRequest('/health');

  expect(logEntries).toMatchObject([{ method: 'GET', path: '/health', status: 200 }]);
});

it('serves an empty catalogue before the first import', async ({ api }) => {
  expect(await api.getFeed()).toMatchObject({ isFullSnapshot: true, centres: [], offers: [] });
});
