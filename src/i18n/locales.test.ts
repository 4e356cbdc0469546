import { LANGUAGES } from './languages';
import permissionTexts from './permissionTexts.json';
import { resources } from './resources';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function getTexts(language) {
  return new Map(
    Object.entries(resources[language].translation).flatMap(([section, texts]) =>
      Object.entries(texts).map(([name, text]) => [`${section}.${name}`, text]),
    ),
  );
}

function getPlaceholders(key, text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  // Arabic expresses zero, one and two through the noun's form.
  return new Set(/_(zero|one|two)$/.test(key) ? [...names, 'count'] : names);
}

const englishTexts = getTexts('en');

describe.each(LANGUAGES)('%s', (language) => {
  const texts = getTexts(language);

  it('has every key in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(new Set(texts.keys())).toEqual(new Set(expectedKeys));
  });

  it('has the placeholders of the English texts', () => {
    for (const [key, text] of texts) {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));

      expect([key, getPlaceholders(key, text)]).toEqual([key, getPlaceholders(key, englishText)]);
    }
  });

  it('has every iOS permission text', () => {
    expect(Object.keys(permissionTexts[language])).toEqual(Object.keys(permissionTexts.en));
  });
});
