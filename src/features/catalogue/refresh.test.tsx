import NetInfo from '@react-native-community/netinfo';
import { openTab } from '@test/actions';
import {
  advanceTime,
  flushUpdates,
  foregroundApp,
  launchApp,
  publishFeed,
  restartApp,
  services,
  setConnected,
} from '@test/app';
import { device } from '@test/device';
import { buildDelta, buildFeed, buildOffer, CENTRE_NAME } from '@test/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

describe('with a downloaded catalogue', () => {
  beforeEach(async () => {
    await launchApp();
    services.api.fetchFeed.mockClear();
  });

  it('does not refresh at a start within 6 hours', async () => {
    jest.setSystemTime(new Date('2027-01-08T12:59:00Z'));

    await restartApp();

    expect(services.api.fetchFeed).not.toHaveBeenCalled();
  });

  it('asks for the changes since the server version at a start after 6 hours', async () => {
    jest.setSystemTime(new Date('2027-01-08T13:01:00Z'));

    await restartApp();

    expect(services.api.fetchFeed.mock.calls).toEqual([['2027-01-08T06:00:00.000Z']]);
  });

  it('refreshes on foreground after 6 hours', async () => {
    await foregroundApp({ now: '2027-01-08T13:01:00Z' });

    expect(services.api.fetchFeed).toHaveBeenCalledTimes(1);
  });

  it('refreshes from the server version after the device clock is set back', async () => {
    await foregroundApp({ now: '2020-01-01T00:00:00Z' });

    expect(services.api.fetchFeed.mock.calls).toEqual([['2027-01-08T06:00:00.000Z']]);
  });

  it('refreshes on pull whatever its age', async () => {
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushUpdates();

    expect(services.api.fetchFeed).toHaveBeenCalledTimes(1);
  });

  it('shows no banner after 500 ms offline', async () => {
    await setConnected(false);
    await advanceTime(400);

    expect(screen.queryByText('Showing saved data')).not.toBeOnTheScreen();
  });

  it('shows the banner after 2 s offline', async () => {
    await setConnected(false);
    await advanceTime(2000);

    expect(screen.getByText('Showing saved data')).toBeOnTheScreen();
  });

  it('switches the reachability probe off', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

it('downloads the catalogue when the connection returns', async () => {
  device.isConnected = false;
  await launchApp();
  await openTab('Centres');

  await setConnected(true);

  expect(screen.getByText(CENTRE_NAME)).toBeOnTheScreen();
});

it('downloads the catalogue while the connection state is unknown', async () => {
  device.isConnected = null;

  await launchApp();

  expect(services.api.fetchFeed).toHaveBeenCalledTimes(1);
});

describe.each([
  ['a failed request', () => Promise.reject(new Error('Network Error'))],
  ['an HTML body', async () => '<h1>Sign in</h1>'],
  ['a body without collections', async () => buildFeed({ centres: undefined })],
  ['an invalid date', async () => buildFeed({ offers: [buildOffer({ endDate: 'soon' })] })],
])('after a refresh with %s', (_description, fetchFeed) => {
  beforeEach(async () => {
    await launchApp();
    await openTab('Centres');
    services.api.fetchFeed.mockImplementationOnce(fetchFeed);
    await publishFeed(buildDelta());
  });

  it('keeps the centres', () => {
    expect(screen.getByText(CENTRE_NAME)).toBeOnTheScreen();
  });

  it('shows when the data was last updated', () => {
    expect(screen.getByText('Last updated 08:00')).toBeOnTheScreen();
  });
});
