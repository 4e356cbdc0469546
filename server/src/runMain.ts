import pg from 'pg';

import { getRootCause, OperatorError } from './errors.ts';

const UNDEFINED_TABLE_CODE = '42P01';

function describeFailure(error: unknown): unknown {
  if (error instanceof OperatorError) return error.message;
  const cause = getRootCause(error);
  if (cause instanceof pg.DatabaseError && cause.code === UNDEFINED_TABLE_CODE) {
    return `The database is not migrated (${cause.message}). Run "npm run db:migrate".`;
  }
  return cause;
}

/** Runs an entry point and exits with status 1 if it fails. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeFailure(error));
    process.exitCode = 1;
  }
}
