import { describe, expect } from 'vitest';

import { buildImportFile, buildSubscription } from '../../test/factories.ts';
import { it } from '../../test/fixtures.ts';
import {
  getSentTokens,
  importJson,
  readJobs,
  submitBrandPush,
  subscribeInstall,
  subscribeInstalls,
} from '../../test/helpers.ts';
import { deliverPush } from './deliverPush.ts';
import { LANGUAGES } from './schemas.ts';
import { deleteSubscription, saveSubscription } from './subscriptions.ts';
import { installs, pendingDeliveries, pushes } from './tables.ts';

const RETRYABLE_RESULT = { status: 'retryable', reason: 'APNs 503 Shutdown' };

async function queuePush(database) {
  await submitBrandPush(database);
  const [push] = await database.select().from(pushes);
  return { pushId: push.id, retryCount: 0 };
}

/** Submits a push to one iOS install and runs one delivery attempt that has `result`. */
async function deliverWithResult(dependencies, result, retryCount = 0) {
  await subscribeInstall(dependencies.database);
  dependencies.pushGateways.ios.sendMessage.mockResolvedValue(result);
  await deliverPush(dependencies, { ...(await queuePush(dependencies.database)), retryCount });
}

it.beforeEach(async ({ database }) => {
  await importJson(database, buildImportFile());
});

describe('sending', () => {
  it("uses the gateway of each install's platform", async ({
    dependencies,
    database,
    pushGateways,
  }) => {
    await subscribeInstall(database, { platform: 'ios', token: 'iphone' });
    await subscribeInstall(database, { platform: 'android', token: 'pixel' });

    await deliverPush(dependencies, await queuePush(database));

    expect(getSentTokens(pushGateways.ios)).toEqual(['iphone']);
    expect(getSentTokens(pushGateways.android)).toEqual(['pixel']);
  });

  it("announces the brand in the install's language", async ({
    dependencies,
    database,
    pushGateways,
  }) => {
    await subscribeInstall(database, { token: 'iphone', language: 'de' });

    await deliverPush(dependencies, await queuePush(database));

    expect(pushGateways.ios.sendMessage).toHaveBeenCalledWith('iphone', {
      title: 'Alpina',
      body: 'Neue Outlet-Angebote sind da. Jetzt ansehen.',
      data: { type: 'new_offers', brandId: 'b_1' },
    });
  });

  it('has a different text for each of the seven languages', async ({
    dependencies,
    database,
    pushGateways,
  }) => {
    for (const language of LANGUAGES) await subscribeInstall(database, { language });

    await deliverPush(dependencies, await queuePush(database));

    const texts = pushGateways.ios.sendMessage.mock.calls.map(([, message]) => message.body);
    expect(new Set(texts).size).toBe(7);
  });

  it('reaches each install once across several batches', async ({
    dependencies,
    database,
    pushGateways,
  }) => {
    const tokens = await subscribeInstalls(database, 250);

    await deliverPush(dependencies, await queuePush(database));

    expect(getSentTokens(pushGateways.ios)).toEqual(tokens);
  });

  it('omits an install that unsubscribed after the submission', async ({
    dependencies,
    database,
    pushGateways,
  }) => {
    const installId = await subscribeInstall(database);
    await saveSubscription(database, installId, buildSubscription({ brandId: 'b_2' }));
    const job = await queuePush(database);
    await deleteSubscription(database, installId, 'b_1');

    await deliverPush(dependencies, job);

    expect(getSentTokens(pushGateways.ios)).toEqual([]);
  });

  it('does not report a push as sent without credentials', async ({
    dependencies,
    database,
    logEntries,
  }) => {
    await subscribeInstall(database);

    await deliverPush({ ...dependencies, pushGateways: {} }, await queuePush(database));

    expect(logEntries).toMatchObject([
      { sent: 0, retryable: 1, reasons: ['no credentials for ios'] },
    ]);
  });

  it('stops after the current batch when aborted', async ({
    dependencies,
    database,
    pushGateways,
  }) => {
    await subscribeInstalls(database, 150);
    const abortController = new AbortController();
    pushGateways.ios.sendMessage.mockImplementationOnce(async () => {
      abortController.abort();
      return { status: 'sent' };
    });

    const delivery = deliverPush(dependencies, await queuePush(database), abortController.signal);

    await expect(delivery).rejects.toThrow('aborted');
    expect(await database.$count(pendingDeliveries)).toBe(50);
  });
});

describe('retries', () => {
  it('resends only to the install that failed', async ({
    dependencies,
    database,
    pushGateways,
  }) => {
    await subscribeInstall(database, { platform: 'ios' });
    await subscribeInstall(database, { platform: 'android' });
    pushGateways.android.sendMessage.mockRejectedValueOnce(new Error('connect ECONNREFUSED'));
    const job = await queuePush(database);
    await deliverPush(dependencies, job);

    await deliverPush(dependencies, { ...job, retryCount: 1 });

    expect(pushGateways.ios.sendMessage).toHaveBeenCalledTimes(1);
    expect(pushGateways.android.sendMessage).toHaveBeenCalledTimes(2);
  });

  it.for([
    { retryCount: 0, retryAfterMs: undefined, delaySeconds: 60 },
    { retryCount: 3, retryAfterMs: 1000, delaySeconds: 480 },
    { retryCount: 0, retryAfterMs: 900_000, delaySeconds: 900 },
  ])(
    'waits $delaySeconds s after retry $retryCount with retryAfterMs $retryAfterMs',
    async ({ retryCount, retryAfterMs, delaySeconds }, { dependencies, database }) => {
      await deliverWithResult(dependencies, { ...RETRYABLE_RESULT, retryAfterMs }, retryCount);

      expect(await readJobs(database)).toEqual([{ taskName: 'deliver_push', delaySeconds }]);
    },
  );

  it('abandons a delivery after the eighth retry', async ({ dependencies, database }) => {
    await deliverWithResult(dependencies, RETRYABLE_RESULT, 8);

    expect(await database.$count(pendingDeliveries)).toBe(0);
  });

  it('does not retry a rejected message', async ({ dependencies, database }) => {
    await deliverWithResult(dependencies, { status: 'rejected', reason: 'APNs 400 BadTopic' });

    expect(await database.$count(pendingDeliveries)).toBe(0);
  });
});

describe('dead tokens', () => {
  it('deletes an install whose token is unregistered', async ({ dependencies, database }) => {
    await deliverWithResult(dependencies, {
      status: 'unregistered',
      unregisteredAt: new Date('2999-01-01'),
    });

    expect(await database.$count(installs)).toBe(0);
  });

  it("keeps an install that registered after the gateway's timestamp", async ({
    dependencies,
    database,
  }) => {
    await deliverWithResult(dependencies, {
      status: 'unregistered',
      unregisteredAt: new Date('2020-01-01'),
    });

    expect(await database.$count(installs)).toBe(1);
  });

  it('keeps an install whose message was rejected', async ({ dependencies, database }) => {
    await deliverWithResult(dependencies, {
      status: 'rejected',
      reason: 'APNs 400 BadDeviceToken',
    });

    expect(await database.$count(installs)).toBe(1);
  });
});
