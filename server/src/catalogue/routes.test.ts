import { describe, expect, vi } from 'vitest';

import { buildCentre, buildImportFile, buildOffer } from '../../test/factories.ts';
import { it } from '../../test/fixtures.ts';
import { getIds, importJson, setClock } from '../../test/helpers.ts';
import { readFeed } from './feed/readFeed.ts';
import { feedSchema } from './schemas.ts';

vi.mock('./feed/readFeed.ts', { spy: true });

const EMPTY_COLLECTIONS = {
  countries: [],
  brands: [],
  centres: [],
  offers: [],
  taxFreeRules: [],
  translations: [],
};

it.beforeEach(async ({ database }) => {
  await importJson(
    database,
    buildImportFile({ offers: [buildOffer(), buildOffer({ id: 'o_2' })] }),
  );
});

it('serves a full snapshot in the documented shape', async ({ api }) => {
  const feed = await api.getFeed();

  expect(feed).toEqual({ ...feedSchema.parse(feed), isFullSnapshot: true });
});

describe('since', () => {
  it('returns an empty delta if nothing changed', async ({ api }) => {
    const { updatedAt } = await api.getFeed();

    expect(await api.getFeed(updatedAt)).toEqual({
      updatedAt,
      isFullSnapshot: false,
      ...EMPTY_COLLECTIONS,
      deletedIds: EMPTY_COLLECTIONS,
    });
  });

  it('returns only the changed records', async ({ api, database }) => {
    const { updatedAt } = await api.getFeed();
    const changedOffer = buildOffer({ id: 'o_2', title: 'Spring sale' });
    await importJson(database, buildImportFile({ offers: [buildOffer(), changedOffer] }));

    expect(await api.getFeed(updatedAt)).toMatchObject({
      ...EMPTY_COLLECTIONS,
      offers: [changedOffer],
    });
  });

  it('returns a centre whose store list changed', async ({ api, database }) => {
    const { updatedAt } = await api.getFeed();
    await importJson(database, { centres: [buildCentre({ brandIds: ['b_2'] })] });

    expect((await api.getFeed(updatedAt)).centres).toMatchObject([{ brandIds: ['b_2'] }]);
  });

  it('lists removed records', async ({ api, database }) => {
    const { updatedAt } = await api.getFeed();
    await importJson(database, { deletedIds: { offers: ['o_1'] } });

    expect((await api.getFeed(updatedAt)).deletedIds).toEqual({
      ...EMPTY_COLLECTIONS,
      offers: ['o_1'],
    });
  });

  it('does not list a restored record as removed', async ({ api, database }) => {
    const { updatedAt } = await api.getFeed();
    await importJson(database, { deletedIds: { offers: ['o_1'] } });
    await importJson(database, { offers: [buildOffer()] });

    expect(await api.getFeed(updatedAt)).toMatchObject({
      offers: [{ id: 'o_1' }],
      deletedIds: EMPTY_COLLECTIONS,
    });
  });

  it('returns a change that was imported after the clock was set back', async ({
    api,
    database,
  }) => {
    const { updatedAt } = await api.getFeed();
    setClock('2020-01-01T00:00:00Z');
    await importJson(database, { offers: [buildOffer({ id: 'o_3' })] });

    expect(getIds((await api.getFeed(updatedAt)).offers)).toEqual(['o_3']);
  });

  it.for(['0001-01-01T00:00:00Z', '2020-01-01T01:00:00+01:00', '2999-01-01T00:00:00Z'])(
    'answers %s, which is no catalogue version, with a full snapshot',
    async (since, { api }) => {
      expect(await api.getFeed(since)).toEqual(await api.getFeed());
    },
  );

  it.for(['', 'yesterday', '2027-01-08', '2027-02-30T00:00:00Z'])(
    'answers "%s" with a 400 that names the parameter',
    async (since, { api }) => {
      const response = await api.sendRequest(`/catalogue?since=${since}`);

      expect(response.status).toBe(400);
      expect((await response.json()).error.message).toMatch(/^since: expected an ISO 8601 instant/);
    },
  );
});

describe('caching', () => {
  it.for([
    ['gzip, deflate, br', 'gzip'],
    ['identity', null],
    ['gzip;q=0', null],
  ])(
    'answers Accept-Encoding "%s" with Content-Encoding %s',
    async ([acceptEncoding, expected], { api }) => {
      const response = await api.sendRequest('/catalogue', {
        headers: { 'Accept-Encoding': acceptEncoding },
      });

      expect(response.headers.get('Content-Encoding')).toBe(expected);
      expect((await response.json()).offers).toHaveLength(2);
    },
  );

  it('answers a current ETag with 304', async ({ api }) => {
    const { headers } = await api.sendRequest('/catalogue');

    const response = await api.sendRequest('/catalogue', {
      headers: { 'If-None-Match': headers.get('ETag') },
    });

    expect(response.status).toBe(304);
  });

  it('answers an ETag from before an import with 200', async ({ api, database }) => {
    const { headers } = await api.sendRequest('/catalogue');
    await importJson(database, { deletedIds: { offers: ['o_1'] } });

    const response = await api.sendRequest('/catalogue', {
      headers: { 'If-None-Match': headers.get('ETag') },
    });

    expect(response.status).toBe(200);
  });

  it('reads a catalogue version from the database once', async ({ api, database }) => {
    readFeed.mockClear();

    await Promise.all(Array.from({ length: 10 }, () => api.getFeed()));
    await api.getFeed('2020-01-01T00:00:00Z');

    expect(readFeed).toHaveBeenCalledTimes(1);
  });

  it('does not cache a failed read', async ({ api, database }) => {
    readFeed.mockRejectedValueOnce(new Error('Connection terminated'));
    await expect(api.getFeed()).rejects.toThrow('answered 500');

    expect((await api.getFeed()).offers).toHaveLength(2);
  });
});
