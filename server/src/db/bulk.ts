import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Transaction } from './client.ts';

// A statement takes at most 65,535 parameters, and Drizzle's `values` and `inArray` bind one per
// value. These functions bind a whole list as one parameter.

export function equalsAny(column: PgColumn, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export async function upsertRows<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  primaryKey: PgColumn | PgColumn[],
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const columnDefinitions = sql.join(
    columns.map(([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`),
    sql`, `,
  );
  const excludedValues = Object.fromEntries(
    columns.map(([field]) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
  await transaction
    .insert<PgTable>(table)
    .select(sql`select * from json_to_recordset(${JSON.stringify(rows)}) as (${columnDefinitions})`)
    .onConflictDoUpdate({ target: primaryKey, set: excludedValues });
}
