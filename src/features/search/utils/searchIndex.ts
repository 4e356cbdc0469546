import type { Brand, BrandCategory, Centre, Offer } from '@/api/types';
import type { Catalogue } from '@/features/catalogue/types';
import {
  getAllCentres,
  getAllTranslations,
  getCentreOffers,
  getCountryName,
} from '@/features/catalogue/utils/selectors';
import { resources } from '@/i18n/resources';
import { groupBy } from '@/utils/collections';
import { memoizeByReference, memoizeByValue } from '@/utils/memoize';
import { createSearchKey } from '@/utils/searchText';

/** A country or a big city, with its centres. */
export interface Region {
  /** The country code or the English city name. */
  id: string;
  centres: Centre[];
}

export interface SearchEntry<Item> {
  item: Item;
  nameKey: string;
  /** Covers the name and everything else that finds the item. */
  fullKey: string;
}

/** The centre's key is held once, and each title's and brand's key is shared between offers. */
export interface OfferGroup {
  centreKey: string;
  entries: { offer: Offer; titleKey: string; brandKey: string }[];
}

interface SearchIndex {
  countries: SearchEntry<Region>[];
  cities: SearchEntry<Region>[];
  centres: SearchEntry<Centre>[];
  brands: SearchEntry<Brand>[];
  offerGroups: OfferGroup[];
}

const getCategoryKey = memoizeByValue((category: BrandCategory) =>
  createSearchKey(
    Object.values(resources).map(({ translation }) => translation.categories[category]),
  ),
);

function indexRegions(
  centresByRegion: Map<string, Centre[]>,
  getKey: (id: string) => string,
): SearchEntry<Region>[] {
  return [...centresByRegion].map(([id, centres]) => ({
    item: { id, centres },
    nameKey: getKey(id),
    fullKey: getKey(id),
  }));
}

/** The keys cover all languages, so one index serves a catalogue whichever language is set. */
export const getSearchIndex = memoizeByReference((catalogue: Catalogue): SearchIndex => {
  const getTextKey = memoizeByValue((text) => createSearchKey(getAllTranslations(catalogue, text)));
  const getCountryKey = (code: string): string => getTextKey(getCountryName(catalogue, code));
  const getBrandKey = memoizeByValue((id) => getTextKey(catalogue.brands.get(id)?.name ?? ''));
  const getCityName = (centre: Centre): string => centre.nearestCity ?? centre.city;
  const allCentres = getAllCentres(catalogue);

  const centres = allCentres.map((centre) => {
    const nameKey = getTextKey(centre.name);
    const cityKey = getTextKey(centre.city) + getTextKey(getCityName(centre));
    return {
      item: centre,
      nameKey,
      fullKey: nameKey + cityKey + getCountryKey(centre.countryCode),
    };
  });

  const brands = [...catalogue.brands.values()].map((brand) => {
    const nameKey = getBrandKey(brand.id);
    const categoryKeys = (brand.categories ?? []).map(getCategoryKey);
    return { item: brand, nameKey, fullKey: nameKey + categoryKeys.join('') };
  });

  const offerGroups = centres.map(({ item: centre, fullKey }) => ({
    centreKey: fullKey,
    entries: getCentreOffers(catalogue, centre.id).map((offer) => ({
      offer,
      titleKey: getTextKey(offer.title),
      brandKey: getBrandKey(offer.brandId),
    })),
  }));

  return {
    countries: indexRegions(
      groupBy(allCentres, (centre) => centre.countryCode),
      getCountryKey,
    ),
    cities: indexRegions(groupBy(allCentres, getCityName), getTextKey),
    centres,
    brands,
    offerGroups,
  };
});
