import { shallow } from 'zustand/shallow';

import type { Offer } from '@/api/types';
import { indexBy } from '@/utils/collections';

import type { Catalogue, CatalogueRecords } from '../types';
import { getCountryKey, getId, getRuleKey, getTranslationKey } from './recordKeys';
import { getCentreOffers } from './selectors';

export const ENTITY_KEY_PREFIX = 'cache:entity:';

const TRANSLATIONS_PER_ENTITY = 200;

/** One stored value. Android cannot read a value over about 2 MB, so the catalogue is split up. */
export type CachedEntity = Partial<CatalogueRecords>;

export function splitCatalogue(catalogue: Catalogue): Map<string, CachedEntity> {
  const entities = new Map<string, CachedEntity>();
  entities.set(`${ENTITY_KEY_PREFIX}brands`, { brands: [...catalogue.brands.values()] });
  entities.set(`${ENTITY_KEY_PREFIX}countries`, {
    countries: [...catalogue.countries.values()],
    taxFreeRules: [...catalogue.taxFreeRules.values()],
  });

  for (const centre of catalogue.centres.values()) {
    entities.set(`${ENTITY_KEY_PREFIX}centre:${centre.id}`, {
      centres: [centre],
      offers: getCentreOffers(catalogue, centre.id),
    });
  }

  const translations = [...catalogue.translations.values()];
  for (let offset = 0; offset < translations.length; offset += TRANSLATIONS_PER_ENTITY) {
    entities.set(`${ENTITY_KEY_PREFIX}translations:${offset}`, {
      translations: translations.slice(offset, offset + TRANSLATIONS_PER_ENTITY),
    });
  }
  return entities;
}

export function joinEntities(entities: CachedEntity[]): Catalogue {
  const offersByCentreId = new Map<string, Offer[]>();
  for (const { offers } of entities) {
    if (offers?.[0]) offersByCentreId.set(offers[0].centreId, offers);
  }

  const countries = entities.flatMap((entity) => entity.countries ?? []);
  const brands = entities.flatMap((entity) => entity.brands ?? []);
  const centres = entities.flatMap((entity) => entity.centres ?? []);
  const taxFreeRules = entities.flatMap((entity) => entity.taxFreeRules ?? []);
  const translations = entities.flatMap((entity) => entity.translations ?? []);
  return {
    countries: indexBy(countries, getCountryKey),
    brands: indexBy(brands, getId),
    centres: indexBy(centres, getId),
    offersByCentreId,
    taxFreeRules: indexBy(taxFreeRules, getRuleKey),
    translations: indexBy(translations, getTranslationKey),
  };
}

/** Compares records by identity, which `applyFeed` preserves for unchanged records. */
export function haveSameRecords(first: CachedEntity, second: CachedEntity): boolean {
  return shallow(Object.values(first).flat(), Object.values(second).flat());
}
