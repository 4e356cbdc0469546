import AsyncStorage from '@react-native-async-storage/async-storage';
import { openCentre, openFavorites, press } from '@test/actions';
import { advanceTime, flushUpdates, launchApp, restartApp, services } from '@test/app';
import { device } from '@test/device';
import { buildSavedOffer, buildTrip, OFFER_TITLE } from '@test/factories';
import versionOneData from '@test/fixtures/deviceDataV1.json';
import { readStoredState, readStoredTrips, storeSavedOffers, storeTrips } from '@test/storedData';
import { screen } from '@testing-library/react-native';

function failReadsOf(failingKey) {
  AsyncStorage.getItem.mockImplementation(async (key) => {
    if (key === failingKey) throw new Error('The read failed');
    return AsyncStorage.values.get(key) ?? null;
  });
}

it('loses no trip to a slow read', async () => {
  storeTrips(buildTrip());
  AsyncStorage.getItem.mockImplementation(async (key) => {
    await new Promise((resolve) => setTimeout(resolve, 3000));
    return AsyncStorage.values.get(key) ?? null;
  });

  await launchApp();
  await advanceTime(3000);
  await flushUpdates();

  expect(screen.getByText(/^In 8 days/)).toBeOnTheScreen();
});

describe('when a store cannot be read', () => {
  beforeEach(async () => {
    storeTrips(buildTrip());
    failReadsOf('user:trips');
    await launchApp();
  });

  it('says so instead of opening the app', () => {
    expect(screen.getByText('Your saved data didn’t open')).toBeOnTheScreen();
  });

  it('leaves the stored value intact', () => {
    expect(readStoredTrips()).toEqual([buildTrip()]);
  });

  it('opens the data on "Try again"', async () => {
    AsyncStorage.restoreMethods();

    await press('Try again');

    expect(screen.getByText(/^In 8 days/)).toBeOnTheScreen();
  });
});

it('does not open data of a later format version', async () => {
  AsyncStorage.values.set('user:trips', JSON.stringify({ state: { plans: [] }, version: 2 }));

  await launchApp();

  expect(screen.getByText('Your saved data didn’t open')).toBeOnTheScreen();
});

describe.each(['{"state":', '{"state":{"trips":null},"version":1}'])(
  'when a store holds %s',
  (json) => {
    beforeEach(async () => {
      AsyncStorage.values.set('user:trips', json);
      storeSavedOffers(buildSavedOffer());
      await launchApp();
    });

    it('tells the user', () => {
      expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
    });

    it('keeps a copy of the value', () => {
      expect([...AsyncStorage.values]).toContainEqual([
        expect.stringMatching(/^corrupt:user:trips:/),
        json,
      ]);
    });

    it('opens the other stores', async () => {
      await openFavorites('Offers');

      expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
    });
  },
);

describe('when storage is full', () => {
  beforeEach(async () => {
    AsyncStorage.setItem.mockRejectedValue(new Error('The database or disk is full'));
    await launchApp();
    await openCentre();
    await press(`Save ${OFFER_TITLE}`);
  });

  it('says that the catalogue is not available offline', () => {
    expect(screen.getByText('Not saved for offline use')).toBeOnTheScreen();
  });

  it('says that the change is not saved', () => {
    expect(screen.getByText('Your last change isn’t saved')).toBeOnTheScreen();
  });

  it('stores the change on "Try again" once there is room', async () => {
    AsyncStorage.restoreMethods();

    await press('Try again');

    expect(readStoredState('user:savedOffers').savedOffers).toMatchObject([{ offerId: 'offer-1' }]);
  });

  it('removes the message once the change is stored', async () => {
    AsyncStorage.restoreMethods();

    await press('Try again');

    expect(screen.queryByText('Your last change isn’t saved')).not.toBeOnTheScreen();
  });
});

describe('device data of format version 1', () => {
  beforeEach(async () => {
    for (const [key, value] of Object.entries(versionOneData)) {
      AsyncStorage.values.set(key, JSON.stringify(value));
    }
    device.isConnected = false;
    await launchApp();
  });

  it.each([
    ['Offers', 'Running shoes clearance'],
    ['Centres', 'Serravalle Designer Outlet'],
    ['Brands', 'Nike'],
    ['Trips', 'In 8 days · 1 brand · 1 offer'],
  ])('fills Favorites → %s', async (segment, expectedText) => {
    await openFavorites(segment);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the notes of a trip', async () => {
    await press(/^In 8 days/);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Shuttle at 9. جواز السفر');
  });

  it('keeps the theme', () => {
    expect(services.system.setNativeTheme).toHaveBeenLastCalledWith('dark');
  });

  it('schedules its reminders', () => {
    expect(services.notifications.pending).toMatchObject([
      { id: 'trip:trip-1', fireAt: '2027-01-15T08:00:00.000Z' },
      { id: 'offer:offer-1', fireAt: '2027-01-17T08:00:00.000Z' },
    ]);
  });

  it('keeps the install id', async () => {
    device.isConnected = true;

    await restartApp();

    expect(services.push.installId).toBe('7d4f0c1e-52a3-4b8e-9c6d-0f1a2b3c4d5e');
  });
});
