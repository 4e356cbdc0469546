import assert from 'node:assert/strict';

import { and, eq, gt, sql } from 'drizzle-orm';

import { brands } from '../catalogue/tables.ts';
import { subtractDays } from '../dates.ts';
import type { Transaction } from '../db/client.ts';
import { OperatorError } from '../errors.ts';
import { queueDeliveryJob } from './deliveryJob.ts';
import { pendingDeliveries, pushes, subscriptions } from './tables.ts';

export const MAX_PUSHES_PER_WINDOW = 2;
export const PUSH_WINDOW_DAYS = 7;

export type PushSubmission = { status: 'queued'; installCount: number } | { status: 'suppressed' };

/** Queues a push to the brand's subscribers, unless the brand has reached its limit. */
export async function submitPush(
  transaction: Transaction,
  brandId: string,
  now: Date,
): Promise<PushSubmission> {
  // The row lock serializes a brand's submissions, so that the count below stays valid.
  const [brand] = await transaction
    .select({ id: brands.id })
    .from(brands)
    .where(eq(brands.id, brandId))
    .for('no key update');
  if (!brand) throw new OperatorError(`brandId "${brandId}" matches no brand`);

  const recentPushCount = await transaction.$count(
    pushes,
    and(eq(pushes.brandId, brandId), gt(pushes.submittedAt, subtractDays(now, PUSH_WINDOW_DAYS))),
  );
  if (recentPushCount >= MAX_PUSHES_PER_WINDOW) return { status: 'suppressed' };

  const [push] = await transaction.insert(pushes).values({ brandId, submittedAt: now }).returning();
  assert(push);
  const { rowCount } = await transaction.insert(pendingDeliveries).select(
    transaction
      .select({
        pushId: sql<number>`${push.id}::integer`.as('push_id'),
        installId: subscriptions.installId,
        brandId: subscriptions.brandId,
      })
      .from(subscriptions)
      .where(eq(subscriptions.brandId, brandId))
      // Omits a subscription that is being deleted, which would violate the foreign key.
      .for('key share', { skipLocked: true }),
  );
  await queueDeliveryJob(transaction, { pushId: push.id, retryCount: 0 });
  return { status: 'queued', installCount: rowCount ?? 0 };
}
