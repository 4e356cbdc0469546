import Supercluster from 'supercluster';

import type { Centre } from '@/api/types';
import type { Coordinates } from '@/services/types';

import { TILE_SIZE } from './mapRegion';

const CLUSTER_RADIUS = 44;
const MAX_CLUSTER_ZOOM = 17;

export interface Cluster {
  clusterId: number;
  position: Coordinates;
  centreCount: number;
  /** The lowest zoom at which the cluster splits. */
  expansionZoom: number;
}

/** Returns a function that lists the clusters and the unclustered centres at a zoom level. */
export function createClusterer(centres: Centre[]): (zoom: number) => (Cluster | Centre)[] {
  const index = new Supercluster<{ centre: Centre }>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    centres.map((centre) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [centre.lng, centre.lat] },
      properties: { centre },
    })),
  );

  return (zoom) =>
    index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
      if (!('cluster' in properties)) return properties.centre;

      const [lng = 0, lat = 0] = geometry.coordinates;
      return {
        clusterId: properties.cluster_id,
        position: { lat, lng },
        centreCount: properties.point_count,
        expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
      };
    });
}
