import AsyncStorage from '@react-native-async-storage/async-storage';
import { getTexts, openTab, press } from '@test/actions';
import { launchApp, publishFeed, services } from '@test/app';
import { device } from '@test/device';
import { buildDelta, buildFeed, buildOffer, CENTRE_NAME } from '@test/factories';
import { screen } from '@testing-library/react-native';

const getCentreNames = () => getTexts(/Outlet$|Village$/);

async function openCentres(feed?) {
  await launchApp(feed);
  await openTab('Centres');
}

describe('acceptance check 1: a fresh install without a connection', () => {
  beforeEach(() => {
    device.isConnected = false;
  });

  it('opens the empty Home', async () => {
    await launchApp();

    expect(screen.getByText('Follow brands to see their new offers here')).toBeOnTheScreen();
  });

  it('shows "Available when online" in Centres', async () => {
    await openCentres();

    expect(screen.getByText('Available when online')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('shows a skeleton during the first download', async () => {
    services.api.fetchFeed.mockReturnValue(new Promise(() => undefined));

    await openCentres();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads on "Try again" after a failed first download', async () => {
    services.api.fetchFeed.mockRejectedValueOnce(new Error('Status 500'));
    await openCentres();

    await press('Try again');

    expect(screen.getByText(CENTRE_NAME)).toBeOnTheScreen();
  });

  it('sorts the centres by name', async () => {
    await openCentres();

    expect(getCentreNames()).toEqual(['Bicester Village', CENTRE_NAME]);
  });

  it('leaves ended offers out of the count', async () => {
    const endedOffer = buildOffer({ id: 'ended', endDate: '2027-01-07' });

    await openCentres(buildFeed({ offers: [buildOffer(), endedOffer] }));

    expect(screen.getByText('1 offer')).toBeOnTheScreen();
  });

  it('filters by country', async () => {
    await openCentres();

    await press('Italy');

    expect(getCentreNames()).toEqual([CENTRE_NAME]);
  });

  it('drops the filter of a country that has left the catalogue', async () => {
    await openCentres();
    await press('United Kingdom');

    await publishFeed(buildDelta({ deletedIds: { centres: ['bicester'] } }));

    expect(getCentreNames()).toEqual([CENTRE_NAME]);
  });
});

describe('Near me', () => {
  beforeEach(async () => {
    await openCentres();
    await press('Near me');
  });

  it('puts the nearest centre first', () => {
    expect(getCentreNames()).toEqual([CENTRE_NAME, 'Bicester Village']);
  });

  it('shows the distance with one decimal', () => {
    expect(screen.getByText('85.6 km')).toBeOnTheScreen();
  });

  it('returns to the name order when switched off', async () => {
    await press('Near me');

    expect(getCentreNames()).toEqual(['Bicester Village', CENTRE_NAME]);
  });

  it('stores no coordinate of the user', async () => {
    await press(`Add ${CENTRE_NAME} to Favorites`);
    await publishFeed(buildFeed());

    expect(JSON.stringify([...AsyncStorage.values])).not.toMatch(/45\.46|9\.19\b/);
  });

  it('sends only the cursor with the next request', async () => {
    await publishFeed(buildDelta());

    expect(services.api.fetchFeed.mock.calls).toEqual([[null], ['2027-01-08T06:00:00.000Z']]);
  });
});

describe.each([
  ['denied', 'Location access wasn’t allowed'],
  ['blocked', 'Location is off for Tagtrip in system settings'],
  ['servicesOff', 'Location services are off on this phone'],
  ['unavailable', 'Your location couldn’t be found'],
])('acceptance check 6: Near me with location %s', (failure, expectedBanner) => {
  beforeEach(async () => {
    services.location.result = { failure };
    await openCentres();
    await press('Near me');
  });

  it('shows a banner', () => {
    expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
  });

  it('keeps the name order', () => {
    expect(getCentreNames()).toEqual(['Bicester Village', CENTRE_NAME]);
  });
});

it('opens system settings from the banner of a blocked location permission', async () => {
  services.location.result = { failure: 'blocked' };
  await openCentres();
  await press('Near me');

  await press('Open system settings');

  expect(services.system.openSettings).toHaveBeenCalledTimes(1);
});
