import { runTransaction } from '../db/client.ts';
import { MAX_PUSHES_PER_WINDOW, PUSH_WINDOW_DAYS, submitPush } from '../push/submitPush.ts';
import { runWithDatabase } from '../runWithDatabase.ts';
import { getSingleArgument } from './getSingleArgument.ts';

await runWithDatabase(async ({ database }) => {
  const brandId = getSingleArgument('npm run push:send -- BRAND_ID');
  const submission = await runTransaction(database, (transaction) =>
    submitPush(transaction, brandId, new Date()),
  );
  console.log(
    submission.status === 'queued'
      ? `Push for "${brandId}" queued. Subscribed installs: ${submission.installCount}.`
      : `Push for "${brandId}" suppressed: the brand had ${MAX_PUSHES_PER_WINDOW} pushes in the last ${PUSH_WINDOW_DAYS} days.`,
  );
});
