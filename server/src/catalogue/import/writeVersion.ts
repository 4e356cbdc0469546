import { and, eq } from 'drizzle-orm';

import { equalsAny, upsertRows } from '../../db/bulk.ts';
import type { Transaction } from '../../db/client.ts';
import { COLLECTION_NAMES, getKeys, type Catalogue } from '../collections.ts';
import { readLatestVersion } from '../queries.ts';
import type { Feed } from '../schemas.ts';
import {
  brands,
  catalogueVersions,
  centreBrands,
  centres,
  countries,
  offers,
  taxFreeRules,
  tombstones,
  translations,
} from '../tables.ts';

const KEY_COLUMNS = {
  countries: countries.code,
  brands: brands.id,
  centres: centres.id,
  offers: offers.id,
  taxFreeRules: taxFreeRules.countryCode,
  translations: translations.en,
};

async function upsertRecords(
  transaction: Transaction,
  records: Catalogue,
  version: number,
): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    const keyColumn = KEY_COLUMNS[name];
    const rows = records[name].map((record) => ({ ...record, version }));
    await upsertRows(transaction, keyColumn.table, keyColumn, rows);
    await transaction
      .delete(tombstones)
      .where(
        and(eq(tombstones.collection, name), equalsAny(tombstones.key, getKeys(records, name))),
      );
  }

  const centreBrandRows = records.centres.flatMap((centre) =>
    centre.brandIds.map((brandId, sortIndex) => ({ centreId: centre.id, brandId, sortIndex })),
  );
  await upsertRows(
    transaction,
    centreBrands,
    [centreBrands.centreId, centreBrands.brandId],
    centreBrandRows,
  );
}

async function deleteRecords(
  transaction: Transaction,
  deletedIds: Feed['deletedIds'],
  version: number,
): Promise<void> {
  for (const name of COLLECTION_NAMES.toReversed()) {
    const keyColumn = KEY_COLUMNS[name];
    await transaction.delete(keyColumn.table).where(equalsAny(keyColumn, deletedIds[name]));
    const rows = deletedIds[name].map((key) => ({ collection: name, key, version }));
    await upsertRows(transaction, tombstones, [tombstones.collection, tombstones.key], rows);
  }
}

/** Stores the changes as one new catalogue version. The caller holds the catalogue lock. */
export async function writeVersion(
  transaction: Transaction,
  changedRecords: Catalogue,
  deletedIds: Feed['deletedIds'],
): Promise<void> {
  // Versions increase strictly even if the clock is set back.
  const version = Math.max(Date.now(), (await readLatestVersion(transaction)) + 1);
  await transaction.insert(catalogueVersions).values({ version });

  const affectedCentreIds = [...getKeys(changedRecords, 'centres'), ...deletedIds.centres];
  await transaction.delete(centreBrands).where(equalsAny(centreBrands.centreId, affectedCentreIds));
  await upsertRecords(transaction, changedRecords, version);
  await deleteRecords(transaction, deletedIds, version);
}
