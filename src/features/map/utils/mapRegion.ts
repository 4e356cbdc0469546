import type { Coordinates, MapRegion } from '@/services/types';

/** The width in points of the whole world at zoom 0. */
export const TILE_SIZE = 256;

const FIT_MARGIN_RATIO = 1.25;
const MIN_FIT_DELTA_DEGREES = 0.4;

export function fitRegion(positions: Coordinates[]): MapRegion {
  const latitudes = positions.map((position) => position.lat);
  const longitudes = positions.map((position) => position.lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];

  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * FIT_MARGIN_RATIO, MIN_FIT_DELTA_DEGREES),
    longitudeDelta: Math.max((east - west) * FIT_MARGIN_RATIO, MIN_FIT_DELTA_DEGREES),
  };
}

export function getZoom(region: MapRegion, mapWidth: number): number {
  // Android reports a negative delta when the map spans the antimeridian.
  const { longitudeDelta } = region;
  const visibleDegrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return Math.log2((360 * mapWidth) / (TILE_SIZE * visibleDegrees));
}

/** The region is much wider than it is high, so its width alone determines the zoom. */
export function getRegionAtZoom(center: Coordinates, zoom: number, mapWidth: number): MapRegion {
  const longitudeDelta = (360 * mapWidth) / (TILE_SIZE * 2 ** zoom);
  return {
    latitude: center.lat,
    longitude: center.lng,
    latitudeDelta: longitudeDelta / 10,
    longitudeDelta,
  };
}
