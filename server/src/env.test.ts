import { expect, it } from 'vitest';

import { parseEnv } from './env.ts';

const DATABASE_URL = 'postgres://localhost/tagtrip';

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/tagtrip'],
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['APNS_ENVIRONMENT', 'development'],
])('names %s if it is %j', (name, value) => {
  expect(() => parseEnv({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});

it('treats an empty variable as unset', () => {
  expect(parseEnv({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
});
