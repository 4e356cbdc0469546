import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetStores } from '@test/device';
import { buildDelta, buildFeed, buildOffer } from '@test/factories';
import { referenceFeed } from '@test/referenceFeed';

import {
  clearCatalogue,
  loadCatalogue,
  refreshCatalogue,
  useCatalogueStore,
} from './catalogueStore';
import { getAllOffers } from './utils/selectors';

async function refreshWith(feed) {
  const fetchFeed = jest.fn(async () => feed);
  await refreshCatalogue({ fetchFeed });
  await jest.runAllTimersAsync();
  return fetchFeed;
}

async function reloadFromStorage() {
  resetStores();
  AsyncStorage.restoreMethods();
  await loadCatalogue();
}

function failWritesAfter(successCount) {
  let writeCount = 0;
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    if (writeCount++ >= successCount) throw new Error('The write did not complete');
    AsyncStorage.values.set(key, value);
  });
}

const getOffers = () => getAllOffers(useCatalogueStore.getState().catalogue);

function buildLargeFeed(offerCount) {
  const { centres } = referenceFeed;
  const offers = Array.from({ length: offerCount }, (_, index) =>
    buildOffer({ id: `offer-${index}`, centreId: centres[index % centres.length].id }),
  );
  return { ...referenceFeed, offers };
}

it('loads the catalogue that it stored', async () => {
  await refreshWith(buildLargeFeed(500));
  const { catalogue } = useCatalogueStore.getState();

  await reloadFromStorage();

  expect(useCatalogueStore.getState().catalogue).toEqual(catalogue);
});

it('stores 50,000 offers in values below 1 MB', async () => {
  await refreshWith(buildLargeFeed(50_000));

  const byteCounts = [...AsyncStorage.values.values()].map((json) => Buffer.byteLength(json));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

it('loads all of 50,000 offers after a restart', async () => {
  await refreshWith(buildLargeFeed(50_000));

  await reloadFromStorage();

  expect(getOffers()).toHaveLength(50_000);
});

it('rewrites only the centres of 10 changed offers, then the manifest, then the cursor', async () => {
  const feed = buildLargeFeed(5000);
  const changedOffers = feed.offers.slice(0, 10).map((offer) => ({ ...offer, title: 'Changed' }));
  await refreshWith(feed);
  await reloadFromStorage();

  await refreshWith(buildDelta({ offers: changedOffers }));

  expect(AsyncStorage.setItem.mock.calls.map(([key]) => key)).toEqual([
    ...changedOffers.map((offer) => `cache:entity:centre:${offer.centreId}`),
    'cache:manifest',
    'cache:cursor',
  ]);
});

it('removes the entity of a deleted centre', async () => {
  await refreshWith(buildFeed());

  await refreshWith(buildDelta({ deletedIds: { centres: ['bicester'] } }));

  expect(AsyncStorage.values.has('cache:entity:centre:bicester')).toBe(false);
});

it('shares one request between concurrent refreshes', async () => {
  const api = { fetchFeed: jest.fn(async () => buildFeed()) };

  await Promise.all([refreshCatalogue(api), refreshCatalogue(api)]);
  await jest.runAllTimersAsync();

  expect(api.fetchFeed).toHaveBeenCalledTimes(1);
});

it('clears only its own keys', async () => {
  AsyncStorage.values.set('user:trips', '{}');
  await refreshWith(buildFeed());

  await clearCatalogue();

  expect([...AsyncStorage.values.keys()]).toEqual(['user:trips']);
});

describe.each([0, 1, 2, 3])('when the app is killed after %i of 4 cache writes', (writeCount) => {
  beforeEach(async () => {
    await refreshWith(buildFeed());
    failWritesAfter(writeCount);
    await refreshWith(buildDelta({ offers: [buildOffer({ centreId: 'bicester' })] }));
    await reloadFromStorage();
  });

  it('still has every centre', () => {
    expect(useCatalogueStore.getState().catalogue.centres.size).toBe(2);
  });

  it('requests the full catalogue', async () => {
    expect(await refreshWith(buildFeed())).toHaveBeenCalledWith(null);
  });
});

it.each([
  ['missing', (key) => AsyncStorage.values.delete(key)],
  ['corrupt', (key) => AsyncStorage.values.set(key, '{"centres":')],
])('requests the full catalogue if an entity is %s', async (_description, damageValue) => {
  await refreshWith(buildFeed());
  damageValue('cache:entity:centre:bicester');
  await reloadFromStorage();

  expect(await refreshWith(buildFeed())).toHaveBeenCalledWith(null);
});

it('stores the changes of a failed write with the next refresh', async () => {
  await refreshWith(buildFeed());
  failWritesAfter(0);
  await refreshWith(buildDelta({ offers: [buildOffer({ title: 'Changed' })] }));
  AsyncStorage.restoreMethods();

  await refreshWith(buildDelta());
  await reloadFromStorage();

  expect(getOffers()).toMatchObject([{ title: 'Changed' }]);
});
