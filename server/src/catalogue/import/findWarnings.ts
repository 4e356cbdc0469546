import { COLLECTION_NAMES, getKeys, type Catalogue } from '../collections.ts';
import type { ImportFile } from './importSchema.ts';

/** Not an error, because a file with deletions must remain importable a second time. */
function findUnmatchedDeletions(file: ImportFile, storedCatalogue: Catalogue): string[] {
  return COLLECTION_NAMES.flatMap((name) => {
    const storedKeys = new Set(getKeys(storedCatalogue, name));
    return file.deletedIds[name]
      .filter((key) => !storedKeys.has(key))
      .map((key) => `deletedIds.${name} "${key}" matches no record`);
  });
}

function findUntranslatedTexts(file: ImportFile, storedCatalogue: Catalogue): string[] {
  const translatedTexts = new Set([
    ...getKeys(storedCatalogue, 'translations'),
    ...getKeys(file, 'translations'),
  ]);
  for (const text of file.deletedIds.translations) translatedTexts.delete(text);

  return file.taxFreeRules.flatMap((rule) =>
    [rule.eligibility, ...rule.steps, ...rule.notes]
      .filter((text) => text !== null && !translatedTexts.has(text))
      .map((text) => `taxFreeRules "${rule.countryCode}" has no translation for "${text}"`),
  );
}

export function findWarnings(file: ImportFile, storedCatalogue: Catalogue): string[] {
  return [
    ...findUnmatchedDeletions(file, storedCatalogue),
    ...findUntranslatedTexts(file, storedCatalogue),
  ];
}
