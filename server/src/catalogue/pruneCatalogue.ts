import { lt, lte, max } from 'drizzle-orm';

import { formatUtcDate, subtractDays } from '../dates.ts';
import type { Database, Transaction } from '../db/client.ts';
import { applyImportFile, withCatalogueLock } from './import/applyImportFile.ts';
import { parseImportFile } from './import/parseImportFile.ts';
import { catalogueVersions, tombstones } from './tables.ts';

const ENDED_OFFER_RETENTION_DAYS = 30;
const DELTA_HISTORY_DAYS = 90;

/** Keeps every version that was the latest at or after `cutoffAt`, and the tombstones it needs. */
async function pruneDeltaHistory(transaction: Transaction, cutoffAt: Date): Promise<void> {
  const [oldestRetained] = await transaction
    .select({ version: max(catalogueVersions.version) })
    .from(catalogueVersions)
    .where(lte(catalogueVersions.version, cutoffAt.getTime()));
  if (!oldestRetained?.version) return;
  await transaction
    .delete(catalogueVersions)
    .where(lt(catalogueVersions.version, oldestRetained.version));
  await transaction.delete(tombstones).where(lte(tombstones.version, oldestRetained.version));
}

/** Removes the offers and the delta history that have passed their retention periods. */
export function pruneCatalogue(database: Database, now: Date): Promise<void> {
  return withCatalogueLock(database, async (transaction, storedCatalogue) => {
    const cutoffDate = formatUtcDate(subtractDays(now, ENDED_OFFER_RETENTION_DAYS));
    const expiredOffers = storedCatalogue.offers.filter((offer) => offer.endDate < cutoffDate);
    const file = parseImportFile({ deletedIds: { offers: expiredOffers.map(({ id }) => id) } });
    await applyImportFile(transaction, file, storedCatalogue);
    await pruneDeltaHistory(transaction, subtractDays(now, DELTA_HISTORY_DAYS));
  });
}
