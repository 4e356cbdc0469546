import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database, Transaction } from '../db/client.ts';

export const DELIVERY_TASK_NAME = 'deliver_push';

export const deliveryJobSchema = z.object({ pushId: z.int(), retryCount: z.int() });

export type DeliveryJob = z.infer<typeof deliveryJobSchema>;

/**
 * Adds the job through SQL, so that it commits or rolls back with the caller's transaction.
 * The job key limits a push to one scheduled job.
 */
export async function queueDeliveryJob(
  database: Database | Transaction,
  job: DeliveryJob,
  delayMs = 0,
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      ${DELIVERY_TASK_NAME},
      ${JSON.stringify(job)},
      job_key => ${`push:${job.pushId}`},
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => 10
    )
  `);
}
