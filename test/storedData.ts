import AsyncStorage from '@react-native-async-storage/async-storage';

export function storeState(key, state) {
  AsyncStorage.values.set(key, JSON.stringify({ state, version: 1 }));
}

export function readStoredState(key) {
  return JSON.parse(AsyncStorage.values.get(key) ?? '{"state":{}}').state;
}

export const storeSettings = (settings) => storeState('user:settings', settings);
export const storeTrips = (...trips) => storeState('user:trips', { trips });
export const storeSavedOffers = (...savedOffers) => storeState('user:savedOffers', { savedOffers });
export const storeFollowedBrands = (...followedBrands) =>
  storeState('user:brands', { followedBrands, visits: [] });

export const readStoredTrips = () => readStoredState('user:trips').trips ?? [];
