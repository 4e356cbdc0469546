import { millisecondsInHour } from 'date-fns/constants';
import { create } from 'zustand';

import type { ApiClient } from '@/api/client';
import { createTaskQueue } from '@/utils/async';

import { EMPTY_VERSION, type Catalogue, type CatalogueVersion } from './types';
import { applyFeed } from './utils/applyFeed';
import { assertIsFeed } from './utils/assertIsFeed';
import { deleteCache, readCache, writeCache } from './utils/catalogueCache';

const MAX_AGE_MS = 6 * millisecondsInHour;

interface CatalogueState extends CatalogueVersion {
  /** The catalogue that storage holds, or null if that is unknown. */
  cachedCatalogue: Catalogue | null;
  pendingRefresh: Promise<boolean> | null;
  hasRefreshFailed: boolean;
  hasCacheWriteFailed: boolean;
}

export const useCatalogueStore = create<CatalogueState>()(() => ({
  ...EMPTY_VERSION,
  cachedCatalogue: null,
  pendingRefresh: null,
  hasRefreshFailed: false,
  hasCacheWriteFailed: false,
}));

const enqueueCacheTask = createTaskQueue();

export function useCatalogue(): Catalogue {
  return useCatalogueStore((state) => state.catalogue);
}

export function useHasCatalogue(): boolean {
  return useCatalogueStore((state) => state.fetchedAt !== null);
}

/** True if a record that the catalogue lacks is also absent from the feed. */
export function useIsCatalogueComplete(): boolean {
  return useCatalogueStore((state) => state.cursor !== null);
}

export async function loadCatalogue(): Promise<void> {
  const version = await readCache();
  const cachedCatalogue = version.cursor === null ? null : version.catalogue;
  useCatalogueStore.setState({ ...version, cachedCatalogue });
}

export function isCatalogueStale(): boolean {
  const { cursor, fetchedAt } = useCatalogueStore.getState();
  if (cursor === null || fetchedAt === null) return true;

  // A negative age means that the device clock was wrong at the last refresh or is wrong now.
  const ageMs = Date.now() - Date.parse(fetchedAt);
  return ageMs > MAX_AGE_MS || ageMs < 0;
}

async function storeCatalogue(version: CatalogueVersion): Promise<void> {
  try {
    await writeCache(version, useCatalogueStore.getState().cachedCatalogue);
    useCatalogueStore.setState({ cachedCatalogue: version.catalogue, hasCacheWriteFailed: false });
  } catch {
    useCatalogueStore.setState({ cachedCatalogue: null, hasCacheWriteFailed: true });
  }
}

async function downloadChanges(api: Pick<ApiClient, 'fetchFeed'>): Promise<boolean> {
  const { catalogue, cursor } = useCatalogueStore.getState();
  try {
    const feed = await api.fetchFeed(cursor);
    assertIsFeed(feed);
    const version = {
      catalogue: applyFeed(catalogue, feed),
      cursor: feed.updatedAt,
      fetchedAt: new Date().toISOString(),
    };
    useCatalogueStore.setState({ ...version, pendingRefresh: null, hasRefreshFailed: false });
    enqueueCacheTask(() => storeCatalogue(version));
    return true;
  } catch {
    useCatalogueStore.setState({ pendingRefresh: null, hasRefreshFailed: true });
    return false;
  }
}

/** Resolves to false, and keeps the catalogue, on failure. Concurrent calls share one request. */
export function refreshCatalogue(api: Pick<ApiClient, 'fetchFeed'>): Promise<boolean> {
  const pendingRefresh = useCatalogueStore.getState().pendingRefresh ?? downloadChanges(api);
  useCatalogueStore.setState({ pendingRefresh });
  return pendingRefresh;
}

export function clearCatalogue(): Promise<void> {
  useCatalogueStore.setState({ ...EMPTY_VERSION, hasRefreshFailed: false });
  return enqueueCacheTask(async () => {
    useCatalogueStore.setState({ cachedCatalogue: null });
    await deleteCache();
  });
}

/** Returns the instant up to which the device has every offer, even if its clock runs behind. */
export function useSyncedAt(): string | null {
  return useCatalogueStore(({ cursor, fetchedAt }) => {
    if (fetchedAt === null) return null;
    return new Date(Math.max(Date.parse(fetchedAt), Date.parse(cursor ?? fetchedAt))).toISOString();
  });
}
