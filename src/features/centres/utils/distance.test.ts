import { getDistanceKm } from './distance';

const CITIES = {
  London: { lat: 51.5074, lng: -0.1278 },
  Paris: { lat: 48.8566, lng: 2.3522 },
  Madrid: { lat: 40.4168, lng: -3.7038 },
  Barcelona: { lat: 41.3851, lng: 2.1734 },
  'New York': { lat: 40.7128, lng: -74.006 },
};

it.each([
  ['London', 'Paris', 344],
  ['Madrid', 'Barcelona', 505],
  ['New York', 'London', 5570],
  ['Paris', 'Paris', 0],
])('measures %s to %s as %i km', (origin, destination, expectedKm) => {
  expect(Math.round(getDistanceKm(CITIES[origin], CITIES[destination]))).toBe(expectedKm);
});
