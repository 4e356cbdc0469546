import path from 'node:path';

import { describe, expect } from 'vitest';

import { withTemporaryDatabase } from '../../dev/databases.ts';
import { buildImportFile, buildOffer } from '../../test/factories.ts';
import { it } from '../../test/fixtures.ts';
import { importJson, lockTable, readJobs } from '../../test/helpers.ts';
import { runScript, startEntryPoint } from '../../test/processes.ts';
import { readFeed } from '../catalogue/feed/readFeed.ts';
import { pushes } from '../push/tables.ts';

const OFFERS_JSON = JSON.stringify({ offers: [buildOffer()] });

it.beforeEach(async ({ database }) => {
  await importJson(database, buildImportFile());
});

describe('catalogue:import', () => {
  it("imports a file relative to the operator's directory", async ({
    databaseUrl,
    writeTemporaryFile,
  }) => {
    const directory = path.dirname(await writeTemporaryFile('new offers.json', OFFERS_JSON));

    const result = await runScript(
      'catalogue:import',
      ['new offers.json'],
      { DATABASE_URL: databaseUrl },
      directory,
    );

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('offers: 1 added, 0 updated, 0 unchanged, 0 deleted'),
    });
  });

  it('reports a bad file without a stack trace', async ({ databaseUrl, writeTemporaryFile }) => {
    const filePath = await writeTemporaryFile(
      'offers.json',
      JSON.stringify({ offers: [buildOffer({ title: undefined })] }),
    );

    const result = await runScript('catalogue:import', [filePath], { DATABASE_URL: databaseUrl });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'offers[0].title (id "o_1") is missing\nNothing was imported.\n',
    });
  });

  it('prints its usage without a file', async ({ databaseUrl }) => {
    const result = await runScript('catalogue:import', [], { DATABASE_URL: databaseUrl });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'Usage: npm run catalogue:import -- FILE\n',
    });
  });
});

describe('an import that is killed halfway', () => {
  /** Kills the import after it has written its offers, while it queues their push. */
  async function killImport(database, databaseUrl, filePath) {
    const { waitForBlockedSession, releaseLock } = await lockTable(
      database,
      'pending_deliveries',
      'share',
    );
    const { stopProcess } = startEntryPoint(
      'src/cli/importCatalogue.ts',
      { DATABASE_URL: databaseUrl },
      [filePath],
    );
    await waitForBlockedSession();
    await stopProcess('SIGKILL');
    releaseLock();
  }

  it('leaves the database as it was', async ({ database, databaseUrl, writeTemporaryFile }) => {
    const expectedFeed = await readFeed(database);

    await killImport(database, databaseUrl, await writeTemporaryFile('offers.json', OFFERS_JSON));

    expect(await readFeed(database)).toEqual(expectedFeed);
    expect(await database.$count(pushes)).toBe(0);
  });

  it('can be run again', async ({ database, databaseUrl, writeTemporaryFile }) => {
    const filePath = await writeTemporaryFile('offers.json', OFFERS_JSON);
    await killImport(database, databaseUrl, filePath);

    const { stdout } = await runScript('catalogue:import', [filePath], {
      DATABASE_URL: databaseUrl,
    });

    expect(stdout).toMatch(/offers: 1 added.*pushes: 1 queued/s);
  });
});

describe('push:send', () => {
  it('queues two of four pushes from concurrent processes', async ({ database, databaseUrl }) => {
    const results = await Promise.all(
      Array.from({ length: 4 }, () =>
        runScript('push:send', ['b_1'], { DATABASE_URL: databaseUrl }),
      ),
    );

    const statuses = results.map(({ stdout }) => /queued|suppressed/.exec(stdout)?.[0]);
    expect(statuses.sort()).toEqual(['queued', 'queued', 'suppressed', 'suppressed']);
    expect(await readJobs(database)).toHaveLength(2);
  });

  it('fails for an unknown brand', async ({ databaseUrl }) => {
    const result = await runScript('push:send', ['b_9'], { DATABASE_URL: databaseUrl });

    expect(result).toMatchObject({ exitCode: 1, stderr: 'brandId "b_9" matches no brand\n' });
  });
});

describe('on an empty database', () => {
  it('db:seed says to migrate first', () =>
    withTemporaryDatabase('tagtrip_test', async (databaseUrl) => {
      const result = await runScript('db:seed', [], { DATABASE_URL: databaseUrl });

      expect(result).toMatchObject({
        exitCode: 1,
        stderr: expect.stringContaining('npm run db:migrate'),
      });
    }));

  it('db:migrate can run in two processes at once', () =>
    withTemporaryDatabase('tagtrip_test', async (databaseUrl) => {
      const runMigration = () => runScript('db:migrate', [], { DATABASE_URL: databaseUrl });

      expect(await Promise.all([runMigration(), runMigration()])).toMatchObject([
        { exitCode: 0 },
        { exitCode: 0 },
      ]);
    }));
});
