import * as Location from 'expo-location';

import { locationService } from './locationService';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  hasServicesEnabledAsync: jest.fn(async () => true),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 45, longitude: 9 } })),
}));

it('prefers a recent known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 48, longitude: 2 },
  });

  expect(await locationService.getApproximatePosition()).toEqual({ position: { lat: 48, lng: 2 } });
});

it('requests a new position at low accuracy', async () => {
  await locationService.getApproximatePosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
  });
});

it.each([
  [true, 'denied'],
  [false, 'blocked'],
])('reports a refusal with canAskAgain %s as "%s"', async (canAskAgain, failure) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain });

  expect(await locationService.getApproximatePosition()).toEqual({ failure });
});

it('reports disabled location services', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await locationService.getApproximatePosition()).toEqual({ failure: 'servicesOff' });
});

it('times out a position request that never settles', async () => {
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => undefined));

  const result = locationService.getApproximatePosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ failure: 'unavailable' });
});
