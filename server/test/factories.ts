import { randomUUID } from 'node:crypto';

export const buildCountry = (overrides = {}) => ({
  code: 'IT',
  name: 'Italy',
  currencyCode: 'EUR',
  ...overrides,
});

export const buildBrand = (overrides = {}) => ({ id: 'b_1', name: 'Alpina', ...overrides });

export const buildCentre = (overrides = {}) => ({
  id: 'c_1',
  name: 'Lakeside Outlet',
  city: 'Como',
  countryCode: 'IT',
  lat: 45.8,
  lng: 9.08,
  hoursText: '',
  brandIds: [],
  ...overrides,
});

export const buildOffer = (overrides = {}) => ({
  id: 'o_1',
  centreId: 'c_1',
  brandId: 'b_1',
  title: 'Winter sale',
  discountText: 'up to 50% off',
  imageUrl: null,
  sourceUrl: 'https://example.com/offers/1',
  startDate: '2025-01-10',
  endDate: '2999-01-31',
  publishedAt: '2025-01-09T08:00:00.000Z',
  ...overrides,
});

export const buildTaxFreeRule = (overrides = {}) => ({
  countryCode: 'IT',
  currency: 'EUR',
  vatRate: 22,
  minSpend: 70.01,
  refundLowPct: 11,
  refundHighPct: 15.5,
  perReceipt: true,
  exportDays: 90,
  steps: ['Ask for a form.'],
  ...overrides,
});

export const buildTranslation = (overrides = {}) => ({
  en: 'Italy',
  tr: 'İtalya',
  de: 'Italien',
  it: 'Italia',
  fr: 'Italie',
  es: 'Italia',
  ar: 'إيطاليا',
  ...overrides,
});

/** An import file with the records that `buildOffer` and `buildTaxFreeRule` refer to. */
export const buildImportFile = (overrides = {}) => ({
  countries: [buildCountry()],
  brands: [buildBrand(), buildBrand({ id: 'b_2', name: 'Borea' })],
  centres: [buildCentre()],
  ...overrides,
});

export const buildSubscription = (overrides = {}) => ({
  brandId: 'b_1',
  token: randomUUID(),
  platform: 'ios',
  language: 'en',
  ...overrides,
});

export const buildMessage = () => ({
  title: 'H&M',
  body: 'New offers',
  data: { type: 'new_offers', brandId: 'b_1' },
});
