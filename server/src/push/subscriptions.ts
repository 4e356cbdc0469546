import { and, eq, ne, sql } from 'drizzle-orm';

import { brands } from '../catalogue/tables.ts';
import { runTransaction, type Database } from '../db/client.ts';
import type { Subscription } from './schemas.ts';
import { installs, subscriptions } from './tables.ts';

/** Subscribes the install to the brand, and updates the install's token and language. */
export function saveSubscription(
  database: Database,
  installId: string,
  { brandId, platform, token, language }: Subscription,
): Promise<'saved' | 'unknownBrand'> {
  return runTransaction(database, async (transaction) => {
    const [brand] = await transaction
      .select()
      .from(brands)
      .where(eq(brands.id, brandId))
      .for('key share');
    if (!brand) return 'unknownBrand';

    // A reinstalled app can present its old token under a new id. The old install is deleted,
    // because nothing could ever unsubscribe it. The lock serializes the claims to one token.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`);
    await transaction
      .delete(installs)
      .where(
        and(eq(installs.platform, platform), eq(installs.token, token), ne(installs.id, installId)),
      );

    const registration = { platform, token, language, registeredAt: new Date() };
    await transaction
      .insert(installs)
      .values({ id: installId, ...registration })
      .onConflictDoUpdate({ target: installs.id, set: registration });
    await transaction.insert(subscriptions).values({ installId, brandId }).onConflictDoNothing();
    return 'saved';
  });
}

/** Unsubscribes the install from the brand, and deletes the install with its last subscription. */
export function deleteSubscription(
  database: Database,
  installId: string,
  brandId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // The row lock keeps a concurrent saveSubscription from being deleted with the install.
    await transaction.select().from(installs).where(eq(installs.id, installId)).for('update');

    const belongsToInstall = eq(subscriptions.installId, installId);
    await transaction
      .delete(subscriptions)
      .where(and(belongsToInstall, eq(subscriptions.brandId, brandId)));
    if ((await transaction.$count(subscriptions, belongsToInstall)) === 0) {
      await transaction.delete(installs).where(eq(installs.id, installId));
    }
  });
}
