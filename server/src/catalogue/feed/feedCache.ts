import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

import type { Database } from '../../db/client.ts';
import { hasVersion, readLatestVersion } from '../queries.ts';
import { readFeed } from './readFeed.ts';

const MAX_CACHE_SIZE_BYTES = 128_000_000;

interface EncodedFeed {
  etag: string;
  jsonBody: Buffer<ArrayBuffer>;
  gzipBody: Buffer<ArrayBuffer>;
}

interface FeedCache {
  getFeed: (sinceVersion: number | undefined) => Promise<EncodedFeed>;
}

export async function encodeFeed(database: Database, sinceVersion?: number): Promise<EncodedFeed> {
  const feed = await readFeed(database, sinceVersion);
  const jsonBody = Buffer.from(JSON.stringify(feed));
  return {
    etag: `W/"${feed.isFullSnapshot ? 'full' : sinceVersion}-${Date.parse(feed.updatedAt)}"`,
    jsonBody,
    gzipBody: await promisify(gzip)(jsonBody),
  };
}

/** Requests that arrive in the same turn of the event loop share one query. */
function createVersionReader(database: Database): () => Promise<number> {
  let scheduledQuery: Promise<number> | undefined;
  return () => {
    scheduledQuery ??= setImmediate().then(() => {
      scheduledQuery = undefined;
      return readLatestVersion(database);
    });
    return scheduledQuery;
  };
}

/** Serializes and compresses each response once per catalogue version. */
export function createFeedCache(database: Database): FeedCache {
  const cache = new LRUCache<string, EncodedFeed, { sinceVersion: number | undefined }>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: ({ jsonBody, gzipBody }) => jsonBody.length + gzipBody.length,
    fetchMethod: (_key, _staleFeed, { context }) => encodeFeed(database, context.sinceVersion),
    // Requests that wait for an entry still receive it if it is evicted in the meantime.
    ignoreFetchAbort: true,
  });
  const getLatestVersion = createVersionReader(database);
  let cachedVersion: number | undefined;

  return {
    async getFeed(requestedVersion) {
      const latestVersion = await getLatestVersion();
      if (latestVersion !== cachedVersion) cache.clear();
      cachedVersion = latestVersion;

      // All unknown versions share the entry of the full feed.
      const isKnownVersion =
        requestedVersion !== undefined &&
        (requestedVersion === latestVersion || (await hasVersion(database, requestedVersion)));
      const sinceVersion = isKnownVersion ? requestedVersion : undefined;
      return cache.forceFetch(`${sinceVersion}-${latestVersion}`, { context: { sinceVersion } });
    },
  };
}
