import { expect } from 'vitest';

import { startDatabaseProxy } from '../../test/databaseProxy.ts';
import { it } from '../../test/fixtures.ts';
import { connectDatabase, runTransaction } from './client.ts';

it('releases a connection that is lost as a transaction begins', async ({
  databaseUrl,
  logger,
}) => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const database = await connectDatabase(proxy.databaseUrl, logger);

  proxy.stopProxy();
  await expect(runTransaction(database, async () => {})).rejects.toThrow('begin');

  expect(database.$client.totalCount).toBe(0);
});
