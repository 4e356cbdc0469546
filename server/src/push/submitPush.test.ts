import { expect } from 'vitest';

import { buildImportFile } from '../../test/factories.ts';
import { it } from '../../test/fixtures.ts';
import { importJson, readJobs, submitBrandPush, subscribeInstall } from '../../test/helpers.ts';
import { runTransaction } from '../db/client.ts';
import { submitPush } from './submitPush.ts';

const submitAt = (database, instant) => submitBrandPush(database, 'b_1', new Date(instant));

it.beforeEach(async ({ database }) => {
  await importJson(database, buildImportFile());
});

it("queues a push for the brand's subscribers only", async ({ database }) => {
  await subscribeInstall(database, { brandId: 'b_1' });
  await subscribeInstall(database, { brandId: 'b_2' });

  expect(await submitBrandPush(database, 'b_1')).toEqual({ status: 'queued', installCount: 1 });
});

it('suppresses a third push for a brand within 7 days (acceptance check 9)', async ({
  database,
}) => {
  await submitAt(database, '2027-01-01T12:00:00Z');
  await submitAt(database, '2027-01-05T12:00:00Z');

  const submission = await submitAt(database, '2027-01-08T11:59:59Z');

  expect(submission).toEqual({ status: 'suppressed' });
  expect(await readJobs(database)).toHaveLength(2);
});

it('admits a push once the first of two is 7 days old', async ({ database }) => {
  await submitAt(database, '2027-01-01T12:00:00Z');
  await submitAt(database, '2027-01-05T12:00:00Z');

  expect(await submitAt(database, '2027-01-08T12:00:00Z')).toMatchObject({ status: 'queued' });
});

it('does not count suppressed pushes', async ({ database }) => {
  for (const date of ['2027-01-01', '2027-01-02', '2027-01-06', '2027-01-07'])
    await submitAt(database, date);

  expect(await submitAt(database, '2027-01-10')).toMatchObject({ status: 'queued' });
});

it('limits each brand separately', async ({ database }) => {
  await submitBrandPush(database, 'b_1');
  await submitBrandPush(database, 'b_1');

  expect(await submitBrandPush(database, 'b_2')).toMatchObject({ status: 'queued' });
});

it('admits exactly two of 20 concurrent submissions', async ({ database }) => {
  const submissions = await Promise.all(
    Array.from({ length: 20 }, () => submitBrandPush(database)),
  );

  expect(submissions.filter(({ status }) => status === 'queued')).toHaveLength(2);
});

it('queues no job if the transaction rolls back', async ({ database }) => {
  const submission = runTransaction(database, async (transaction) => {
    await submitPush(transaction, 'b_1', new Date());
    transaction.rollback();
  });

  await expect(submission).rejects.toThrow('Rollback');
  expect(await readJobs(database)).toEqual([]);
});
