import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

import { COLLECTION_NAMES } from './collections.ts';
import { BRAND_CATEGORIES, type TaxFreeRule } from './schemas.ts';

/** The catalogue version that last changed the row. */
const versionColumn = { version: bigint({ mode: 'number' }).notNull() };

/** The versions from which a delta can start. A version is a Unix time in milliseconds. */
export const catalogueVersions = pgTable('catalogue_versions', {
  version: bigint({ mode: 'number' }).primaryKey(),
});

/** The keys of deleted records, from which a delta's `deletedIds` is built. */
export const tombstones = pgTable(
  'tombstones',
  {
    collection: text({ enum: COLLECTION_NAMES }).notNull(),
    key: text().notNull(),
    ...versionColumn,
  },
  (table) => [primaryKey({ columns: [table.collection, table.key] }), index().on(table.version)],
);

export const countries = pgTable('countries', {
  code: text().primaryKey(),
  name: text().notNull(),
  currencyCode: text().notNull(),
  flagUrl: text(),
  ...versionColumn,
});

export const brands = pgTable('brands', {
  id: text().primaryKey(),
  name: text().notNull(),
  logoUrl: text(),
  categories: text({ enum: BRAND_CATEGORIES }).array().notNull(),
  ...versionColumn,
});

export const centres = pgTable(
  'centres',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    city: text().notNull(),
    nearestCity: text(),
    countryCode: text()
      .notNull()
      .references(() => countries.code),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    hoursText: text().notNull(),
    websiteUrl: text(),
    ...versionColumn,
  },
  (table) => [
    check('centres_coordinates', sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`),
  ],
);

const centreAndBrandColumns = {
  centreId: text()
    .notNull()
    .references(() => centres.id),
  brandId: text()
    .notNull()
    .references(() => brands.id),
};

export const centreBrands = pgTable(
  'centre_brands',
  { ...centreAndBrandColumns, sortIndex: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.centreId, table.brandId] }),
    index('centre_brands_brand_id_index').on(table.brandId),
  ],
);

export const offers = pgTable(
  'offers',
  {
    id: text().primaryKey(),
    ...centreAndBrandColumns,
    title: text().notNull(),
    discountText: text().notNull(),
    imageUrl: text(),
    sourceUrl: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    publishedAt: timestamp({ withTimezone: true }).notNull(),
    ...versionColumn,
  },
  (table) => [
    check('offers_date_order', sql`${table.startDate} <= ${table.endDate}`),
    index('offers_centre_id_index').on(table.centreId),
    index('offers_brand_id_index').on(table.brandId),
    index().on(table.version),
  ],
);

export const taxFreeRules = pgTable(
  'tax_free_rules',
  {
    countryCode: text()
      .primaryKey()
      .references(() => countries.code),
    currency: text().notNull(),
    vatRate: doublePrecision().notNull(),
    minSpend: doublePrecision().notNull(),
    refundLowPct: doublePrecision().notNull(),
    refundHighPct: doublePrecision().notNull(),
    perReceipt: boolean().notNull(),
    exportDays: integer().notNull(),
    exportPeriod: jsonb().$type<NonNullable<TaxFreeRule['exportPeriod']>>(),
    clothingRule: jsonb().$type<NonNullable<TaxFreeRule['clothingRule']>>(),
    eligibility: text(),
    steps: text().array().notNull(),
    notes: text().array().notNull(),
    sourceUrl: text(),
    ...versionColumn,
  },
  (table) => [
    check(
      'tax_free_rules_refund_low',
      sql`${table.refundLowPct} between 0 and ${table.refundHighPct}`,
    ),
    check('tax_free_rules_refund_high', sql`${table.refundHighPct} <= ${table.vatRate}`),
    check('tax_free_rules_min_spend', sql`${table.minSpend} >= 0`),
    check('tax_free_rules_export_days', sql`${table.exportDays} > 0`),
  ],
);

export const translations = pgTable('translations', {
  en: text().primaryKey(),
  tr: text().notNull(),
  de: text().notNull(),
  it: text().notNull(),
  fr: text().notNull(),
  es: text().notNull(),
  ar: text().notNull(),
  ...versionColumn,
});
