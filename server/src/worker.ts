import { setTimeout } from 'node:timers/promises';

import { Logger as WorkerLogger, run, type Runner, type Task } from 'graphile-worker';
import type { Logger } from 'pino';

import { pruneCatalogue } from './catalogue/pruneCatalogue.ts';
import { isDatabaseReachable, type Database } from './db/client.ts';
import { getRootCause } from './errors.ts';
import { deliverPush, type DeliveryDependencies } from './push/deliverPush.ts';
import { DELIVERY_TASK_NAME, deliveryJobSchema } from './push/deliveryJob.ts';
import { prunePushData } from './push/prunePushData.ts';

// Daily at 03:00 UTC. `fill` runs the job at start-up if no process was running at that time.
const CRONTAB = '0 3 * * * prune_data ?fill=1d';

const RECONNECT_INTERVAL_MS = 1000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}

function withFailureHandling(database: Database, task: Task): Task {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (error) {
      // A failure that graphile-worker cannot record leaves the job locked for four hours.
      while (!helpers.abortSignal.aborted && !(await isDatabaseReachable(database))) {
        helpers.logger.warn('job waiting for the database');
        await setTimeout(RECONNECT_INTERVAL_MS);
      }
      // graphile-worker logs and stores the error, so it must not list query parameters.
      throw getRootCause(error);
    }
  };
}

export function startWorker(dependencies: DeliveryDependencies): Promise<Runner> {
  const { database, logger } = dependencies;
  return run({
    pgPool: database.$client,
    logger: createWorkerLogger(logger),
    concurrency: 4,
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    // With batching, a failed job update stops the worker instead of being an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    crontab: CRONTAB,
    taskList: {
      [DELIVERY_TASK_NAME]: withFailureHandling(database, (payload, { abortSignal }) =>
        deliverPush(dependencies, deliveryJobSchema.parse(payload), abortSignal),
      ),
      prune_data: withFailureHandling(database, async () => {
        await pruneCatalogue(database, new Date());
        await prunePushData(database, new Date());
      }),
    },
  });
}
