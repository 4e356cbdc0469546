import type { Feed } from '@/api/types';
import { isRecord, isRecordList, isStringList } from '@/utils/json';

import type { CollectionName } from '../types';

type FieldCheck = (value: unknown) => boolean;

const CALENDAR_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const CURRENCY_PATTERN = /^[A-Z]{3}$/;

const isString = (value: unknown): value is string => typeof value === 'string';
const isNumber: FieldCheck = (value) => typeof value === 'number';
const isBoolean: FieldCheck = (value) => typeof value === 'boolean';
const isCalendarDate: FieldCheck = (value) => isString(value) && CALENDAR_DATE_PATTERN.test(value);
const isCurrency: FieldCheck = (value) => isString(value) && CURRENCY_PATTERN.test(value);
const isInstant: FieldCheck = (value) => isString(value) && !Number.isNaN(Date.parse(value));

const REQUIRED_FIELDS: Record<CollectionName, Record<string, FieldCheck>> = {
  countries: { code: isString, name: isString },
  brands: { id: isString, name: isString },
  centres: {
    id: isString,
    name: isString,
    city: isString,
    countryCode: isString,
    lat: isNumber,
    lng: isNumber,
    hoursText: isString,
    brandIds: isStringList,
  },
  offers: {
    id: isString,
    centreId: isString,
    brandId: isString,
    title: isString,
    discountText: isString,
    sourceUrl: isString,
    startDate: isCalendarDate,
    endDate: isCalendarDate,
    publishedAt: isInstant,
  },
  taxFreeRules: {
    countryCode: isString,
    currency: isCurrency,
    vatRate: isNumber,
    minSpend: isNumber,
    refundLowPct: isNumber,
    refundHighPct: isNumber,
    exportDays: isNumber,
    perReceipt: isBoolean,
    steps: isStringList,
  },
  translations: { en: isString },
};

/** Throws unless `body` has every field that the app requires. */
export function assertIsFeed(body: unknown): asserts body is Feed {
  if (!isRecord(body) || !isRecord(body.deletedIds)) throw new Error('The body is not a feed');
  if (!isInstant(body.updatedAt) || !isBoolean(body.isFullSnapshot)) {
    throw new Error('The feed has no valid updatedAt and isFullSnapshot');
  }

  for (const [collection, fieldChecks] of Object.entries(REQUIRED_FIELDS)) {
    const records = body[collection];
    if (!isRecordList(records) || !isStringList(body.deletedIds[collection])) {
      throw new Error(`The feed's ${collection} or deletedIds.${collection} is not a list`);
    }
    for (const [field, isValid] of Object.entries(fieldChecks)) {
      const index = records.findIndex((record) => !isValid(record[field]));
      if (index !== -1) throw new Error(`The feed's ${collection}[${index}].${field} is invalid`);
    }
  }
}
