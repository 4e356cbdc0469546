import { describe, expect } from 'vitest';

import {
  buildBrand,
  buildCentre,
  buildCountry,
  buildImportFile,
  buildOffer,
  buildTaxFreeRule,
  buildTranslation,
} from '../../../test/factories.ts';
import { it } from '../../../test/fixtures.ts';
import { getIds, importJson, readJobs, setClock } from '../../../test/helpers.ts';
import { readFeed } from '../feed/readFeed.ts';

const COMPLETE_FILE = {
  countries: [buildCountry({ flagUrl: 'https://example.com/it.svg' })],
  brands: [
    buildBrand({ logoUrl: 'https://example.com/logo.png', categories: ['shoes', 'bags'] }),
    buildBrand({ id: 'b_2' }),
  ],
  centres: [
    buildCentre({
      nearestCity: 'Milan',
      hoursText: 'Daily 10:00–20:00',
      brandIds: ['b_2', 'b_1'],
      websiteUrl: 'https://example.com/',
    }),
  ],
  offers: [buildOffer({ imageUrl: 'https://example.com/offer.jpg' })],
  taxFreeRules: [
    buildTaxFreeRule({
      exportPeriod: { monthCount: 3, extendsToMonthEnd: true },
      clothingRule: { vatRate: 10, minSpend: 1100.01, refundLowPct: 4.5, refundHighPct: 7 },
      eligibility: 'You live outside the EU.',
      notes: ['Food is excluded.'],
      sourceUrl: 'https://example.com/vat',
    }),
  ],
  translations: [buildTranslation()],
};

it('publishes every field of every collection', async ({ database }) => {
  await importJson(database, COMPLETE_FILE);

  expect(await readFeed(database)).toMatchObject(COMPLETE_FILE);
});

it.for(['H&M <b>50%</b>', "'; drop table offers; --", '{"a",\\b}', 'NULL', 'خصم 🎉\nİ'])(
  'publishes the text %j as typed',
  async (text, { database }) => {
    const records = {
      offers: [buildOffer({ title: text })],
      taxFreeRules: [buildTaxFreeRule({ steps: [text] })],
    };

    await importJson(database, buildImportFile(records));

    expect(await readFeed(database)).toMatchObject(records);
  },
);

it('changes nothing when the same file is imported again', async ({ database }) => {
  await importJson(database, buildImportFile({ offers: [buildOffer({ id: 'o_old' })] }));
  const file = { ...COMPLETE_FILE, deletedIds: { offers: ['o_old'] } };
  await importJson(database, file);
  const expectedFeed = await readFeed(database);

  await importJson(database, file);

  expect(await readFeed(database)).toEqual(expectedFeed);
});

it('changes nothing when a saved feed is imported', async ({ database }) => {
  await importJson(database, COMPLETE_FILE);
  const savedFeed = await readFeed(database);

  await importJson(database, savedFeed);

  expect(await readFeed(database)).toEqual(savedFeed);
});

it("replaces a centre's updatedAt with the catalogue version", async ({ database }) => {
  await importJson(
    database,
    buildImportFile({ centres: [buildCentre({ updatedAt: '2020-01-01T00:00:00Z' })] }),
  );

  const feed = await readFeed(database);
  expect(feed.centres[0].updatedAt).toBe(feed.updatedAt);
});

it('keeps the records that the file omits', async ({ database }) => {
  await importJson(database, COMPLETE_FILE);

  await importJson(database, { offers: [buildOffer({ id: 'o_2' })] });

  expect(getIds((await readFeed(database)).offers)).toEqual(['o_1', 'o_2']);
});

it('deletes records together with those that refer to them', async ({ database }) => {
  await importJson(database, COMPLETE_FILE);

  await importJson(database, {
    deletedIds: {
      countries: ['IT'],
      brands: ['b_1', 'b_2'],
      centres: ['c_1'],
      offers: ['o_1'],
      taxFreeRules: ['IT'],
    },
  });

  expect(await readFeed(database)).toMatchObject({
    countries: [],
    brands: [],
    centres: [],
    offers: [],
    taxFreeRules: [],
  });
});

it('publishes no record of a file that has one bad record', async ({ database }) => {
  await importJson(database, buildImportFile());
  const expectedFeed = await readFeed(database);

  const result = importJson(database, {
    offers: [buildOffer(), buildOffer({ id: 'o_2', centreId: 'c_9' })],
  });

  await expect(result).rejects.toThrow('Nothing was imported.');
  expect(await readFeed(database)).toEqual(expectedFeed);
});

it('counts each kind of change', async ({ database }) => {
  await importJson(
    database,
    buildImportFile({ offers: ['o_1', 'o_2', 'o_3'].map((id) => buildOffer({ id })) }),
  );

  const { counts } = await importJson(database, {
    offers: [
      buildOffer({ id: 'o_1' }),
      buildOffer({ id: 'o_2', title: 'Spring sale' }),
      buildOffer({ id: 'o_4' }),
      buildOffer({ id: 'o_5' }),
    ],
    deletedIds: { offers: ['o_3'] },
  });

  expect(counts.offers).toEqual({ added: 2, updated: 1, unchanged: 1, deleted: 1 });
});

describe('warnings', () => {
  it('lists the tax-free texts that have no translation', async ({ database }) => {
    const { warnings } = await importJson(
      database,
      buildImportFile({
        taxFreeRules: [buildTaxFreeRule({ steps: ['Pay.', 'Leave.'] })],
        translations: [buildTranslation({ en: 'Pay.' })],
      }),
    );

    expect(warnings).toEqual(['taxFreeRules "IT" has no translation for "Leave."']);
  });

  it('lists the deletions that match no record', async ({ database }) => {
    const { warnings } = await importJson(database, { deletedIds: { offers: ['o_9'] } });

    expect(warnings).toEqual(['deletedIds.offers "o_9" matches no record']);
  });
});

describe('pushes', () => {
  it('queues one push per brand with new offers', async ({ database }) => {
    const offers = [
      buildOffer({ id: 'o_1' }),
      buildOffer({ id: 'o_2' }),
      buildOffer({ id: 'o_3', brandId: 'b_2' }),
    ];

    await importJson(database, buildImportFile({ offers }));

    expect(await readJobs(database)).toHaveLength(2);
  });

  it.for([
    { state: 'ended yesterday', startDate: '2027-01-01', endDate: '2027-01-07', jobCount: 0 },
    { state: 'ends today', startDate: '2027-01-01', endDate: '2027-01-08', jobCount: 1 },
    { state: 'is upcoming', startDate: '2027-02-01', endDate: '2027-02-07', jobCount: 1 },
  ])(
    'queues $jobCount for a new offer that $state',
    async ({ startDate, endDate, jobCount }, { database }) => {
      setClock('2027-01-08T12:00:00Z');

      await importJson(database, buildImportFile({ offers: [buildOffer({ startDate, endDate })] }));

      expect(await readJobs(database)).toHaveLength(jobCount);
    },
  );

  it('submits no push for an edited offer', async ({ database }) => {
    await importJson(database, COMPLETE_FILE);

    const { pushSubmissions } = await importJson(database, {
      offers: [buildOffer({ title: 'Spring sale' })],
    });

    expect(pushSubmissions).toEqual([]);
  });

  it('publishes an offer whose push is suppressed', async ({ database }) => {
    await importJson(database, COMPLETE_FILE);
    await importJson(database, { offers: [buildOffer({ id: 'o_2' })] });

    const { pushSubmissions } = await importJson(database, { offers: [buildOffer({ id: 'o_3' })] });

    expect(pushSubmissions).toEqual([{ status: 'suppressed' }]);
    expect((await readFeed(database)).offers).toHaveLength(3);
  });
});
