import { KEY_FIELDS } from '../src/catalogue/collections.ts';

/** Applies a feed response to a client's copy of the catalogue, by the rules in docs/feed.md. */
function applyFeed(replica, feed) {
  const nextReplica = { updatedAt: feed.updatedAt };
  for (const [name, keyField] of Object.entries(KEY_FIELDS)) {
    const records = new Map(feed.isFullSnapshot ? [] : replica[name]);
    for (const record of feed[name]) records.set(record[keyField], record);
    for (const key of feed.deletedIds[name]) records.delete(key);
    nextReplica[name] = records;
  }
  return nextReplica;
}

/** Downloads the changes since `replica`, or the full catalogue if there is no replica yet. */
export const syncReplica = async (api, replica) =>
  applyFeed(replica, await api.getFeed(replica?.updatedAt));
