import { expect } from 'vitest';

import { readFeed } from '../src/catalogue/feed/readFeed.ts';
import { seedCatalogue } from '../src/catalogue/seedCatalogue.ts';
import { buildCentre, buildImportFile, buildOffer } from '../test/factories.ts';
import { it } from '../test/fixtures.ts';
import { importJson, readJobs } from '../test/helpers.ts';
import { loadSamples } from './loadSamples.ts';

it.beforeEach(async ({ database }) => {
  await seedCatalogue(database);
});

it('replaces the samples of an earlier day', async ({ database }) => {
  await loadSamples(database, '2027-01-08');

  await loadSamples(database, '2029-06-01');

  const { offers } = await readFeed(database);
  expect(offers).toHaveLength(5000);
  expect(offers.filter((offer) => offer.startDate < '2029-01-01')).toEqual([]);
});

it('changes nothing when it runs again on the same day', async ({ database }) => {
  await loadSamples(database, '2027-01-08');
  const { updatedAt } = await readFeed(database);

  await loadSamples(database, '2027-01-08');

  expect((await readFeed(database)).updatedAt).toBe(updatedAt);
});

it('queues no push', async ({ database }) => {
  await loadSamples(database, '2027-01-08');

  expect(await readJobs(database)).toEqual([]);
});

it.for([
  ['a real offer', { offers: [buildOffer()] }],
  ['real opening hours', { centres: [buildCentre({ hoursText: 'Daily 10:00–20:00' })] }],
])('leaves a database with %s untouched', async ([, records], { database }) => {
  await importJson(database, buildImportFile(records));
  const expectedFeed = await readFeed(database);

  await loadSamples(database, '2027-01-08');

  expect(await readFeed(database)).toEqual(expectedFeed);
});
