import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, vi } from 'vitest';

import { importCatalogue } from '../src/catalogue/import/importCatalogue.ts';
import { parseImportFile } from '../src/catalogue/import/parseImportFile.ts';
import { runTransaction } from '../src/db/client.ts';
import { submitPush } from '../src/push/submitPush.ts';
import { saveSubscription } from '../src/push/subscriptions.ts';
import { buildSubscription } from './factories.ts';

export const importJson = async (database, json) =>
  importCatalogue(database, parseImportFile(json));

export const getIds = (records) => records.map((record) => record.id);

export const submitBrandPush = (database, brandId = 'b_1', now = new Date()) =>
  runTransaction(database, (transaction) => submitPush(transaction, brandId, now));

/** Subscribes a new install and returns its id. */
export async function subscribeInstall(database, overrides = {}) {
  const installId = randomUUID();
  await saveSubscription(database, installId, buildSubscription(overrides));
  return installId;
}

/** Subscribes `installCount` new iOS installs and returns their tokens, sorted. */
export async function subscribeInstalls(database, installCount) {
  const tokens = Array.from({ length: installCount }, () => randomUUID()).sort();
  for (const token of tokens) await subscribeInstall(database, { token });
  return tokens;
}

/** Returns the token of each message that a fake gateway received, sorted. */
export const getSentTokens = (gateway) =>
  gateway.sendMessage.mock.calls.map(([token]) => token).sort();

export async function readJobs(database) {
  const { rows } = await database.execute(`
    select task_identifier as "taskName", extract(epoch from run_at - updated_at)::int as "delaySeconds"
    from graphile_worker.jobs`);
  return rows;
}

/** Sets `Date` for the rest of the test. Timers keep running. */
export function setClock(instant) {
  vi.setSystemTime(instant);
  onTestFinished(() => vi.useRealTimers());
}

/** Locks a table, so that another session stops at its first conflicting statement. */
export async function lockTable(database, tableName, lockMode) {
  const client = await database.$client.connect();
  await client.query(`begin; lock table ${tableName} in ${lockMode} mode`);
  const countBlockedSessions = async () => {
    const { rowCount } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount;
  };
  return {
    waitForBlockedSession: () => expect.poll(countBlockedSessions).toBeGreaterThan(0),
    releaseLock: () => client.release(true),
  };
}
