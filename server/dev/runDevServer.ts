import { cors } from 'hono/cors';
import { pino } from 'pino';
import pretty from 'pino-pretty';

import { createApp } from '../src/app.ts';
import { seedCatalogue } from '../src/catalogue/seedCatalogue.ts';
import { formatUtcDate } from '../src/dates.ts';
import { withDatabase } from '../src/db/client.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import type { Env } from '../src/env.ts';
import { createRouter } from '../src/http/createRouter.ts';
import { runServer } from '../src/runServer.ts';
import { loadSamples } from './loadSamples.ts';
import { createLoggingPushGateway } from './loggingPushGateway.ts';

/** Runs the server with sample data, a push gateway that logs, and CORS for the browser preview. */
export function runDevServer(env: Env, shutdownSignal?: Promise<NodeJS.Signals>): Promise<void> {
  const logger = pino(
    { level: env.LOG_LEVEL },
    pretty({ ignore: 'pid,hostname', singleLine: true, sync: true }),
  );

  return withDatabase(env.DATABASE_URL, logger, async (database) => {
    await migrateDatabase(database);
    await seedCatalogue(database);
    if ((await loadSamples(database, formatUtcDate(new Date()))) === 'skipped') {
      logger.warn('samples not loaded: the database holds real offers, hours or store lists');
    }

    const gateway = createLoggingPushGateway(logger);
    const dependencies = {
      database,
      logger,
      pushGateways: { ios: gateway, android: gateway },
      trustedProxyCount: env.TRUSTED_PROXY_COUNT,
    };
    const app = createRouter();
    app.use(cors());
    app.mount('/', createApp(dependencies).fetch, { replaceRequest: false });
    await runServer(app, env.PORT, dependencies, shutdownSignal);
  });
}
