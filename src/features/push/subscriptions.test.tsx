import { openFavorites, openTab, press } from '@test/actions';
import {
  flushUpdates,
  foregroundApp,
  launchApp,
  publishFeed,
  restartOffline,
  services,
  setConnected,
} from '@test/app';
import { buildDelta, buildFollowedBrand } from '@test/factories';
import { storeFollowedBrands } from '@test/storedData';
import { act, screen } from '@testing-library/react-native';

const NIKE_SUBSCRIPTION = { brandId: 'nike', language: 'en', token: 'token-1' };
const SYSTEM_SETTINGS_NOTE = 'Notifications are off in system settings';

const toggleNotify = () => press('Notify me about Nike', 'switch');

async function openSettings() {
  await openTab('Home');
  await press('Settings');
}

beforeEach(async () => {
  services.notifications.permission = 'requestable';
  storeFollowedBrands(buildFollowedBrand());
  await launchApp();
  await openFavorites('Brands');
});

it('registers nothing until a brand is turned on', () => {
  expect(services.push.installId).toBeNull();
});

it('sends a change made offline at the next connection', async () => {
  await setConnected(false);
  await toggleNotify();
  await restartOffline();
  expect(services.push.subscriptions).toEqual([]);

  await setConnected(true);

  expect(services.push.subscriptions).toEqual([NIKE_SUBSCRIPTION]);
});

describe('when the user denies the permission', () => {
  beforeEach(async () => {
    services.notifications.promptResult = 'denied';
    await toggleNotify();
  });

  it('shows the system settings note', () => {
    expect(screen.getByText(SYSTEM_SETTINGS_NOTE)).toBeOnTheScreen();
  });

  it('registers nothing', () => {
    expect(services.push.installId).toBeNull();
  });
});

it('shows the system settings note if the new offers channel is blocked', async () => {
  services.notifications.blockedChannels = ['newOffers'];

  await foregroundApp();

  expect(screen.getByText(SYSTEM_SETTINGS_NOTE)).toBeOnTheScreen();
});

it('shows the system settings note if the registration fails', async () => {
  services.push.token = null;

  await toggleNotify();

  expect(screen.getByText(SYSTEM_SETTINGS_NOTE)).toBeOnTheScreen();
});

describe('when the subscription request fails', () => {
  beforeEach(async () => {
    jest.spyOn(services.push, 'subscribe').mockRejectedValue(new Error('Timeout'));
    await toggleNotify();
    await flushUpdates();
    services.push.subscribe.mockRestore();
  });

  it('says that the choice is not active', () => {
    expect(screen.getByText('Your notification choices aren’t active yet')).toBeOnTheScreen();
  });

  it('repeats it on foreground', async () => {
    await foregroundApp();

    expect(services.push.subscriptions).toEqual([NIKE_SUBSCRIPTION]);
  });

  it('still unsubscribes, in case only the response was lost', async () => {
    services.push.subscriptions = [NIKE_SUBSCRIPTION];

    await toggleNotify();

    expect(services.push.subscriptions).toEqual([]);
  });
});

describe('a brand that is turned on', () => {
  beforeEach(async () => {
    await toggleNotify();
    await flushUpdates();
  });

  it('is subscribed', () => {
    expect(services.push.subscriptions).toEqual([NIKE_SUBSCRIPTION]);
  });

  it('is not subscribed again while nothing changes', async () => {
    const subscribe = jest.spyOn(services.push, 'subscribe');

    await foregroundApp();

    expect(subscribe).not.toHaveBeenCalled();
  });

  it('is unsubscribed by its switch', async () => {
    await toggleNotify();

    expect(services.push.subscriptions).toEqual([]);
  });

  it('is unsubscribed by an unfollow', async () => {
    await press('Following Nike');

    expect(services.push.subscriptions).toEqual([]);
  });

  it('is unsubscribed by the master switch', async () => {
    await openSettings();

    await press('Reminders and new offers', 'switch');

    expect(services.push.subscriptions).toEqual([]);
  });

  it('is unsubscribed when the permission is revoked', async () => {
    services.notifications.permission = 'denied';

    await foregroundApp();

    expect(services.push.subscriptions).toEqual([]);
  });

  it('is unsubscribed when the new offers channel is blocked', async () => {
    services.notifications.blockedChannels = ['newOffers'];

    await foregroundApp();

    expect(services.push.subscriptions).toEqual([]);
  });

  it('is unsubscribed although the OS no longer returns a token', async () => {
    services.push.token = null;

    await toggleNotify();

    expect(services.push.subscriptions).toEqual([]);
  });

  it('is unsubscribed when it leaves the catalogue', async () => {
    await publishFeed(buildDelta({ deletedIds: { brands: ['nike'], offers: ['offer-1'] } }));

    expect(services.push.subscriptions).toEqual([]);
  });

  it('gets a rotated token', async () => {
    act(() => services.push.rotateToken('token-2'));
    await flushUpdates();

    expect(services.push.subscriptions).toEqual([{ ...NIKE_SUBSCRIPTION, token: 'token-2' }]);
  });

  it('gets a new language', async () => {
    await openSettings();

    await press('Türkçe', 'radio');

    expect(services.push.subscriptions).toEqual([{ ...NIKE_SUBSCRIPTION, language: 'tr' }]);
  });
});
