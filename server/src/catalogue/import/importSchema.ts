import { z } from 'zod';

import {
  brandSchema,
  centreSchema,
  countrySchema,
  deletedIdsSchema,
  exportPeriodSchema,
  offerSchema,
  refundTermsSchema,
  taxFreeRuleSchema,
  translationSchema,
  type Offer,
  type TaxFreeRule,
} from '../schemas.ts';

const MIN_OFFER_DATE = '2000-01-01';

/** Rewrites the forms that databases and scripts export, such as "2027-01-31 08:00:00+01". */
function normalizeInstant(text: string): string {
  return text
    .replace(' ', 'T')
    .replace(/([+-]\d\d)(\d\d)?$/, (_offset, hours, minutes = '00') => `${hours}:${minutes}`);
}

function addFieldIssue(context: z.RefinementCtx, field: string, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

function checkOfferDates(offer: Offer, context: z.RefinementCtx): void {
  for (const field of ['startDate', 'publishedAt'] as const) {
    if (offer[field] < MIN_OFFER_DATE) {
      addFieldIssue(context, field, `expected ${MIN_OFFER_DATE} or later`);
    }
  }
  if (offer.endDate < offer.startDate) {
    addFieldIssue(context, 'endDate', `expected startDate ${offer.startDate} or later`);
  }
}

/** `refundHighPct` may exceed the VAT share of the price, because the app caps the estimate. */
function checkRefundRange(
  terms: z.infer<typeof refundTermsSchema>,
  context: z.RefinementCtx,
): void {
  if (terms.refundLowPct > terms.refundHighPct) {
    addFieldIssue(context, 'refundLowPct', `expected at most refundHighPct ${terms.refundHighPct}`);
  }
  if (terms.refundHighPct > terms.vatRate) {
    addFieldIssue(context, 'refundHighPct', `expected at most vatRate ${terms.vatRate}`);
  }
}

/** `exportPeriod` overrides `exportDays`, so a change to `exportDays` alone would have no effect. */
function checkExportDays(
  { exportDays, exportPeriod }: TaxFreeRule,
  context: z.RefinementCtx,
): void {
  if (!exportPeriod) return;
  const minDays = 28 * exportPeriod.monthCount;
  const maxDays = 31 * (exportPeriod.monthCount + (exportPeriod.extendsToMonthEnd ? 1 : 0));
  if (exportDays < minDays || exportDays > maxDays) {
    addFieldIssue(context, 'exportDays', `expected ${minDays} to ${maxDays} to match exportPeriod`);
  }
}

/** Comparing fields is meaningless while one of them is malformed. */
const whenFieldsAreValid = {
  when: (payload: z.core.ParsePayload): boolean => payload.issues.length === 0,
};

// The schemas below are strict, so that a misspelled field is an error instead of a lost value.
// They give each optional field its stored form, so that records can be compared for changes.

const importCountrySchema = z.strictObject({
  ...countrySchema.shape,
  flagUrl: countrySchema.shape.flagUrl.default(null),
});

const importBrandSchema = z.strictObject({
  ...brandSchema.shape,
  logoUrl: brandSchema.shape.logoUrl.default(null),
  categories: brandSchema.shape.categories.default([]),
});

const importCentreSchema = z.strictObject({
  ...centreSchema.shape,
  nearestCity: centreSchema.shape.nearestCity.default(null),
  websiteUrl: centreSchema.shape.websiteUrl.default(null),
  // Ignored: the server assigns it.
  updatedAt: z.unknown().optional(),
});

const importOfferSchema = z
  .strictObject({
    ...offerSchema.shape,
    imageUrl: offerSchema.shape.imageUrl.default(null),
    publishedAt: z.string().transform(normalizeInstant).pipe(offerSchema.shape.publishedAt),
  })
  .superRefine(checkOfferDates, whenFieldsAreValid)
  .transform((offer) => ({ ...offer, publishedAt: new Date(offer.publishedAt).toISOString() }));

const importTaxFreeRuleSchema = z
  .strictObject({
    ...taxFreeRuleSchema.shape,
    exportPeriod: z.strictObject(exportPeriodSchema.shape).nullable().default(null),
    clothingRule: z
      .strictObject(refundTermsSchema.shape)
      .superRefine(checkRefundRange)
      .nullable()
      .default(null),
    eligibility: taxFreeRuleSchema.shape.eligibility.default(null),
    notes: taxFreeRuleSchema.shape.notes.default([]),
    sourceUrl: taxFreeRuleSchema.shape.sourceUrl.default(null),
  })
  .superRefine(checkRefundRange)
  .superRefine(checkExportDays);

const importDeletedIdsSchema = z.strictObject({
  countries: deletedIdsSchema.shape.countries.default([]),
  brands: deletedIdsSchema.shape.brands.default([]),
  centres: deletedIdsSchema.shape.centres.default([]),
  offers: deletedIdsSchema.shape.offers.default([]),
  taxFreeRules: deletedIdsSchema.shape.taxFreeRules.default([]),
  translations: deletedIdsSchema.shape.translations.default([]),
});

export const importFileSchema = z.strictObject({
  countries: z.array(importCountrySchema).default([]),
  brands: z.array(importBrandSchema).default([]),
  centres: z.array(importCentreSchema).default([]),
  offers: z.array(importOfferSchema).default([]),
  taxFreeRules: z.array(importTaxFreeRuleSchema).default([]),
  translations: z.array(z.strictObject(translationSchema.shape)).default([]),
  deletedIds: importDeletedIdsSchema.prefault({}),
  // Ignored: accepted so that a saved feed response is a valid import file.
  updatedAt: z.unknown().optional(),
  isFullSnapshot: z.unknown().optional(),
});

export type ImportFile = z.output<typeof importFileSchema>;
