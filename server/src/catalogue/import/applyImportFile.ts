import { sql } from 'drizzle-orm';

import { runTransaction, type Database, type Transaction } from '../../db/client.ts';
import {
  COLLECTION_NAMES,
  mapCollections,
  type Catalogue,
  type CollectionName,
} from '../collections.ts';
import { readCatalogue } from '../queries.ts';
import { catalogueVersions } from '../tables.ts';
import { checkIntegrity } from './checkIntegrity.ts';
import { selectChangedRecords, selectNewRecords, selectStoredDeletedIds } from './diff.ts';
import { findWarnings } from './findWarnings.ts';
import type { ImportFile } from './importSchema.ts';
import { writeVersion } from './writeVersion.ts';

interface ChangeCounts {
  added: number;
  updated: number;
  unchanged: number;
  deleted: number;
}

export interface ImportSummary {
  counts: Record<CollectionName, ChangeCounts>;
  newOffers: Catalogue['offers'];
  warnings: string[];
}

/**
 * Runs `callback` in a transaction that excludes other catalogue writers but no reader. Versions
 * thus commit in ascending order; otherwise a client's `since` could skip one that commits late.
 */
export function withCatalogueLock<Result>(
  database: Database,
  callback: (transaction: Transaction, storedCatalogue: Catalogue) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`lock table ${catalogueVersions} in exclusive mode`);
    return callback(transaction, await readCatalogue(transaction));
  });
}

/** Writes what `file` changes, or nothing if it changes nothing. Call it in `withCatalogueLock`. */
export async function applyImportFile(
  transaction: Transaction,
  file: ImportFile,
  storedCatalogue: Catalogue,
): Promise<ImportSummary> {
  checkIntegrity(file, storedCatalogue);

  const changedRecords = selectChangedRecords(file, storedCatalogue);
  const deletedIds = selectStoredDeletedIds(file, storedCatalogue);
  const hasChanges = COLLECTION_NAMES.some(
    (name) => changedRecords[name].length > 0 || deletedIds[name].length > 0,
  );
  if (hasChanges) await writeVersion(transaction, changedRecords, deletedIds);

  const newRecords = selectNewRecords(changedRecords, storedCatalogue);
  const counts = mapCollections((name) => ({
    added: newRecords[name].length,
    updated: changedRecords[name].length - newRecords[name].length,
    unchanged: file[name].length - changedRecords[name].length,
    deleted: deletedIds[name].length,
  }));
  return { counts, newOffers: newRecords.offers, warnings: findWarnings(file, storedCatalogue) };
}
