export const LANGUAGES = ['en', 'tr', 'de', 'it', 'fr', 'es', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

interface LanguageDetails {
  nativeName: string;
  locale: string;
  groupSeparator: string;
  isRtl: boolean;
}

export const LANGUAGE_DETAILS: Record<Language, LanguageDetails> = {
  en: { nativeName: 'English', locale: 'en-GB', groupSeparator: ',', isRtl: false },
  tr: { nativeName: 'Türkçe', locale: 'tr-TR', groupSeparator: '.', isRtl: false },
  de: { nativeName: 'Deutsch', locale: 'de-DE', groupSeparator: '.', isRtl: false },
  it: { nativeName: 'Italiano', locale: 'it-IT', groupSeparator: '.', isRtl: false },
  fr: { nativeName: 'Français', locale: 'fr-FR', groupSeparator: ' ', isRtl: false },
  es: { nativeName: 'Español', locale: 'es-ES', groupSeparator: '.', isRtl: false },
  // Western digits match the receipts and price tags that the user compares the figures with.
  ar: { nativeName: 'العربية', locale: 'ar-u-nu-latn', groupSeparator: ',', isRtl: true },
};

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}
