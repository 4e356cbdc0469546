import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { buildImportFile, buildSubscription } from '../../test/factories.ts';
import { it } from '../../test/fixtures.ts';
import { importJson, submitBrandPush } from '../../test/helpers.ts';
import { installs, subscriptions } from './tables.ts';

const INSTALL_ID = '3b241101-e2bb-4255-8caf-4136c566a962';
const OTHER_INSTALL_ID = '9f0c8a52-7d1e-4c3b-a6f4-52e8d7b1c0aa';

it.beforeEach(async ({ database }) => {
  await importJson(database, buildImportFile());
});

describe('POST /push/subscriptions', () => {
  it('stores one subscription for repeated requests', async ({ api, database }) => {
    const subscription = buildSubscription();
    await api.postSubscription(INSTALL_ID, subscription);

    const response = await api.postSubscription(INSTALL_ID, subscription);

    expect(response.status).toBe(204);
    expect(await database.select().from(subscriptions)).toEqual([
      { installId: INSTALL_ID, brandId: 'b_1' },
    ]);
  });

  it.for([{ token: 'rotated' }, { language: 'ar' }])(
    'updates the install with %o',
    async (change, { api, database }) => {
      await api.postSubscription(INSTALL_ID, buildSubscription());

      await api.postSubscription(INSTALL_ID, buildSubscription({ brandId: 'b_2', ...change }));

      expect(await database.select().from(installs)).toMatchObject([change]);
    },
  );

  it('leaves one recipient when reinstalls share a token', async ({ api, database }) => {
    const subscription = buildSubscription();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => api.postSubscription(randomUUID(), subscription)),
    );

    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204]);
    expect(await submitBrandPush(database)).toMatchObject({ installCount: 1 });
  });

  it("does not pass the previous install's brands on to a reinstall", async ({ api, database }) => {
    await api.postSubscription(
      OTHER_INSTALL_ID,
      buildSubscription({ token: 'same', brandId: 'b_1' }),
    );

    await api.postSubscription(INSTALL_ID, buildSubscription({ token: 'same', brandId: 'b_2' }));

    expect(await database.select().from(subscriptions)).toEqual([
      { installId: INSTALL_ID, brandId: 'b_2' },
    ]);
  });

  it('refuses an unknown brand with 404', async ({ api, database }) => {
    const response = await api.postSubscription(INSTALL_ID, buildSubscription({ brandId: 'b_9' }));

    expect(await response.json()).toEqual({
      error: { status: 404, message: 'brandId "b_9" matches no brand' },
    });
    expect(await database.$count(installs)).toBe(0);
  });

  it('refuses a platform without credentials with 503', async ({ api, database, pushGateways }) => {
    delete pushGateways.android;

    const response = await api.postSubscription(
      INSTALL_ID,
      buildSubscription({ platform: 'android' }),
    );

    expect(response.status).toBe(503);
    expect(await database.$count(installs)).toBe(0);
  });

  it.for([
    ['brandId', undefined],
    ['token', ''],
    ['token', 'a/b'],
    ['platform', 'web'],
    ['language', 'nl'],
  ])('names the field if %s is %j', async ([field, value], { api }) => {
    const response = await api.postSubscription(INSTALL_ID, buildSubscription({ [field]: value }));

    expect(await response.json()).toEqual({
      error: { status: 400, message: expect.stringContaining(`${field}: `) },
    });
  });

  it('names the header if the install id is not a UUID', async ({ api }) => {
    const response = await api.postSubscription('phone-1', buildSubscription());

    expect(await response.json()).toEqual({
      error: { status: 400, message: 'X-Install-Id: expected a UUID' },
    });
  });

  it.for([
    ['malformed', '{"brandId":', 400],
    ['missing', undefined, 400],
    ['oversized', JSON.stringify({ token: 'a'.repeat(5000) }), 413],
  ])('answers in the JSON error shape if the body is %s', async ([, body, status], { api }) => {
    const headers = { 'X-Install-Id': INSTALL_ID, 'Content-Type': 'application/json' };

    const response = await api.sendRequest('/push/subscriptions', {
      method: 'POST',
      headers,
      body,
    });

    expect(await response.json()).toEqual({ error: { status, message: expect.any(String) } });
  });

  it('logs no identifier when the database refuses the row', async ({
    api,
    database,
    logEntries,
  }) => {
    await database.execute('alter table installs add constraint refuse_rows check (false)');

    const response = await api.postSubscription(
      INSTALL_ID,
      buildSubscription({ token: 'device-token' }),
    );
    await database.execute('alter table installs drop constraint refuse_rows');

    expect(response.status).toBe(500);
    expect(JSON.stringify(logEntries)).not.toMatch(new RegExp(`device-token|${INSTALL_ID}`));
  });
});

describe('DELETE /push/subscriptions/:brandId', () => {
  it("keeps the install's other brands", async ({ api, database }) => {
    await api.postSubscription(INSTALL_ID, buildSubscription({ brandId: 'b_1' }));
    await api.postSubscription(INSTALL_ID, buildSubscription({ brandId: 'b_2' }));

    await api.deleteSubscription(INSTALL_ID, 'b_1');

    expect(await database.select().from(subscriptions)).toMatchObject([{ brandId: 'b_2' }]);
  });

  it("keeps another install's subscription", async ({ api, database }) => {
    await api.postSubscription(OTHER_INSTALL_ID, buildSubscription());

    await api.deleteSubscription(INSTALL_ID, 'b_1');

    expect(await database.$count(subscriptions)).toBe(1);
  });

  it('deletes the install with its last subscription', async ({ api, database }) => {
    await api.postSubscription(INSTALL_ID, buildSubscription());

    await api.deleteSubscription(INSTALL_ID, 'b_1');

    expect(await database.$count(installs)).toBe(0);
  });

  it('keeps a brand that the install subscribes to at the same time', async ({ api, database }) => {
    for (let index = 0; index < 20; index++) {
      const installId = randomUUID();
      await api.postSubscription(installId, buildSubscription({ brandId: 'b_1' }));

      await Promise.all([
        api.postSubscription(installId, buildSubscription({ brandId: 'b_2' })),
        api.deleteSubscription(installId, 'b_1'),
      ]);
    }

    expect(await submitBrandPush(database, 'b_2')).toMatchObject({ installCount: 20 });
  });

  it('answers 204 if there is no such subscription', async ({ api }) => {
    expect((await api.deleteSubscription(INSTALL_ID, 'b_9')).status).toBe(204);
  });
});

it('throttles only the install that exceeds 300 requests in a minute', async ({ api }) => {
  for (let index = 0; index < 300; index++) await api.deleteSubscription(INSTALL_ID, 'b_1');

  expect((await api.deleteSubscription(INSTALL_ID, 'b_1')).status).toBe(429);
  expect((await api.deleteSubscription(OTHER_INSTALL_ID, 'b_1')).status).toBe(204);
});
