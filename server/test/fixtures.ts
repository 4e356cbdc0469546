import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pino } from 'pino';
import { test, vi } from 'vitest';

import { withTemporaryDatabase } from '../dev/databases.ts';
import { createApp } from '../src/app.ts';
import { withDatabase } from '../src/db/client.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { startHttpServer } from '../src/http/startHttpServer.ts';
import { createApiClient } from './apiClient.ts';

/** The remaining tables are emptied through their foreign keys. */
const TRUNCATE_STATEMENT = `truncate catalogue_versions, tombstones, countries, brands, translations,
  installs, graphile_worker._private_jobs, graphile_worker._private_known_crontabs cascade`;

const createFakeGateway = () => ({ sendMessage: vi.fn(async () => ({ status: 'sent' })) });

const testWithFakes = test
  .extend('silentLogger', { scope: 'file' }, () => pino({ level: 'silent' }))
  .extend('logEntries', () => [])
  .extend('pushGateways', () => ({ ios: createFakeGateway(), android: createFakeGateway() }));

/** Vitest's `it` with fixtures. Each test file has its own database, emptied before each test. */
export const it = testWithFakes.extend({
  databaseUrl: [
    async ({ silentLogger }, provide) => {
      await withTemporaryDatabase('tagtrip_test', async (databaseUrl) => {
        await withDatabase(databaseUrl, silentLogger, migrateDatabase);
        await provide(databaseUrl);
      });
    },
    { scope: 'file' },
  ],

  logger: async ({ logEntries }, provide) =>
    provide(pino({ level: 'debug' }, { write: (line) => logEntries.push(JSON.parse(line)) })),

  database: async ({ databaseUrl, logger }, provide) => {
    await withDatabase(databaseUrl, logger, async (database) => {
      await database.execute(TRUNCATE_STATEMENT);
      await provide(database);
    });
  },

  dependencies: async ({ database, logger, pushGateways }, provide) =>
    provide({ database, logger, pushGateways, trustedProxyCount: 0 }),

  api: async ({ dependencies }, provide) => {
    const server = await startHttpServer(createApp(dependencies), 0);
    await provide(createApiClient(server.port));
    await server.stop();
  },

  writeTemporaryFile: async ({ task }, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), `tagtrip-${task.id}-`));
    await provide(async (fileName, content) => {
      const filePath = path.join(directory, fileName);
      await writeFile(filePath, content);
      return filePath;
    });
    await rm(directory, { recursive: true });
  },
});
