import type { ImportFile } from './import/importSchema.ts';

/** Each collection references only collections that precede it. */
export const COLLECTION_NAMES = [
  'countries',
  'brands',
  'centres',
  'offers',
  'taxFreeRules',
  'translations',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** Records in their stored form, in which every optional field is present. */
export type Catalogue = Pick<ImportFile, CollectionName>;
export type CatalogueRecord = Catalogue[CollectionName][number];

export const KEY_FIELDS = {
  countries: 'code',
  brands: 'id',
  centres: 'id',
  offers: 'id',
  taxFreeRules: 'countryCode',
  translations: 'en',
} as const;

export function getRecordKey(name: CollectionName, record: Record<string, unknown>): string {
  return String(record[KEY_FIELDS[name]]);
}

export function getKeys(catalogue: Catalogue, name: CollectionName): string[] {
  return catalogue[name].map((record) => getRecordKey(name, record));
}

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Value>;
}
