import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearCacheOffline, openCentre, openOffer, openTab, press } from '@test/actions';
import { launchApp, restartApp, services } from '@test/app';
import { device } from '@test/device';
import { buildFeed } from '@test/factories';
import { referenceFeed } from '@test/referenceFeed';
import { readStoredState, storeSettings } from '@test/storedData';
import { screen } from '@testing-library/react-native';

import ar from '@/i18n/locales/ar.json';
import de from '@/i18n/locales/de.json';

const DARK_THEME_TEXT_STYLE = { color: '#EEF3F0' };
const ARABIC_HOME_TITLE = 'اعثر على عرضك التالي';

async function openSettings() {
  await launchApp();
  await press('Settings');
}

describe('acceptance check 11: the dark theme', () => {
  beforeEach(async () => {
    await openSettings();
    await press('Dark', 'tab');
    await press('Back');
  });

  it.each([
    ['Home', () => openTab('Home')],
    ['Centres', () => openTab('Centres')],
    ['Tax-free', () => openTab('Tax-free')],
    ['Favorites', () => openTab('Favorites')],
    ['Centre detail', () => openCentre()],
    ['Offer detail', () => openOffer()],
    ['Trip editor', () => press(/^Plan a trip/)],
    ['Search', () => press('Search')],
    ['Settings', () => press('Settings')],
  ])('applies to %s', async (_screenName, openScreen) => {
    await openScreen();

    expect(screen.getAllByRole('heading')[0]).toHaveStyle(DARK_THEME_TEXT_STYLE);
  });

  it('applies to native views', () => {
    expect(services.system.setNativeTheme).toHaveBeenLastCalledWith('dark');
  });

  it('persists after a restart', async () => {
    await restartApp();

    expect(screen.getByText('Find your next deal')).toHaveStyle(DARK_THEME_TEXT_STYLE);
  });
});

describe('acceptance check 10: choosing Arabic', () => {
  beforeEach(async () => {
    await openSettings();
    await press('العربية', 'radio');
  });

  it('has stored the language when the app restarts', async () => {
    services.system.restart.mockImplementation(() => readStoredState('user:settings').language);

    await press(ar.settings.restartNow);

    expect(services.system.restart).toHaveReturnedWith('ar');
  });

  it('shows Arabic labels right to left after the restart', async () => {
    await restartApp();

    expect(screen.getByText(ARABIC_HOME_TITLE)).toHaveStyle({ writingDirection: 'rtl' });
  });

  it('leaves the app usable in Arabic on "Later"', async () => {
    await press(ar.settings.restartLater);

    await press(ar.common.back);

    expect(screen.getByText(ARABIC_HOME_TITLE, { exact: false })).toBeOnTheScreen();
  });

  it('prompts again on the way back to English', async () => {
    await restartApp();
    await press(ar.settings.title);

    await press('English', 'radio');

    expect(screen.getByRole('button', { name: 'Restart now' })).toBeOnTheScreen();
  });
});

it('does not restart while the language cannot be stored', async () => {
  await openSettings();
  AsyncStorage.setItem.mockRejectedValue(new Error('The disk is full'));
  await press('العربية', 'radio');

  await press(ar.settings.restartNow);

  expect(services.system.restart).not.toHaveBeenCalled();
});

it('needs no restart between left-to-right languages', async () => {
  await openSettings();

  await press('Deutsch', 'radio');

  expect(screen.queryByText(de.settings.restartNow)).not.toBeOnTheScreen();
});

it('renames the notification channels with the language', async () => {
  await openSettings();

  await press('Deutsch', 'radio');

  expect(services.notifications.channelNames.reminders).toBe(de.notifications.remindersChannel);
});

describe('the first launch', () => {
  it('shows feed texts in the device language', async () => {
    device.languageCode = 'de';
    await launchApp(buildFeed({ translations: referenceFeed.translations }));

    await openTab(de.tabs.centres);

    expect(screen.getByRole('button', { name: 'Italien' })).toBeOnTheScreen();
  });

  it.each([
    ['ar', null, true],
    ['ar', 'en', false],
    ['he', null, false],
  ])(
    'on a phone in %s with the setting %s sets right-to-left to %s',
    async (languageCode, language, expected) => {
      device.languageCode = languageCode;
      storeSettings({ language });

      await launchApp();

      expect(services.system.setRtl).toHaveBeenLastCalledWith(expected);
    },
  );

  it('restarts if the OS mirrored an unsupported language', async () => {
    device.languageCode = 'he';
    services.system.isRtl = true;

    await launchApp();

    expect(services.system.restart).toHaveBeenCalledTimes(1);
  });

  it('does not restart again if the restart left the direction unchanged', async () => {
    storeSettings({ hasRestartedForDirection: true });
    services.system.isRtl = true;

    await launchApp();

    expect(services.system.restart).not.toHaveBeenCalled();
  });
});

describe('"Clear cached data"', () => {
  it('removes the centres from the device', async () => {
    await launchApp();
    await clearCacheOffline();

    await restartApp();
    await openTab('Centres');

    expect(screen.getByText('Available when online')).toBeOnTheScreen();
  });

  it('downloads a full copy while online', async () => {
    await openSettings();
    await press('Clear cached data');

    await press('Clear');

    expect(services.api.fetchFeed.mock.calls).toEqual([[null], [null]]);
  });
});
