import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

import permissionTexts from './src/i18n/permissionTexts.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.tagtrip';
const PRIMARY_COLOR = '#0B7A53';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

// Android caps the AsyncStorage database at 6 MB by default; 50,000 offers need about 15 MB.
const withLargerStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      '100',
    );
    return config;
  });

// Without this flag Android requests a push token at first launch, before the user opts in.
const withoutPushAutoInit: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (config) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return config;
  });

const config: ExpoConfig = {
  name: 'Tagtrip',
  slug: 'tagtrip',
  scheme: 'tagtrip',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  // expo-updates only restarts the app. It contacts no update server.
  updates: { enabled: false },
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: texts }]),
  ),
  extra: { hasGoogleMapsApiKey: Boolean(GOOGLE_MAPS_API_KEY) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    // A cloud backup would copy the user's data and the install id off the device.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    // The supportsRTL and forcesRTL options would overwrite I18nManager at every launch.
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F4F6F5',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0D1210' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: permissionTexts.en.NSCalendarsWriteOnlyAccessUsageDescription,
        calendarPermission: permissionTexts.en.NSCalendarsUsageDescription,
        remindersPermission: false,
      },
    ],
  ],
};

export default withoutPushAutoInit(withLargerStorage(config));
