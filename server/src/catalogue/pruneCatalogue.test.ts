import { expect } from 'vitest';

import { buildImportFile, buildOffer } from '../../test/factories.ts';
import { it } from '../../test/fixtures.ts';
import { getIds, importJson, setClock } from '../../test/helpers.ts';
import { pruneCatalogue } from './pruneCatalogue.ts';

it.for([
  ['2027-01-31T23:59:00Z', ['o_1']],
  ['2027-02-01T00:00:00Z', []],
])(
  'at %s leaves %j of an offer that ended on 2027-01-01',
  async ([instant, expectedIds], { api, database }) => {
    await importJson(
      database,
      buildImportFile({ offers: [buildOffer({ endDate: '2027-01-01' })] }),
    );

    await pruneCatalogue(database, new Date(instant));

    expect(getIds((await api.getFeed()).offers)).toEqual(expectedIds);
  },
);

it('reports a pruned offer in the next delta', async ({ api, database }) => {
  await importJson(database, buildImportFile({ offers: [buildOffer({ endDate: '2025-01-31' })] }));
  const { updatedAt } = await api.getFeed();

  await pruneCatalogue(database, new Date());

  expect((await api.getFeed(updatedAt)).deletedIds.offers).toEqual(['o_1']);
});

it.for([
  [
    'a full snapshot for a version replaced over 90 days ago',
    '2027-01-01T00:00:00Z',
    { isFullSnapshot: true, offers: [] },
  ],
  [
    'a delta for a version replaced within 90 days',
    '2027-02-01T00:00:00Z',
    { isFullSnapshot: false, deletedIds: { offers: ['o_2'] } },
  ],
])('leaves %s', async ([, since, expectedFeed], { api, database }) => {
  setClock('2027-01-01T00:00:00Z');
  await importJson(
    database,
    buildImportFile({ offers: [buildOffer(), buildOffer({ id: 'o_2' })] }),
  );
  setClock('2027-02-01T00:00:00Z');
  await importJson(database, { deletedIds: { offers: ['o_1'] } });
  setClock('2027-06-01T00:00:00Z');
  await importJson(database, { deletedIds: { offers: ['o_2'] } });

  await pruneCatalogue(database, new Date('2027-07-01T00:00:00Z'));

  expect(await api.getFeed(since)).toMatchObject(expectedFeed);
});
