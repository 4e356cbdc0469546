import type { OpenAPIHono } from '@hono/zod-openapi';

import type { AppDependencies } from './app.ts';
import { readLatestVersion } from './catalogue/queries.ts';
import { startHttpServer } from './http/startHttpServer.ts';
import { startWorker } from './worker.ts';

/** The listeners stay installed, because a terminal and npm can each deliver the same signal. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

/** Serves `app` and runs jobs until `shutdownSignal` resolves, then finishes the work in progress. */
export async function runServer(
  app: OpenAPIHono,
  port: number,
  dependencies: AppDependencies,
  shutdownSignal = waitForShutdownSignal(),
): Promise<void> {
  const { database, logger } = dependencies;
  // Fails at start-up, instead of on each request, if the database is not migrated.
  await readLatestVersion(database);

  const httpServer = await startHttpServer(app, port);
  try {
    const worker = await startWorker(dependencies);
    logger.info({ port: httpServer.port }, 'server listening');

    const signal = await Promise.race([shutdownSignal, worker.promise]);
    if (!signal) throw new Error('The job worker stopped unexpectedly');
    logger.info({ signal }, 'server stopping');
    await worker.stop();
  } finally {
    await httpServer.stop();
  }
}
