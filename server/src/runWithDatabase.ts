import { pino, type Logger } from 'pino';

import { withDatabase, type Database } from './db/client.ts';
import { parseEnv, type Env } from './env.ts';
import { runMain } from './runMain.ts';

interface MainContext {
  env: Env;
  logger: Logger;
  database: Database;
}

/** Runs an entry point with the validated environment and a connection to DATABASE_URL. */
export function runWithDatabase(main: (context: MainContext) => Promise<void>): Promise<void> {
  return runMain(async () => {
    const env = parseEnv(process.env);
    const logger = pino({ level: env.LOG_LEVEL });
    await withDatabase(env.DATABASE_URL, logger, (database) => main({ env, logger, database }));
  });
}
