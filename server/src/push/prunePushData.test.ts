import { expect } from 'vitest';

import { buildImportFile } from '../../test/factories.ts';
import { it } from '../../test/fixtures.ts';
import { getIds, importJson, submitBrandPush, subscribeInstall } from '../../test/helpers.ts';
import { prunePushData } from './prunePushData.ts';
import { installs, pushes } from './tables.ts';

it('deletes only the pushes that are over 7 days old', async ({ database }) => {
  await importJson(database, buildImportFile());
  await submitBrandPush(database, 'b_1', new Date('2027-01-01T02:59:00Z'));
  await submitBrandPush(database, 'b_2', new Date('2027-01-01T03:01:00Z'));

  await prunePushData(database, new Date('2027-01-08T03:00:00Z'));

  expect(await database.select().from(pushes)).toMatchObject([{ brandId: 'b_2' }]);
});

it('deletes only the installs whose last brand left the catalogue', async ({ database }) => {
  await importJson(database, buildImportFile());
  const subscribedInstallId = await subscribeInstall(database, { brandId: 'b_1' });
  await subscribeInstall(database, { brandId: 'b_2' });
  await importJson(database, { deletedIds: { brands: ['b_2'] } });

  await prunePushData(database, new Date('2999-01-01'));

  expect(getIds(await database.select().from(installs))).toEqual([subscribedInstallId]);
});
