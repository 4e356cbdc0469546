import { isDeepStrictEqual } from 'node:util';

import {
  getKeys,
  getRecordKey,
  mapCollections,
  type Catalogue,
  type CatalogueRecord,
} from '../collections.ts';
import type { ImportFile } from './importSchema.ts';

/** Keeps the records of `file` that `predicate` accepts, given the stored record with that key. */
function filterRecords(
  file: Catalogue,
  storedCatalogue: Catalogue,
  predicate: (record: CatalogueRecord, storedRecord: CatalogueRecord | undefined) => boolean,
): Catalogue {
  return mapCollections((name) => {
    const storedRecords = new Map(
      storedCatalogue[name].map((record) => [getRecordKey(name, record), record]),
    );
    return file[name].filter((record) =>
      predicate(record, storedRecords.get(getRecordKey(name, record))),
    );
  }) as Catalogue;
}

export function selectNewRecords(file: Catalogue, storedCatalogue: Catalogue): Catalogue {
  return filterRecords(file, storedCatalogue, (_record, storedRecord) => !storedRecord);
}

/** Selects the records that are new or differ in a field other than `updatedAt`. */
export function selectChangedRecords(file: Catalogue, storedCatalogue: Catalogue): Catalogue {
  return filterRecords(
    file,
    storedCatalogue,
    (record, storedRecord) =>
      !storedRecord ||
      !isDeepStrictEqual({ ...record, updatedAt: null }, { ...storedRecord, updatedAt: null }),
  );
}

/** Selects the entries of `file.deletedIds` that match a stored record. */
export function selectStoredDeletedIds(
  file: ImportFile,
  storedCatalogue: Catalogue,
): ImportFile['deletedIds'] {
  return mapCollections((name) => {
    const deletedKeys = new Set(file.deletedIds[name]);
    return getKeys(storedCatalogue, name).filter((key) => deletedKeys.has(key));
  });
}
