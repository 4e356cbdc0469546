// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { isolateText } from '@/utils/bidi';
import { memoizeByValue } from '@/utils/memoize';

import { createFormatters, type Formatters } from './formatters';
import { isLanguage, type Language } from './languages';
import { resources } from './resources';

function toLanguage(code: string | undefined): Language {
  return isLanguage(code) ? code : 'en';
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
// Arabic texts write {{name, isolate}} to keep a Latin name in its own direction.
i18n.services.formatter?.add('isolate', isolateText);
i18n.services.formatter?.add('number', (value: number, language) =>
  getLocalization(toLanguage(language)).formatNumber(value),
);

export interface Localization extends Formatters {
  t: TFunction;
  language: Language;
}

// Intl constructors are slow on Android, so each language's formatters are created once.
export const getLocalization = memoizeByValue((language: Language): Localization => ({
  t: i18n.getFixedT(language),
  language,
  ...createFormatters(language),
}));

export function useLocalization(): Localization {
  const { language } = useTranslation().i18n;
  return getLocalization(toLanguage(language));
}
