import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from './createDeviceServices';
import { DeviceMapView } from './DeviceMapView';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDatePicker');
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-updates', () => ({}));
jest.mock('react-native-maps', () => ({}));

it('provides the map with a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsApiKey: true };

  expect(createDeviceServices().MapView).toBe(DeviceMapView);
});

it('provides the map on iOS only without a Google Maps key', () => {
  Constants.expoConfig.extra = { hasGoogleMapsApiKey: false };

  expect(createDeviceServices().MapView).toBe(
    Platform.select({ ios: DeviceMapView, android: null }),
  );
});
