import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeServices } from '../dev/fakes/createFakeServices';
import { device, resetStores } from './device';
import { buildFeed } from './factories';

const SETTLE_DURATION_MS = 50;
const OFFLINE_DEBOUNCE_MS = 1500;

/** The current test's services. Set `services.api.feed` to change the server's next response. */
export const services = {};

beforeEach(() => {
  const api = {
    feed: buildFeed(),
    fetchFeed: jest.fn(async () => {
      if (!device.isConnected) throw new Error('Network Error');
      return JSON.parse(JSON.stringify(api.feed));
    }),
  };
  const system = {
    isRtl: false,
    setRtl: jest.fn(),
    setNativeTheme: jest.fn(),
    restart: jest.fn(async () => undefined),
    openSettings: jest.fn(),
  };
  const sharing = { shareLink: jest.fn(async () => undefined) };
  Object.assign(services, createFakeServices(), { api, system, sharing });
});

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs twice, because the effects of the first pass's render start further asynchronous work. */
export async function flushUpdates() {
  await advanceTime(SETTLE_DURATION_MS);
  await advanceTime(SETTLE_DURATION_MS);
}

export async function launchApp(feed = services.api.feed) {
  services.api.feed = feed;
  render(<App services={{ ...services }} />);
  await flushUpdates();
  await flushUpdates();
}

export function killApp() {
  screen.unmount();
  resetStores();
  services.system.isRtl = services.system.setRtl.mock.lastCall[0];
}

export async function restartApp() {
  killApp();
  await launchApp();
}

export async function restartOffline() {
  device.isConnected = false;
  await restartApp();
  await advanceTime(OFFLINE_DEBOUNCE_MS);
}

/** Returns to the app, optionally at a later instant or in another time zone. */
export async function foregroundApp({ now, timeZone = device.timeZone } = {}) {
  if (now) jest.setSystemTime(new Date(now));
  device.timeZone = timeZone;
  act(() => device.appStateListeners.forEach((listener) => listener('active')));
  await flushUpdates();
}

export async function setConnected(isConnected) {
  device.isConnected = isConnected;
  act(() => device.networkListeners.forEach((listener) => listener({ isConnected })));
  await flushUpdates();
}

/** Has the app download `feed` by returning to it once its catalogue is stale. */
export async function publishFeed(feed) {
  services.api.feed = feed;
  await foregroundApp({ now: Date.now() + 7 * 60 * 60 * 1000 });
}

export function getFireTimes() {
  return services.notifications.pending.map(({ fireAt }) => fireAt);
}
