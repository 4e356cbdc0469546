import AsyncStorage from '@react-native-async-storage/async-storage';

import { isRecord, isRecordList, isStringList, parseJson } from '@/utils/json';

import { EMPTY_VERSION, type Catalogue, type CatalogueVersion } from '../types';
import {
  ENTITY_KEY_PREFIX,
  haveSameRecords,
  joinEntities,
  splitCatalogue,
  type CachedEntity,
} from './cachedEntities';

const MANIFEST_KEY = 'cache:manifest';
const CURSOR_KEY = 'cache:cursor';

interface Manifest {
  fetchedAt: string;
  entityKeys: string[];
}

function isManifest(value: unknown): value is Manifest {
  return isRecord(value) && typeof value.fetchedAt === 'string' && isStringList(value.entityKeys);
}

function isCachedEntity(value: unknown): value is CachedEntity {
  return isRecord(value) && Object.values(value).every(isRecordList);
}

/** Resolves to undefined if the value is missing, unreadable or corrupt. */
async function readValue(key: string): Promise<unknown> {
  const json = await AsyncStorage.getItem(key).catch(() => null);
  return json === null ? undefined : parseJson(json);
}

async function getStoredEntityKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(ENTITY_KEY_PREFIX));
}

/** Loads every readable entity. An incomplete cache has no cursor, so it gets a full refresh. */
export async function readCache(): Promise<CatalogueVersion> {
  const [manifest, cursor] = await Promise.all([readValue(MANIFEST_KEY), readValue(CURSOR_KEY)]);
  if (!isManifest(manifest)) return EMPTY_VERSION;

  const entities = (await Promise.all(manifest.entityKeys.map(readValue))).filter(isCachedEntity);
  const isComplete = typeof cursor === 'string' && entities.length === manifest.entityKeys.length;
  return {
    catalogue: joinEntities(entities),
    cursor: isComplete ? cursor : null,
    fetchedAt: manifest.fetchedAt,
  };
}

/**
 * Writes the entities that differ from `cachedCatalogue`, or all of them if it is null. The cursor
 * is removed first and written last, so an interrupted write leads to a full refresh.
 */
export async function writeCache(
  { catalogue, cursor, fetchedAt }: CatalogueVersion,
  cachedCatalogue: Catalogue | null,
): Promise<void> {
  const entities = splitCatalogue(catalogue);
  const cachedEntities = cachedCatalogue && splitCatalogue(cachedCatalogue);
  const obsoleteKeys = (await getStoredEntityKeys()).filter((key) => !entities.has(key));

  await AsyncStorage.multiRemove([CURSOR_KEY, ...obsoleteKeys]);
  for (const [key, entity] of entities) {
    const cachedEntity = cachedEntities?.get(key);
    if (cachedEntity && haveSameRecords(entity, cachedEntity)) continue;
    await AsyncStorage.setItem(key, JSON.stringify(entity));
  }
  const manifest = { fetchedAt, entityKeys: [...entities.keys()] };
  await AsyncStorage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  await AsyncStorage.setItem(CURSOR_KEY, JSON.stringify(cursor));
}

export async function deleteCache(): Promise<void> {
  await AsyncStorage.multiRemove([CURSOR_KEY, MANIFEST_KEY, ...(await getStoredEntityKeys())]);
}
