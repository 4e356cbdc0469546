import { runTransaction, type Database } from '../../db/client.ts';
import { mapCollections } from '../collections.ts';
import {
  formatVersion,
  hasVersion,
  readCatalogue,
  readDeletedIds,
  readLatestVersion,
} from '../queries.ts';
import type { Feed } from '../schemas.ts';

/**
 * Reads the changes after `sinceVersion` from one database snapshot. Reads the full catalogue if
 * that version is unknown: pruned, lost in a restore from backup, or issued by another database.
 */
export function readFeed(database: Database, sinceVersion?: number): Promise<Feed> {
  return runTransaction(
    database,
    async (transaction) => {
      const isDelta = sinceVersion !== undefined && (await hasVersion(transaction, sinceVersion));
      return {
        updatedAt: formatVersion(await readLatestVersion(transaction)),
        isFullSnapshot: !isDelta,
        ...(await readCatalogue(transaction, isDelta ? sinceVersion : undefined)),
        deletedIds: isDelta
          ? await readDeletedIds(transaction, sinceVersion)
          : mapCollections(() => []),
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
