import { and, eq, lt, notExists } from 'drizzle-orm';

import { subtractDays } from '../dates.ts';
import type { Database } from '../db/client.ts';
import { PUSH_WINDOW_DAYS } from './submitPush.ts';
import { installs, pushes, subscriptions } from './tables.ts';

/** Deletes the pushes that the limit no longer counts, and installs whose brands were all deleted. */
export async function prunePushData(database: Database, now: Date): Promise<void> {
  await database.delete(pushes).where(lt(pushes.submittedAt, subtractDays(now, PUSH_WINDOW_DAYS)));

  const hasNoSubscription = notExists(
    database.select().from(subscriptions).where(eq(subscriptions.installId, installs.id)),
  );
  // Excludes an install whose new subscription commits during this statement.
  const isInactive = lt(installs.registeredAt, subtractDays(now, 1));
  await database.delete(installs).where(and(hasNoSubscription, isInactive));
}
