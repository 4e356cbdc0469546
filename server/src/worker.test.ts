import { expect } from 'vitest';

import { startDatabaseProxy } from '../test/databaseProxy.ts';
import { buildImportFile, buildOffer } from '../test/factories.ts';
import { it } from '../test/fixtures.ts';
import {
  getSentTokens,
  importJson,
  readJobs,
  subscribeInstall,
  subscribeInstalls,
} from '../test/helpers.ts';
import { offers } from './catalogue/tables.ts';
import { withDatabase } from './db/client.ts';
import { startWorker } from './worker.ts';

it.beforeEach(async ({ database }) => {
  await importJson(database, buildImportFile());
});

it("delivers an import's push once when two workers share the queue", async ({
  dependencies,
  database,
  pushGateways,
}) => {
  const tokens = await subscribeInstalls(database, 3);
  const workers = [await startWorker(dependencies), await startWorker(dependencies)];

  await importJson(database, { offers: [buildOffer()] });
  await expect.poll(() => readJobs(database)).toEqual([]);
  await Promise.all(workers.map((worker) => worker.stop()));

  expect(getSentTokens(pushGateways.ios)).toEqual(tokens);
});

it('leaves a retry scheduled after a temporary failure', async ({
  dependencies,
  database,
  pushGateways,
}) => {
  await subscribeInstall(database);
  pushGateways.ios.sendMessage.mockRejectedValue(new Error('connect ECONNREFUSED'));
  await importJson(database, { offers: [buildOffer()] });

  const worker = await startWorker(dependencies);

  await expect
    .poll(() => readJobs(database))
    .toEqual([{ taskName: 'deliver_push', delaySeconds: 60 }]);
  await worker.stop();
});

it('runs a daily pruning that was missed while no server was running', async ({
  dependencies,
  database,
}) => {
  await importJson(database, { offers: [buildOffer({ endDate: '2025-01-31' })] });
  await database.execute(`
    insert into graphile_worker._private_known_crontabs (identifier, known_since)
    values ('prune_data', now() - interval '2 days')`);

  const worker = await startWorker(dependencies);

  await expect.poll(() => database.$count(offers)).toBe(0);
  await worker.stop();
});

it('completes a delivery that a database restart interrupts', async ({
  dependencies,
  database,
  databaseUrl,
  logger,
  logEntries,
  pushGateways,
}) => {
  const tokens = await subscribeInstalls(database, 150);
  const proxy = await startDatabaseProxy(databaseUrl);
  pushGateways.ios.sendMessage.mockImplementationOnce(async () => {
    proxy.stopProxy();
    return { status: 'sent' };
  });
  await importJson(database, { offers: [buildOffer()] });

  await withDatabase(proxy.databaseUrl, logger, async (proxiedDatabase) => {
    const worker = await startWorker({ ...dependencies, database: proxiedDatabase });
    await expect.poll(() => JSON.stringify(logEntries)).toContain('job waiting for the database');
    await proxy.restartProxy();
    await expect.poll(() => readJobs(database)).toEqual([]);
    await worker.stop();
  });

  expect(new Set(getSentTokens(pushGateways.ios))).toEqual(new Set(tokens));
});

it('continues a delivery after a shutdown without resending', async ({
  dependencies,
  database,
  pushGateways,
}) => {
  const tokens = await subscribeInstalls(database, 250);
  const firstWorker = await startWorker(dependencies);
  pushGateways.ios.sendMessage.mockImplementationOnce(async () => {
    void firstWorker.stop();
    return { status: 'sent' };
  });
  await importJson(database, { offers: [buildOffer()] });
  await firstWorker.promise;

  const secondWorker = await startWorker(dependencies);
  await expect.poll(() => readJobs(database)).toEqual([]);
  await secondWorker.stop();

  expect(getSentTokens(pushGateways.ios)).toEqual(tokens);
});
