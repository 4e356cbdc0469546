import { runMain } from '../src/runMain.ts';
import { waitForShutdownSignal } from '../src/runServer.ts';
import { parseDevEnv, withTemporaryDatabase } from './databases.ts';
import { runDevServer } from './runDevServer.ts';

// Listening before the database exists ensures that a signal during start-up also drops it.
const shutdownSignal = waitForShutdownSignal();

await runMain(() =>
  withTemporaryDatabase('tagtrip_e2e', (databaseUrl) =>
    runDevServer({ ...parseDevEnv(), DATABASE_URL: databaseUrl }, shutdownSignal),
  ),
);
