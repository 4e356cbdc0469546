import { Hono } from 'hono';
import { expect, it } from 'vitest';

import { createErrorHandler } from './errors.ts';
import { createRateLimit, getClientAddress } from './rateLimit.ts';

it.each([
  { trustedProxyCount: 0, forwardedFor: 'forged', expected: 'socket' },
  { trustedProxyCount: 1, forwardedFor: 'forged, client', expected: 'client' },
  { trustedProxyCount: 2, forwardedFor: 'forged, client, cdn', expected: 'client' },
  { trustedProxyCount: 2, forwardedFor: 'client', expected: 'socket' },
])(
  'takes $expected as the address for $forwardedFor behind $trustedProxyCount proxies',
  async ({ trustedProxyCount, forwardedFor, expected }) => {
    const app = new Hono().get('/', (context) =>
      context.text(getClientAddress(context, trustedProxyCount)),
    );
    const bindings = { incoming: { socket: { remoteAddress: 'socket' } } };

    const response = await app.request(
      '/',
      { headers: { 'X-Forwarded-For': forwardedFor } },
      bindings,
    );

    expect(await response.text()).toBe(expected);
  },
);

it('tells a throttled client when to retry', async () => {
  const app = new Hono().use(createRateLimit(1, () => 'client')).onError(createErrorHandler());
  await app.request('/');

  const response = await app.request('/');

  expect(response.status).toBe(429);
  expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
});
