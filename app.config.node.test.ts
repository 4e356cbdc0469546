import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { manifest, gradleProperties } = config._internal.modResults.android;

it('declares only the iOS permissions that the app requests', () => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(usageKeys.sort()).toEqual([
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    // expo-dev-client adds this key and strips it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

it('declares only the Android permissions that the app uses', () => {
  const permissions = manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

it('raises the size limit of AsyncStorage on Android', () => {
  expect(gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '100',
  });
});

it('leaves the layout direction to I18nManager', () => {
  expect(Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('RTL'))).toEqual([]);
});

it('contacts no update server', () => {
  expect(config._internal.modResults.ios.expoPlist.EXUpdatesEnabled).toBe(false);
});
