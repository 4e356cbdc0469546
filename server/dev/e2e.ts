import { runMain } from '../src/runMain.ts';
import { waitForShutdownSignal } from '../src/runServer.ts';
import { getDatabaseName, parseDevEnv, withTemporaryDatabase } from './databases.ts';
import { runDevServer } from './runDevServer.ts';

// Listening before the database exists ensures that a signal during start-up also drops it.
const shutdownSignal = waitForShutdownSignal();

await runMain(() =>
  withTemporaryDatabase('tagtrip_e2e', (databaseUrl) => {
    console.log(`Using the temporary database ${getDatabaseName(databaseUrl)}`);
    return runDevServer({ ...parseDevEnv(), DATABASE_URL: databaseUrl }, shutdownSignal);
  }),
);
