import { randomBytes } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { pino } from 'pino';

import { withDatabase, type Database } from '../src/db/client.ts';
import { parseEnv, type Env } from '../src/env.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tagtrip_dev';

export function parseDevEnv(): Env {
  return parseEnv({
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function withMaintenanceDatabase<Result>(
  databaseUrl: string,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  return withDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    pino({ level: 'silent' }),
    callback,
  );
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenanceDatabase(databaseUrl, async (database) => {
    const { rowCount } = await database.execute(
      sql`select from pg_database where datname = ${name}`,
    );
    if (rowCount !== 0) return;
    await database.execute(
      sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8'`,
    );
  });
}

/** Runs `callback` with the address of a new, empty database, and drops the database afterwards. */
export async function withTemporaryDatabase<Result>(
  namePrefix: string,
  callback: (databaseUrl: string) => Promise<Result>,
): Promise<Result> {
  const name = `${namePrefix}_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(parseDevEnv().DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl);
  try {
    return await callback(databaseUrl);
  } finally {
    await withMaintenanceDatabase(databaseUrl, (database) =>
      database.execute(sql`drop database ${sql.identifier(name)} with (force)`),
    );
  }
}
