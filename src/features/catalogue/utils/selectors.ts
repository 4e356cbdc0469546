import type { Brand, Centre, Offer } from '@/api/types';
import { LANGUAGES, type Language } from '@/i18n/languages';
import { groupBy, indexBy } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';

import type { Catalogue } from '../types';
import { getId } from './recordKeys';

const NO_OFFERS: Offer[] = [];

const listCentres = memoizeByReference((centres: Catalogue['centres']) => [...centres.values()]);
const flattenOffers = memoizeByReference((offersByCentreId: Catalogue['offersByCentreId']) =>
  NO_OFFERS.concat(...offersByCentreId.values()),
);
const indexOffersById = memoizeByReference((offers: Offer[]) => indexBy(offers, getId));
const groupOffersByBrandId = memoizeByReference((offers: Offer[]) =>
  groupBy(offers, (offer) => offer.brandId),
);

export function getAllCentres(catalogue: Catalogue): Centre[] {
  return listCentres(catalogue.centres);
}

export function getAllOffers(catalogue: Catalogue): Offer[] {
  return flattenOffers(catalogue.offersByCentreId);
}

export function findOffer(catalogue: Catalogue, offerId: string): Offer | undefined {
  return indexOffersById(getAllOffers(catalogue)).get(offerId);
}

export function getCentreOffers(catalogue: Catalogue, centreId: string): Offer[] {
  return catalogue.offersByCentreId.get(centreId) ?? NO_OFFERS;
}

export function getBrandOffers(catalogue: Catalogue, brandId: string): Offer[] {
  return groupOffersByBrandId(getAllOffers(catalogue)).get(brandId) ?? NO_OFFERS;
}

/** Returns the brands in the centre's `brandIds` plus the brands of its offers. */
export function getCentreBrands(catalogue: Catalogue, centreId: string): Brand[] {
  const brandIds = new Set(catalogue.centres.get(centreId)?.brandIds);
  for (const offer of getCentreOffers(catalogue, centreId)) brandIds.add(offer.brandId);
  return [...brandIds].flatMap((brandId) => catalogue.brands.get(brandId) ?? []);
}

export function getBrandCentres(catalogue: Catalogue, brandId: string): Centre[] {
  const offerCentreIds = new Set(getBrandOffers(catalogue, brandId).map((offer) => offer.centreId));
  return getAllCentres(catalogue).filter(
    (centre) => offerCentreIds.has(centre.id) || centre.brandIds.includes(brandId),
  );
}

/** Returns the English name, as published. */
export function getCountryName(catalogue: Catalogue, countryCode: string): string {
  return catalogue.countries.get(countryCode)?.name ?? countryCode;
}

export function translateFeedText(catalogue: Catalogue, text: string, language: Language): string {
  return catalogue.translations.get(text)?.[language] ?? text;
}

/** Returns `text` in every language that the feed provides. */
export function getAllTranslations(catalogue: Catalogue, text: string): string[] {
  const translation = catalogue.translations.get(text);
  return translation ? LANGUAGES.map((language) => translation[language]) : [text];
}

/** Returns the centre's town, nearest city and country in every language. */
export function getCentreLocationNames(catalogue: Catalogue, centre: Centre): string[] {
  const names = [centre.city, centre.nearestCity, getCountryName(catalogue, centre.countryCode)];
  return names.flatMap((name) => (name ? getAllTranslations(catalogue, name) : []));
}
