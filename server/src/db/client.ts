import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { getErrorMessage, OperatorError } from '../errors.ts';

/** Has no `transaction` method: use `runTransaction`. */
export type Database = Omit<NodePgDatabase, 'transaction'> & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

const CONNECTION_TIMEOUT_MS = 5000;
const COLUMN_CASING = 'snake_case';

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without these handlers a database restart raises an unhandled error and ends the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${getErrorMessage(error)}). Start it or set DATABASE_URL.`,
      { cause: error },
    );
  }
  return drizzle({ client: pool, casing: COLUMN_CASING });
}

export async function withDatabase<Result>(
  databaseUrl: string,
  logger: Logger,
  callback: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await connectDatabase(databaseUrl, logger);
  try {
    return await callback(database);
  } finally {
    await database.$client.end();
  }
}

/**
 * Drizzle's own `transaction` never releases a pool connection on which BEGIN fails, so database
 * restarts would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle({ client, casing: COLUMN_CASING }).transaction(callback, config);
  } finally {
    client.release();
  }
}

export async function isDatabaseReachable(database: Database): Promise<boolean> {
  try {
    await database.execute(sql`select 1`);
    return true;
  } catch {
    return false;
  }
}
