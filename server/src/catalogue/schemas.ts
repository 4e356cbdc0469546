import { z } from '@hono/zod-openapi';

export const BRAND_CATEGORIES = [
  'accessories',
  'bags',
  'beauty',
  'fashion',
  'food',
  'home',
  'jewellery',
  'kids',
  'lingerie',
  'luxury',
  'outdoor',
  'shoes',
  'sportswear',
] as const;

export const idSchema = z
  .string()
  .regex(/^\w[\w.-]{0,99}$/, 'expected 1 to 100 letters, digits, "_", "-" or "."');
// PostgreSQL cannot store U+0000, and UTF-8 cannot encode an unpaired surrogate.
const storableTextCheck = z.refine<string>(
  (text) => !/[\0\p{Surrogate}]/u.test(text),
  'expected text without U+0000 or unpaired surrogates',
);
const textOrEmptySchema = z.string().trim().max(500).check(storableTextCheck);
const textSchema = textOrEmptySchema.min(1);
const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/, 'expected an ISO 3166 code such as "IT"');
const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'expected an ISO 4217 code such as "EUR"');
const urlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http(s) URL' })
  .max(2000)
  .check(storableTextCheck);
const dateSchema = z.iso.date('expected a calendar date such as 2027-01-31');
const percentageSchema = z.number().min(0).max(100);

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'expected an ISO 8601 instant such as 2027-01-31T08:00:00Z',
});

export const countrySchema = z
  .object({
    code: countryCodeSchema,
    name: textSchema,
    currencyCode: currencySchema,
    flagUrl: urlSchema.nullish(),
  })
  .openapi('Country');

export const brandSchema = z
  .object({
    id: idSchema,
    name: textSchema,
    logoUrl: urlSchema.nullish(),
    categories: z.array(z.enum(BRAND_CATEGORIES).openapi('BrandCategory')).optional(),
  })
  .openapi('Brand');

export const centreSchema = z
  .object({
    id: idSchema,
    name: textSchema,
    city: textSchema,
    nearestCity: textSchema.nullish(),
    countryCode: countryCodeSchema,
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    hoursText: textOrEmptySchema.describe('Empty if the opening hours are unknown.'),
    brandIds: z.array(idSchema),
    websiteUrl: urlSchema.nullish(),
    updatedAt: instantSchema,
  })
  .openapi('Centre');

export const offerSchema = z
  .object({
    id: idSchema,
    centreId: idSchema,
    brandId: idSchema,
    title: textSchema,
    discountText: textSchema,
    imageUrl: urlSchema.nullish(),
    sourceUrl: urlSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    publishedAt: instantSchema,
  })
  .openapi('Offer');

export const refundTermsSchema = z
  .object({
    vatRate: percentageSchema.positive(),
    minSpend: z.number().min(0).describe('The smallest eligible amount, including VAT.'),
    refundLowPct: percentageSchema,
    refundHighPct: percentageSchema,
  })
  .openapi('RefundTerms');

export const exportPeriodSchema = z.object({
  monthCount: z.int().min(1).max(24),
  extendsToMonthEnd: z.boolean(),
});

export const taxFreeRuleSchema = z
  .object({
    countryCode: countryCodeSchema,
    currency: currencySchema,
    ...refundTermsSchema.shape,
    perReceipt: z.boolean().describe('False if receipts from one store on one day add up.'),
    exportDays: z.int().min(1).max(730),
    exportPeriod: exportPeriodSchema.nullish().describe('The legal period. Overrides exportDays.'),
    clothingRule: z
      .union([refundTermsSchema, z.null()])
      .optional()
      .describe('The terms for clothing, shoes and bags, if they differ.'),
    eligibility: textSchema.nullish(),
    steps: z.array(textSchema),
    notes: z.array(textSchema).optional(),
    sourceUrl: urlSchema.nullish(),
  })
  .openapi('TaxFreeRule');

export const translationSchema = z
  .object({
    en: textSchema.describe('The text as published in the feed. Identifies the record.'),
    tr: textSchema,
    de: textSchema,
    it: textSchema,
    fr: textSchema,
    es: textSchema,
    ar: textSchema,
  })
  .openapi('Translation');

export const deletedIdsSchema = z
  .object({
    countries: z.array(countryCodeSchema),
    brands: z.array(idSchema),
    centres: z.array(idSchema),
    offers: z.array(idSchema),
    taxFreeRules: z.array(countryCodeSchema),
    translations: z.array(textSchema),
  })
  .openapi('DeletedIds');

export const feedSchema = z
  .object({
    updatedAt: instantSchema.describe('The catalogue version. Send it back as `since`.'),
    isFullSnapshot: z.boolean().describe('True if the response replaces the stored catalogue.'),
    countries: z.array(countrySchema),
    brands: z.array(brandSchema),
    centres: z.array(centreSchema),
    offers: z.array(offerSchema),
    taxFreeRules: z.array(taxFreeRuleSchema),
    translations: z.array(translationSchema),
    deletedIds: deletedIdsSchema,
  })
  .openapi('Feed');

export type Country = z.infer<typeof countrySchema>;
export type Brand = z.infer<typeof brandSchema>;
export type Centre = z.infer<typeof centreSchema>;
export type Offer = z.infer<typeof offerSchema>;
export type TaxFreeRule = z.infer<typeof taxFreeRuleSchema>;
export type Translation = z.infer<typeof translationSchema>;
export type Feed = z.infer<typeof feedSchema>;
