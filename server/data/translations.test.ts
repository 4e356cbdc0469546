import { describe, expect, it } from 'vitest';

import centresFile from './centres.json' with { type: 'json' };
import countriesFile from './countries.json' with { type: 'json' };
import taxFreeRulesFile from './tax-free-rules.json' with { type: 'json' };
import translationsFile from './translations.json' with { type: 'json' };

const LANGUAGES = ['tr', 'de', 'it', 'fr', 'es', 'ar'];
const SYSTEM_NAME_PATTERN = /DEV|DIVA|e-Taxfree|IT-AKZ|NL Customs VAT|OTELLO|PABLO|PDV-P|PUESC/g;

const { translations } = translationsFile;
const translationsByText = new Map(translations.map((record) => [record.en, record]));
const countryNames = countriesFile.countries.map((country) => country.name);
const cities = centresFile.centres.map((centre) => centre.city);
const nearestCities = centresFile.centres.map((centre) => centre.nearestCity);
const taxFreeTexts = taxFreeRulesFile.taxFreeRules.flatMap((rule) => [
  rule.eligibility,
  ...rule.steps,
  ...rule.notes,
]);

/** Returns the numbers in `text`, sorted and without group separators. */
function extractNumbers(text) {
  const ungroupedText = text.replace(/(?<=\d)[.,\s](?=\d{3})/g, '');
  return (ungroupedText.match(/\d+/g) ?? []).sort();
}

describe('coverage', () => {
  it.each([
    ['country name', countryNames],
    ['nearestCity', nearestCities],
    ['tax-free text', taxFreeTexts],
  ])('translates every %s', (_textType, texts) => {
    expect(texts.filter((text) => !translationsByText.has(text))).toEqual([]);
  });

  it('has no unused translation', () => {
    const feedTexts = new Set([...countryNames, ...cities, ...nearestCities, ...taxFreeTexts]);

    expect(translations.filter((record) => !feedTexts.has(record.en))).toEqual([]);
  });
});

describe.each(LANGUAGES)('the %s translations', (language) => {
  it('keeps the numbers of each English text', () => {
    for (const record of translations) {
      expect(extractNumbers(record[language]), record.en).toEqual(extractNumbers(record.en));
    }
  });

  it('keeps the names of the validation systems', () => {
    for (const record of translations) {
      expect(record[language].match(SYSTEM_NAME_PATTERN), record.en).toEqual(
        record.en.match(SYSTEM_NAME_PATTERN),
      );
    }
  });

  it('leaves no tax-free text in English', () => {
    expect(taxFreeTexts.filter((text) => translationsByText.get(text)[language] === text)).toEqual(
      [],
    );
  });
});

describe('Arabic', () => {
  it('uses Arabic script in every record', () => {
    expect(translations.filter((record) => !/\p{Script=Arabic}/u.test(record.ar))).toEqual([]);
  });

  it('uses Western digits', () => {
    expect(translations.filter((record) => /[\u0660-\u0669]/.test(record.ar))).toEqual([]);
  });
});

describe('country and city names', () => {
  it.each([
    ['Milan', 'de', 'Mailand'],
    ['Milan', 'it', 'Milano'],
    ['Germany', 'tr', 'Almanya'],
    ['Italy', 'ar', 'إيطاليا'],
  ])('translates %s into %s', (text, language, expectedText) => {
    expect(translationsByText.get(text)[language]).toBe(expectedText);
  });

  it.each([
    ['București', 'Bucharest'],
    ['Gdańsk', 'Gdansk'],
    ['İzmit', 'Izmit'],
    ['Kraków', 'Krakow'],
    ['Málaga', 'Malaga'],
    ['Praha', 'Prague'],
    ['Roma', 'Rome'],
    ['Warszawa', 'Warsaw'],
    ['Wrocław', 'Wroclaw'],
  ])('translates the local name %s like %s', (localName, englishName) => {
    expect(translationsByText.get(localName)).toEqual({
      ...translationsByText.get(englishName),
      en: localName,
    });
  });
});
