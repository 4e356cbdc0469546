import * as fc from 'fast-check';
import { expect } from 'vitest';

import {
  buildBrand,
  buildCentre,
  buildCountry,
  buildImportFile,
  buildOffer,
  buildTaxFreeRule,
  buildTranslation,
} from '../../../test/factories.ts';
import { syncReplica } from '../../../test/feedReplica.ts';
import { it } from '../../../test/fixtures.ts';
import { importJson, lockTable } from '../../../test/helpers.ts';
import { KEY_FIELDS, mapCollections } from '../collections.ts';
import { ImportError } from '../import/ImportError.ts';
import { pruneCatalogue } from '../pruneCatalogue.ts';

// Few distinct keys, so that a sequence often changes, deletes and restores the same record.
const countryCode = fc.constantFrom('IT', 'FR');
const brandId = fc.constantFrom('b_1', 'b_2');
const centreId = fc.constantFrom('c_1', 'c_2');
const text = fc.constantFrom('first', 'second', 'third');

const RECORD_ARBITRARIES = {
  countries: fc.record({ code: countryCode, name: text }).map(buildCountry),
  brands: fc.record({ id: brandId, name: text }).map(buildBrand),
  centres: fc
    .record({ id: centreId, countryCode, brandIds: fc.uniqueArray(brandId, { maxLength: 2 }) })
    .map(buildCentre),
  offers: fc
    .record({
      id: fc.constantFrom('o_1', 'o_2', 'o_3'),
      centreId,
      brandId,
      title: text,
      endDate: fc.constantFrom('2025-01-31', '2999-01-31'),
    })
    .map(buildOffer),
  taxFreeRules: fc.record({ countryCode, minSpend: fc.nat(2) }).map(buildTaxFreeRule),
  translations: fc.record({ en: text, de: text }).map(buildTranslation),
};

const changeArbitrary = fc.oneof(
  ...Object.entries(RECORD_ARBITRARIES).map(([name, record]) =>
    fc.record({ name: fc.constant(name), record, isDeletion: fc.boolean() }),
  ),
);

const stepArbitrary = fc.record({
  changes: fc.array(changeArbitrary, { minLength: 1, maxLength: 4 }),
  shouldPrune: fc.boolean(),
  clientIndex: fc.nat(2),
});

async function importChanges(database, changes) {
  const file = { ...mapCollections(() => []), deletedIds: mapCollections(() => []) };
  for (const { name, record, isDeletion } of changes) {
    if (isDeletion) file.deletedIds[name].push(record[KEY_FIELDS[name]]);
    else file[name].push(record);
  }
  try {
    await importJson(database, file);
  } catch (error) {
    // A rejected file is a valid step of a sequence.
    if (!(error instanceof ImportError)) throw error;
  }
}

it(
  'gives a client that applies any sequence of deltas the same catalogue as a full download',
  { timeout: 180_000 },
  async ({ api, database }) => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
      async (steps) => {
        await database.execute('truncate countries, brands, translations cascade');
        await importJson(database, buildImportFile({ offers: [buildOffer()] }));
        const replicas = Array(3).fill(await syncReplica(api));

        for (const { changes, shouldPrune, clientIndex } of steps) {
          await importChanges(database, changes);
          if (shouldPrune) await pruneCatalogue(database, new Date());
          replicas[clientIndex] = await syncReplica(api, replicas[clientIndex]);

          expect(replicas[clientIndex]).toEqual(await syncReplica(api));
        }
      },
    );

    await fc.assert(property, { seed: 20_270_108, numRuns: 25 });
  },
);

it('delivers concurrent imports completely to clients that poll meanwhile', async ({
  api,
  database,
}) => {
  await importJson(database, buildImportFile());
  const importOffers = async (operatorName) => {
    for (let index = 0; index < 10; index++) {
      const id = `${operatorName}_${index}`;
      await importJson(database, {
        brands: [buildBrand({ id })],
        offers: [buildOffer({ id, brandId: id })],
      });
    }
  };
  let isImporting = true;
  const pollFeed = async () => {
    let replica;
    while (isImporting) replica = await syncReplica(api, replica);
    return syncReplica(api, replica);
  };

  const [replicas] = await Promise.all([
    Promise.all([pollFeed(), pollFeed()]),
    Promise.all(['first', 'second', 'third'].map(importOffers)).finally(() => {
      isImporting = false;
    }),
  ]);

  const expectedReplica = await syncReplica(api);
  expect(expectedReplica.offers.size).toBe(30);
  expect(replicas).toEqual([expectedReplica, expectedReplica]);
});

it('serves the previous version while an import is half written', async ({ api, database }) => {
  await importJson(database, buildImportFile());
  const { waitForBlockedSession, releaseLock } = await lockTable(database, 'translations', 'share');
  const pendingImport = importJson(database, {
    offers: [buildOffer()],
    translations: [buildTranslation()],
  });
  await waitForBlockedSession();

  const feed = await api.getFeed();
  releaseLock();
  await pendingImport;

  expect(feed.offers).toEqual([]);
});

it('omits a change that commits while the feed is half read', async ({ api, database }) => {
  await importJson(database, buildImportFile({ offers: [buildOffer()] }));
  const { waitForBlockedSession, releaseLock } = await lockTable(
    database,
    'centres',
    'access exclusive',
  );
  const pendingFeed = api.getFeed();
  await waitForBlockedSession();

  await database.execute('delete from offers');
  releaseLock();

  expect((await pendingFeed).offers).toHaveLength(1);
});
