import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { device as mockDevice, resetDevice, resetStores } from './device';
import { NOW } from './factories';

jest.mock('@react-native-async-storage/async-storage', () => {
  const { createFakeStorage } = jest.requireActual('./fakeStorage');
  return createFakeStorage();
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    mockDevice.networkListeners.add(listener);
    listener({ isConnected: mockDevice.isConnected });
    return () => mockDevice.networkListeners.delete(listener);
  },
}));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: mockDevice.timeZone }],
  getLocales: () => [{ languageCode: mockDevice.languageCode }],
}));

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const createResettableStore = (initializer) =>
    zustand.create((setState, getState, api) => {
      mockDevice.storeResets.push(() => setState(api.getInitialState(), true));
      return initializer(setState, getState, api);
    });
  return { ...zustand, create: () => createResettableStore };
});

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/src'),
  // The library's scroll view needs a native view handle.
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  resetDevice();
  resetStores();
  AsyncStorage.reset();
  AppState.addEventListener = (_event, listener) => {
    mockDevice.appStateListeners.add(listener);
    return { remove: () => mockDevice.appStateListeners.delete(listener) };
  };
});
