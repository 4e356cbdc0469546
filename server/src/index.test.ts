import { describe, expect } from 'vitest';

import { startDatabaseProxy } from '../test/databaseProxy.ts';
import { buildImportFile, buildOffer } from '../test/factories.ts';
import { syncReplica } from '../test/feedReplica.ts';
import { it } from '../test/fixtures.ts';
import { importJson, lockTable, readJobs, submitBrandPush } from '../test/helpers.ts';
import { startEntryPoint, startServerProcess } from '../test/processes.ts';

const getHealthStatus = async (server) => (await server.api.sendRequest('/health')).status;

it.beforeEach(async ({ database }) => {
  await importJson(database, buildImportFile());
});

it('says at start-up which platforms have no push credentials', async ({ databaseUrl }) => {
  const { output } = await startServerProcess(databaseUrl);

  expect(output.stdout).toMatch(/iOS push is off.*Android push is off/s);
});

it('exits with one line if the database is unreachable', async ({ databaseUrl }) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  proxy.stopProxy();

  const { exitCode, stderr } = await startEntryPoint('src/index.ts', {
    DATABASE_URL: proxy.databaseUrl,
  }).exit;

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ .*DATABASE_URL\.\n$/);
});

it('finishes a request in progress before it exits on SIGTERM', async ({
  database,
  databaseUrl,
}) => {
  const server = await startServerProcess(databaseUrl);
  const { waitForBlockedSession, releaseLock } = await lockTable(
    database,
    'offers',
    'access exclusive',
  );
  const pendingFeed = server.api.getFeed();
  await waitForBlockedSession();

  const exit = server.stopProcess('SIGTERM');
  await expect.poll(() => server.output.stdout).toContain('server stopping');
  releaseLock();

  expect((await pendingFeed).centres).toHaveLength(1);
  expect(await exit).toMatchObject({ exitCode: 0, stderr: '' });
});

it('lets a client alternate between two processes that share a database', async ({
  database,
  databaseUrl,
}) => {
  const servers = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);
  let replica;

  for (let index = 0; index < 6; index++) {
    await importJson(database, {
      offers: [buildOffer({ id: `o_${index}` })],
      deletedIds: { offers: [`o_${index - 2}`] },
    });
    replica = await syncReplica(servers[index % 2].api, replica);

    expect(replica).toEqual(await syncReplica(servers[(index + 1) % 2].api));
  }
  expect([...replica.offers.keys()]).toEqual(['o_4', 'o_5']);
});

describe('when the database restarts', () => {
  async function startServerAndStopDatabase(databaseUrl) {
    const proxy = await startDatabaseProxy(databaseUrl);
    const server = await startServerProcess(proxy.databaseUrl);
    const replica = await syncReplica(server.api);
    proxy.stopProxy();
    await expect.poll(() => server.output.stdout).toContain('database connection lost');
    return { server, replica, restartDatabase: proxy.restartProxy };
  }

  it('fails the health check only during the outage', async ({ databaseUrl }) => {
    const { server, restartDatabase } = await startServerAndStopDatabase(databaseUrl);
    expect(await getHealthStatus(server)).toBe(503);

    await restartDatabase();

    expect(await getHealthStatus(server)).toBe(200);
  });

  it("continues a client's deltas afterwards", async ({ database, databaseUrl }) => {
    const { server, replica, restartDatabase } = await startServerAndStopDatabase(databaseUrl);
    await restartDatabase();

    await importJson(database, { offers: [buildOffer()] });

    expect(await server.api.getFeed(replica.updatedAt)).toMatchObject({
      isFullSnapshot: false,
      offers: [{ id: 'o_1' }],
    });
  });

  it('runs jobs afterwards', async ({ database, databaseUrl }) => {
    const { restartDatabase } = await startServerAndStopDatabase(databaseUrl);
    await restartDatabase();

    await submitBrandPush(database);

    await expect.poll(() => readJobs(database)).toEqual([]);
  });
});
