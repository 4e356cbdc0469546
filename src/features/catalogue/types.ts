import type { Brand, Centre, Country, Feed, Offer, TaxFreeRule, Translation } from '@/api/types';

/** Immutable. A collection keeps its identity for as long as its records are unchanged. */
export interface Catalogue {
  countries: ReadonlyMap<string, Country>;
  brands: ReadonlyMap<string, Brand>;
  centres: ReadonlyMap<string, Centre>;
  offersByCentreId: ReadonlyMap<string, Offer[]>;
  taxFreeRules: ReadonlyMap<string, TaxFreeRule>;
  translations: ReadonlyMap<string, Translation>;
}

export type CollectionName = keyof Feed['deletedIds'];

export type CatalogueRecords = Pick<Feed, CollectionName>;

export interface CatalogueVersion {
  catalogue: Catalogue;
  /** The server's `updatedAt`. Null unless `catalogue` is a complete copy of that version. */
  cursor: string | null;
  /** The device time of the last successful refresh. Null if nothing is on the device. */
  fetchedAt: string | null;
}

export const EMPTY_CATALOGUE: Catalogue = {
  countries: new Map(),
  brands: new Map(),
  centres: new Map(),
  offersByCentreId: new Map(),
  taxFreeRules: new Map(),
  translations: new Map(),
};

export const EMPTY_VERSION: CatalogueVersion = {
  catalogue: EMPTY_CATALOGUE,
  cursor: null,
  fetchedAt: null,
};
