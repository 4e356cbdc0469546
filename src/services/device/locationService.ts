import * as Location from 'expo-location';

import { awaitWithTimeout } from '@/utils/async';

import type { LocationResult, LocationService } from '../types';

const LAST_POSITION_MAX_AGE_MS = 10 * 60 * 1000;
// getCurrentPositionAsync can stay pending indefinitely.
const POSITION_TIMEOUT_MS = 10_000;

async function readPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync({
    maxAge: LAST_POSITION_MAX_AGE_MS,
  });
  return recentPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
}

async function requestPosition(): Promise<LocationResult> {
  // iOS reports the permission as denied while location services are off, so they come first.
  if (!(await Location.hasServicesEnabledAsync())) return { failure: 'servicesOff' };

  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return { failure: permission.canAskAgain ? 'denied' : 'blocked' };

  const { coords } = await awaitWithTimeout(readPosition(), POSITION_TIMEOUT_MS);
  return { position: { lat: coords.latitude, lng: coords.longitude } };
}

export const locationService: LocationService = {
  getApproximatePosition: () => requestPosition().catch(() => ({ failure: 'unavailable' })),
};
