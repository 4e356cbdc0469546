import {
  COLLECTION_NAMES,
  getKeys,
  getRecordKey,
  KEY_FIELDS,
  mapCollections,
  type Catalogue,
  type CatalogueRecord,
  type CollectionName,
} from '../collections.ts';
import { ImportError } from './ImportError.ts';
import type { ImportFile } from './importSchema.ts';

interface Reference {
  field: string;
  target: CollectionName;
  key: string;
}

function getReferences(record: CatalogueRecord): Reference[] {
  const references: Reference[] = [];
  if ('countryCode' in record) {
    references.push({ field: 'countryCode', target: 'countries', key: record.countryCode });
  }
  if ('centreId' in record) {
    references.push({ field: 'centreId', target: 'centres', key: record.centreId });
    references.push({ field: 'brandId', target: 'brands', key: record.brandId });
  }
  if ('brandIds' in record) {
    for (const [index, key] of record.brandIds.entries()) {
      references.push({ field: `brandIds[${index}]`, target: 'brands', key });
    }
  }
  return references;
}

function* findDuplicates(keys: string[], getPath: (index: number) => string): Generator<string> {
  const firstIndexes = new Map<string, number>();
  for (const [index, key] of keys.entries()) {
    const firstIndex = firstIndexes.get(key);
    if (firstIndex === undefined) firstIndexes.set(key, index);
    else yield `${getPath(index)} "${key}" duplicates ${getPath(firstIndex)}`;
  }
}

function* findKeyConflicts(file: ImportFile): Generator<string> {
  for (const name of COLLECTION_NAMES) {
    const keys = getKeys(file, name);
    const getPath = (index: number): string => `${name}[${index}].${KEY_FIELDS[name]}`;
    yield* findDuplicates(keys, getPath);

    const deletedKeys = new Set(file.deletedIds[name]);
    for (const [index, key] of keys.entries()) {
      if (deletedKeys.has(key)) yield `${getPath(index)} "${key}" is also in deletedIds.${name}`;
    }
  }
  for (const [centreIndex, centre] of file.centres.entries()) {
    yield* findDuplicates(centre.brandIds, (index) => `centres[${centreIndex}].brandIds[${index}]`);
  }
}

function* findBrokenReferences(file: ImportFile, storedCatalogue: Catalogue): Generator<string> {
  const resultingKeys = mapCollections((name) => {
    const keys = new Set([...getKeys(storedCatalogue, name), ...getKeys(file, name)]);
    for (const key of file.deletedIds[name]) keys.delete(key);
    return keys;
  });
  const getBrokenReferences = (record: CatalogueRecord): Reference[] =>
    getReferences(record).filter(({ target, key }) => !resultingKeys[target].has(key));

  for (const name of COLLECTION_NAMES) {
    for (const [index, record] of file[name].entries()) {
      for (const { field, target, key } of getBrokenReferences(record)) {
        const location = `${name}[${index}].${field} (${KEY_FIELDS[name]} "${getRecordKey(name, record)}")`;
        yield `${location} is "${key}": matches no record in ${target}`;
      }
    }

    const replacedKeys = new Set([...getKeys(file, name), ...file.deletedIds[name]]);
    for (const record of storedCatalogue[name]) {
      const recordKey = getRecordKey(name, record);
      if (replacedKeys.has(recordKey)) continue;
      for (const { field, target, key } of getBrokenReferences(record)) {
        yield `deletedIds.${target} "${key}" is still the ${field} of "${recordKey}" in ${name}`;
      }
    }
  }
}

function* findCurrencyMismatches(file: ImportFile, storedCatalogue: Catalogue): Generator<string> {
  const countries = [...storedCatalogue.countries, ...file.countries];
  const countryCurrencies = new Map(
    countries.map(({ code, currencyCode }) => [code, currencyCode]),
  );
  const rules = [...storedCatalogue.taxFreeRules, ...file.taxFreeRules];
  const ruleCurrencies = new Map(rules.map(({ countryCode, currency }) => [countryCode, currency]));
  for (const countryCode of file.deletedIds.taxFreeRules) ruleCurrencies.delete(countryCode);

  for (const [countryCode, currency] of ruleCurrencies) {
    const expectedCurrency = countryCurrencies.get(countryCode);
    if (expectedCurrency && currency !== expectedCurrency) {
      yield `taxFreeRules.currency (countryCode "${countryCode}") is "${currency}": expected the country's currencyCode "${expectedCurrency}"`;
    }
  }
}

/** Throws an ImportError unless applying `file` to `storedCatalogue` gives a consistent catalogue. */
export function checkIntegrity(file: ImportFile, storedCatalogue: Catalogue): void {
  const problems = [
    ...findKeyConflicts(file),
    ...findBrokenReferences(file, storedCatalogue),
    ...findCurrencyMismatches(file, storedCatalogue),
  ];
  if (problems.length > 0) throw new ImportError(problems);
}
