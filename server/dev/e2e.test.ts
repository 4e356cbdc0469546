import { expect } from 'vitest';

import { it } from '../test/fixtures.ts';
import { startServerProcess } from '../test/processes.ts';

it("allows the browser preview's cross-origin requests", async ({ databaseUrl }) => {
  const { api } = await startServerProcess(databaseUrl, 'dev/e2e.ts');

  const response = await api.sendRequest('/health', {
    headers: { Origin: 'http://localhost:8081' },
  });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});

it.for(['SIGTERM', 'SIGINT'])(
  'drops its database on %s',
  async (signal, { database, databaseUrl }) => {
    const server = await startServerProcess(databaseUrl, 'dev/e2e.ts');
    const [databaseName] = /tagtrip_e2e_\w+/.exec(server.output.stdout);

    await server.stopProcess(signal);

    const { rows } = await database.execute('select datname from pg_database');
    expect(rows).not.toContainEqual({ datname: databaseName });
  },
);
