import { asc, eq, gt, max, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/client.ts';
import { mapCollections, type Catalogue } from './collections.ts';
import type { Feed } from './schemas.ts';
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
} from './tables.ts';

/** The version of a catalogue into which nothing has been imported. */
export const INITIAL_VERSION = 0;

type StoredCentre = Catalogue['centres'][number] & { updatedAt: string };

interface StoredCatalogue extends Catalogue {
  centres: StoredCentre[];
}

export function formatVersion(version: number): string {
  return new Date(version).toISOString();
}

export async function readLatestVersion(database: Database | Transaction): Promise<number> {
  const [row] = await database
    .select({ version: max(catalogueVersions.version) })
    .from(catalogueVersions);
  return row?.version ?? INITIAL_VERSION;
}

export async function hasVersion(
  database: Database | Transaction,
  version: number,
): Promise<boolean> {
  return (await database.$count(catalogueVersions, eq(catalogueVersions.version, version))) > 0;
}

function omitVersion<Row extends { version: number }>(row: Row): Omit<Row, 'version'> {
  const { version: _version, ...record } = row;
  return record;
}

async function readCentres(
  transaction: Transaction,
  sinceVersion: number,
): Promise<StoredCentre[]> {
  const brandIdsQuery = transaction
    .select({ brandId: centreBrands.brandId })
    .from(centreBrands)
    .where(eq(centreBrands.centreId, centres.id))
    .orderBy(asc(centreBrands.sortIndex));
  const rows = await transaction
    .select({ centre: centres, brandIds: sql<string[]>`array${brandIdsQuery}` })
    .from(centres)
    .where(gt(centres.version, sinceVersion))
    .orderBy(centres.id);
  return rows.map(({ centre, brandIds }) => ({
    ...omitVersion(centre),
    brandIds,
    updatedAt: formatVersion(centre.version),
  }));
}

async function readOffers(
  transaction: Transaction,
  sinceVersion: number,
): Promise<Catalogue['offers']> {
  const rows = await transaction
    .select()
    .from(offers)
    .where(gt(offers.version, sinceVersion))
    .orderBy(offers.centreId, offers.id);
  return rows.map((row) => ({ ...omitVersion(row), publishedAt: row.publishedAt.toISOString() }));
}

/** Reads the records that changed after `sinceVersion`; by default, all of them. */
export async function readCatalogue(
  transaction: Transaction,
  sinceVersion = INITIAL_VERSION,
): Promise<StoredCatalogue> {
  const countryRows = await transaction
    .select()
    .from(countries)
    .where(gt(countries.version, sinceVersion))
    .orderBy(countries.code);
  const brandRows = await transaction
    .select()
    .from(brands)
    .where(gt(brands.version, sinceVersion))
    .orderBy(brands.id);
  const ruleRows = await transaction
    .select()
    .from(taxFreeRules)
    .where(gt(taxFreeRules.version, sinceVersion))
    .orderBy(taxFreeRules.countryCode);
  const translationRows = await transaction
    .select()
    .from(translations)
    .where(gt(translations.version, sinceVersion))
    .orderBy(translations.en);
  return {
    countries: countryRows.map(omitVersion),
    brands: brandRows.map(omitVersion),
    centres: await readCentres(transaction, sinceVersion),
    offers: await readOffers(transaction, sinceVersion),
    taxFreeRules: ruleRows.map(omitVersion),
    translations: translationRows.map(omitVersion),
  };
}

export async function readDeletedIds(
  transaction: Transaction,
  sinceVersion: number,
): Promise<Feed['deletedIds']> {
  const rows = await transaction
    .select()
    .from(tombstones)
    .where(gt(tombstones.version, sinceVersion))
    .orderBy(tombstones.key);
  return mapCollections((name) =>
    rows.filter((row) => row.collection === name).map((row) => row.key),
  );
}
