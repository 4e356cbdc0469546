import { openTab, press } from '@test/actions';
import { advanceTime, launchApp, services, setConnected } from '@test/app';
import { CENTRE_NAME } from '@test/factories';
import { referenceFeed } from '@test/referenceFeed';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

async function openMap(feed?) {
  await launchApp(feed);
  await openTab('Centres');
  await press('Map', 'tab');
}

const getRegion = () => screen.UNSAFE_getByType(services.MapView).props.initialRegion;

it('opens fitted to all centres', async () => {
  await openMap();

  expect(getRegion()).toMatchObject({
    latitude: expect.closeTo(48.31),
    longitude: expect.closeTo(3.84),
  });
});

it('opens fitted to the nearest centres with Near me', async () => {
  await openMap(referenceFeed);

  await press('Near me');

  expect(getRegion()).toMatchObject({
    latitude: expect.closeTo(45.2, 0),
    longitude: expect.closeTo(9.2, 0),
  });
});

it('shares the country filter of the list', async () => {
  await openMap();
  await press('List', 'tab');
  await press('Italy');

  await press('Map', 'tab');

  expect(screen.getByRole('button', { name: /Outlet$|Village$/ })).toHaveAccessibleName(
    CENTRE_NAME,
  );
});

it('splits the cluster at Parndorf into its two centres', async () => {
  await openMap(referenceFeed);
  await press('Austria');

  await press('2 centres');

  expect(screen.getAllByRole('button', { name: /Parndorf/ })).toHaveLength(2);
});

it('leads from a pin through the preview to the centre', async () => {
  await openMap();
  await press(CENTRE_NAME);

  await press('View centre');

  expect(screen.getByRole('heading', { name: CENTRE_NAME })).toBeOnTheScreen();
});

it('closes the preview on a tap on the map', async () => {
  await openMap();
  await press(CENTRE_NAME);

  fireEvent.press(screen.getByTestId('map-background'));

  expect(screen.queryByText('View centre')).not.toBeOnTheScreen();
});

it('consumes the back button to close the preview', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openMap();
  await press(CENTRE_NAME);

  const isConsumed = await act(async () => addEventListener.mock.lastCall[1]());

  expect(isConsumed).toBe(true);
  expect(screen.queryByText('View centre')).not.toBeOnTheScreen();
});

describe('without a connection', () => {
  beforeEach(async () => {
    await openMap();
    await setConnected(false);
    await advanceTime(2000);
  });

  it('shows "Map needs a connection"', () => {
    expect(screen.getByText('Map needs a connection')).toBeOnTheScreen();
  });

  it('leads back to the list', async () => {
    await press('Show the list');

    expect(screen.getByText(CENTRE_NAME)).toBeOnTheScreen();
  });
});

it('shows a placeholder in a build without a map', async () => {
  services.MapView = null;

  await openMap();

  expect(screen.getByText('The map isn’t available in this version')).toBeOnTheScreen();
});
