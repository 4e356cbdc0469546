import { clearCacheOffline, openCentre, openFavorites, openTab, press } from '@test/actions';
import { launchApp, publishFeed, restartOffline } from '@test/app';
import {
  buildDelta,
  buildFeed,
  buildFollowedBrand,
  buildOffer,
  buildSavedOffer,
  CENTRE_NAME,
  OFFER_TITLE,
} from '@test/factories';
import { storeFollowedBrands, storeSavedOffers } from '@test/storedData';
import { screen } from '@testing-library/react-native';

const WITHDRAWAL = buildDelta({
  deletedIds: { offers: ['offer-1'], brands: ['nike'], centres: ['serravalle'] },
});

it.each([
  ['Offers', 'No saved offers yet'],
  ['Centres', 'No favourite centres yet'],
  ['Brands', 'No followed brands yet'],
  ['Trips', 'No trips planned'],
])('has an empty state for %s', async (segment, expectedTitle) => {
  await launchApp();

  await openFavorites(segment);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('acceptance check 5: shows "Ended" on a saved offer that ended yesterday', async () => {
  const snapshot = buildOffer({ endDate: '2027-01-07' });
  storeSavedOffers(buildSavedOffer({ snapshot }));
  await launchApp(buildFeed({ offers: [snapshot] }));

  await openFavorites('Offers');

  expect(screen.getByText('Ended')).toBeOnTheScreen();
});

describe('a saved offer', () => {
  beforeEach(async () => {
    await launchApp();
    await openCentre();
    await press(`Save ${OFFER_TITLE}`);
    await press('Back');
    await openFavorites('Offers');
  });

  it('follows a catalogue update', async () => {
    await publishFeed(buildDelta({ offers: [buildOffer({ discountText: '70% off' })] }));

    expect(screen.getByText('70% off')).toBeOnTheScreen();
  });

  it('shows "Ended" once it is withdrawn', async () => {
    await publishFeed(WITHDRAWAL);

    expect(screen.getByText('Ended')).toBeOnTheScreen();
  });

  it('keeps its names after its brand and centre leave the feed', async () => {
    await publishFeed(WITHDRAWAL);

    expect(screen.getByText(`Nike · ${CENTRE_NAME}`)).toBeOnTheScreen();
  });

  it('opens as active after the cache is cleared and the app restarts offline', async () => {
    await openTab('Home');
    await clearCacheOffline();
    await restartOffline();
    await openFavorites('Offers');

    await press(OFFER_TITLE);

    expect(screen.getByRole('button', { name: 'Remind me' })).toBeOnTheScreen();
  });

  it('leaves the list when it is removed', async () => {
    await press(`Remove ${OFFER_TITLE} from Favorites`);

    expect(screen.getByText('No saved offers yet')).toBeOnTheScreen();
  });

  it('returns on Undo', async () => {
    await press(`Remove ${OFFER_TITLE} from Favorites`);

    await press('Undo');

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });
});

it('restores a removed centre on Undo', async () => {
  await launchApp();
  await openTab('Centres');
  await press(`Add ${CENTRE_NAME} to Favorites`);
  await openFavorites('Centres');
  await press(`Remove ${CENTRE_NAME} from Favorites`);

  await press('Undo');

  expect(screen.getByText(CENTRE_NAME)).toBeOnTheScreen();
});

it('restores an unfollowed brand with its "Notify me" on Undo', async () => {
  storeFollowedBrands(buildFollowedBrand({ notify: true }));
  await launchApp();
  await openFavorites('Brands');
  await press('Following Nike');

  await press('Undo');

  expect(screen.getByRole('switch', { name: 'Notify me about Nike' })).toBeChecked();
});
