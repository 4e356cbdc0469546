import type { Country, TaxFreeRule, Translation } from '@/api/types';

export const getId = (record: { id: string }): string => record.id;
export const getCountryKey = (country: Country): string => country.code;
export const getRuleKey = (rule: TaxFreeRule): string => rule.countryCode;
export const getTranslationKey = (translation: Translation): string => translation.en;
