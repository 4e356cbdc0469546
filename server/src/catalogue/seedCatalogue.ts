import { fileURLToPath } from 'node:url';

import type { Database } from '../db/client.ts';
import { mapCollections, type Catalogue } from './collections.ts';
import {
  applyImportFile,
  withCatalogueLock,
  type ImportSummary,
} from './import/applyImportFile.ts';
import { selectNewRecords } from './import/diff.ts';
import { readImportFile } from './import/readImportFile.ts';

function readDataFile(fileName: string): Promise<Catalogue> {
  return readImportFile(fileURLToPath(new URL(`../../data/${fileName}`, import.meta.url)));
}

export async function readReferenceData(): Promise<Catalogue> {
  const { countries } = await readDataFile('countries.json');
  const { brands } = await readDataFile('brands.json');
  const { centres } = await readDataFile('centres.json');
  const { taxFreeRules } = await readDataFile('tax-free-rules.json');
  const { translations } = await readDataFile('translations.json');
  return { countries, brands, centres, offers: [], taxFreeRules, translations };
}

/** Inserts the missing reference records. Stored records keep the operator's changes. */
export async function seedCatalogue(database: Database): Promise<ImportSummary> {
  const referenceData = await readReferenceData();
  return withCatalogueLock(database, (transaction, storedCatalogue) => {
    const newRecords = selectNewRecords(referenceData, storedCatalogue);
    const file = { ...newRecords, deletedIds: mapCollections(() => []) };
    return applyImportFile(transaction, file, storedCatalogue);
  });
}
