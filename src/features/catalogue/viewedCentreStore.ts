import { createPersistedStore } from '@/storage/createPersistedStore';

const MAX_VIEWED_CENTRE_COUNT = 10;

interface ViewedCentre {
  centreId: string;
  lastViewedAt: string;
}

/** The most recently viewed centre comes first. Clearing the cache empties the list. */
export const useViewedCentreStore = createPersistedStore<{ viewedCentres: ViewedCentre[] }>(
  'cache:viewedCentres',
  { viewedCentres: [] },
);

export function markCentreViewed(centreId: string): void {
  useViewedCentreStore.setState(({ viewedCentres }) => ({
    viewedCentres: [
      { centreId, lastViewedAt: new Date().toISOString() },
      ...viewedCentres.filter((item) => item.centreId !== centreId),
    ].slice(0, MAX_VIEWED_CENTRE_COUNT),
  }));
}

export function clearViewedCentres(): void {
  useViewedCentreStore.setState({ viewedCentres: [] });
}
