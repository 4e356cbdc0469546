/** 08:00 in Europe/Rome, the default device time zone. */
export const NOW = '2027-01-08T07:00:00.000Z';
export const TODAY_DATE = '2027-01-08';

export const CENTRE_NAME = 'Serravalle Designer Outlet';
export const OFFER_TITLE = 'Running shoes clearance';

export function buildCentre(overrides = {}) {
  return {
    id: 'serravalle',
    name: CENTRE_NAME,
    city: 'Serravalle Scrivia',
    nearestCity: 'Milan',
    countryCode: 'IT',
    lat: 44.736,
    lng: 8.838,
    hoursText: 'Daily 10:00–20:00',
    brandIds: ['furla', 'geox', 'nike'],
    websiteUrl: 'https://example.com/serravalle',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export const BICESTER = buildCentre({
  id: 'bicester',
  name: 'Bicester Village',
  city: 'Bicester',
  nearestCity: 'London',
  countryCode: 'GB',
  lat: 51.89,
  lng: -1.16,
  brandIds: ['nike'],
});

export function buildOffer(overrides = {}) {
  return {
    id: 'offer-1',
    centreId: 'serravalle',
    brandId: 'nike',
    title: OFFER_TITLE,
    discountText: 'Up to 50% off',
    sourceUrl: 'https://example.com/offers/1',
    startDate: '2027-01-05',
    endDate: '2027-01-20',
    publishedAt: '2027-01-05T08:00:00.000Z',
    ...overrides,
  };
}

export function buildTaxFreeRule(overrides = {}) {
  return {
    countryCode: 'IT',
    currency: 'EUR',
    vatRate: 20,
    minSpend: 100,
    perReceipt: true,
    refundLowPct: 12,
    refundHighPct: 18,
    exportDays: 90,
    steps: ['Ask for the form.', 'Have it validated.'],
    ...overrides,
  };
}

const EMPTY_COLLECTIONS = {
  countries: [],
  brands: [],
  centres: [],
  offers: [],
  taxFreeRules: [],
  translations: [],
};

export function buildDelta({ deletedIds = {}, ...overrides } = {}) {
  return {
    ...EMPTY_COLLECTIONS,
    updatedAt: '2027-01-08T06:30:00.000Z',
    isFullSnapshot: false,
    deletedIds: { ...EMPTY_COLLECTIONS, ...deletedIds },
    ...overrides,
  };
}

export function buildFeed(overrides = {}) {
  return buildDelta({
    updatedAt: '2027-01-08T06:00:00.000Z',
    isFullSnapshot: true,
    countries: [
      { code: 'IT', name: 'Italy', currencyCode: 'EUR' },
      { code: 'GB', name: 'United Kingdom', currencyCode: 'GBP' },
    ],
    brands: [
      { id: 'furla', name: 'Furla', categories: ['bags'] },
      { id: 'geox', name: 'Geox', categories: ['shoes'] },
      { id: 'nike', name: 'Nike', categories: ['sportswear', 'shoes'] },
    ],
    centres: [buildCentre(), BICESTER],
    offers: [buildOffer()],
    taxFreeRules: [buildTaxFreeRule()],
    ...overrides,
  });
}

export function buildTrip(overrides = {}) {
  return {
    id: 'trip-1',
    centreId: 'serravalle',
    centreName: CENTRE_NAME,
    date: '2027-01-16',
    notes: '',
    remindDayBefore: true,
    brands: [],
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildSavedOffer({ snapshot = buildOffer(), ...overrides } = {}) {
  return {
    offerId: snapshot.id,
    savedAt: NOW,
    snapshot,
    brandName: 'Nike',
    centreName: CENTRE_NAME,
    isWithdrawn: false,
    reminder: null,
    ...overrides,
  };
}

export function buildFollowedBrand(overrides = {}) {
  return { brandId: 'nike', brandName: 'Nike', followedAt: NOW, notify: false, ...overrides };
}
