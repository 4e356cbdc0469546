import {
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { brands } from '../catalogue/tables.ts';
import { LANGUAGES, PLATFORMS } from './schemas.ts';

export const platformEnum = pgEnum('install_platform', PLATFORMS);
export const languageEnum = pgEnum('install_language', LANGUAGES);

export const installs = pgTable(
  'installs',
  {
    id: uuid().primaryKey(),
    platform: platformEnum().notNull(),
    token: text().notNull(),
    language: languageEnum().notNull(),
    registeredAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [unique().on(table.platform, table.token)],
);

export const subscriptions = pgTable(
  'subscriptions',
  {
    installId: uuid()
      .notNull()
      .references(() => installs.id, { onDelete: 'cascade' }),
    brandId: text()
      .notNull()
      .references(() => brands.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.installId, table.brandId] }),
    index('subscriptions_brand_id_index').on(table.brandId),
  ],
);

/** The admitted pushes, which the weekly limit counts. */
export const pushes = pgTable(
  'pushes',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    brandId: text()
      .notNull()
      .references(() => brands.id, { onDelete: 'cascade' }),
    submittedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('pushes_brand_id_index').on(table.brandId)],
);

/** One row per install that a push has yet to reach. Unsubscribing cancels the delivery. */
export const pendingDeliveries = pgTable(
  'pending_deliveries',
  {
    pushId: integer()
      .notNull()
      .references(() => pushes.id, { onDelete: 'cascade' }),
    installId: uuid().notNull(),
    brandId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pushId, table.installId] }),
    foreignKey({
      name: 'pending_deliveries_subscription_fk',
      columns: [table.installId, table.brandId],
      foreignColumns: [subscriptions.installId, subscriptions.brandId],
    }).onDelete('cascade'),
    index('pending_deliveries_install_id_index').on(table.installId),
  ],
);
