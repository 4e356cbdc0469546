import { and, eq, lte, notInArray, sql, type SQL } from 'drizzle-orm';
import type { Logger } from 'pino';

import type { Brand } from '../catalogue/schemas.ts';
import { brands } from '../catalogue/tables.ts';
import type { Database } from '../db/client.ts';
import { getErrorMessage } from '../errors.ts';
import { queueDeliveryJob, type DeliveryJob } from './deliveryJob.ts';
import type { PushGateways, SendResult } from './gateways/types.ts';
import { buildPushMessage } from './messages.ts';
import { installs, pendingDeliveries } from './tables.ts';

const BATCH_SIZE = 100;
const FIRST_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_COUNT = 8;

export interface DeliveryDependencies {
  database: Database;
  logger: Logger;
  pushGateways: PushGateways;
}

interface Delivery {
  install: typeof installs.$inferSelect;
  brand: Pick<Brand, 'id' | 'name'>;
}

interface DeliveryAttempt extends Delivery {
  result: SendResult;
}

/**
 * Returns one condition per batch of pending deliveries. Each is a closed key range: PostgreSQL has
 * no statistics for a new push, and would answer each ORDER BY with LIMIT by sorting all its rows.
 */
async function readBatchConditions(database: Database, pushId: number): Promise<SQL[]> {
  const belongsToPush = eq(pendingDeliveries.pushId, pushId);
  const rows = await database
    .select({ installId: pendingDeliveries.installId })
    .from(pendingDeliveries)
    .where(belongsToPush)
    .orderBy(pendingDeliveries.installId);

  const conditions: SQL[] = [];
  for (let index = 0; index < rows.length; index += BATCH_SIZE) {
    const installIds = rows.slice(index, index + BATCH_SIZE).map((row) => row.installId);
    const isInRange = sql`${pendingDeliveries.installId} between ${installIds.at(0)} and ${installIds.at(-1)}`;
    conditions.push(sql`${belongsToPush} and ${isInRange}`);
  }
  return conditions;
}

function readBatch(database: Database, batchCondition: SQL): Promise<Delivery[]> {
  return database
    .select({ install: installs, brand: { id: brands.id, name: brands.name } })
    .from(pendingDeliveries)
    .innerJoin(installs, eq(installs.id, pendingDeliveries.installId))
    .innerJoin(brands, eq(brands.id, pendingDeliveries.brandId))
    .where(batchCondition);
}

async function sendDelivery(
  pushGateways: PushGateways,
  { install, brand }: Delivery,
): Promise<SendResult> {
  const gateway = pushGateways[install.platform];
  if (!gateway) return { status: 'retryable', reason: `no credentials for ${install.platform}` };
  try {
    return await gateway.sendMessage(install.token, buildPushMessage(brand, install.language));
  } catch (error) {
    return { status: 'retryable', reason: getErrorMessage(error) };
  }
}

async function recordAttempts(
  database: Database,
  batchCondition: SQL,
  attempts: DeliveryAttempt[],
): Promise<void> {
  const retryableInstallIds = attempts
    .filter(({ result }) => result.status === 'retryable')
    .map(({ install }) => install.id);
  await database
    .delete(pendingDeliveries)
    .where(and(batchCondition, notInArray(pendingDeliveries.installId, retryableInstallIds)));

  for (const { install, result } of attempts) {
    if (result.status !== 'unregistered') continue;
    // An install that has registered again since, with this token or another, is kept.
    await database
      .delete(installs)
      .where(
        and(
          eq(installs.id, install.id),
          eq(installs.token, install.token),
          lte(installs.registeredAt, result.unregisteredAt),
        ),
      );
  }
}

function logResults(logger: Logger, job: DeliveryJob, results: SendResult[]): void {
  const counts = { sent: 0, unregistered: 0, retryable: 0, rejected: 0 };
  const reasons = new Set<string>();
  for (const result of results) {
    counts[result.status] += 1;
    if ('reason' in result) reasons.add(result.reason);
  }
  const level = reasons.size > 0 ? 'warn' : 'info';
  logger[level]({ ...job, ...counts, reasons: [...reasons] }, 'push delivery attempted');
}

async function scheduleRetry(
  { database, logger }: DeliveryDependencies,
  { pushId, retryCount }: DeliveryJob,
  results: SendResult[],
): Promise<void> {
  const retryableResults = results.filter((result) => result.status === 'retryable');
  if (retryableResults.length === 0) return;
  if (retryCount >= MAX_RETRY_COUNT) {
    logger.error({ pushId, installCount: retryableResults.length }, 'push delivery abandoned');
    await database.delete(pendingDeliveries).where(eq(pendingDeliveries.pushId, pushId));
    return;
  }

  let delayMs = FIRST_RETRY_DELAY_MS * 2 ** retryCount;
  for (const { retryAfterMs = 0 } of retryableResults) delayMs = Math.max(delayMs, retryAfterMs);
  await queueDeliveryJob(database, { pushId, retryCount: retryCount + 1 }, delayMs);
}

/**
 * Attempts each pending delivery of a push once. Progress is stored after every batch, so a retry
 * omits the installs that the push has reached.
 */
export async function deliverPush(
  dependencies: DeliveryDependencies,
  job: DeliveryJob,
  abortSignal?: AbortSignal,
): Promise<void> {
  const { database, logger, pushGateways } = dependencies;
  const results: SendResult[] = [];

  for (const batchCondition of await readBatchConditions(database, job.pushId)) {
    abortSignal?.throwIfAborted();
    const batch = await readBatch(database, batchCondition);
    const attempts = await Promise.all(
      batch.map(async (delivery) => ({
        ...delivery,
        result: await sendDelivery(pushGateways, delivery),
      })),
    );
    await recordAttempts(database, batchCondition, attempts);
    results.push(...attempts.map(({ result }) => result));
  }

  logResults(logger, job, results);
  await scheduleRetry(dependencies, job, results);
}
