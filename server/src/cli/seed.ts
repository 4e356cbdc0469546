import { seedCatalogue } from '../catalogue/seedCatalogue.ts';
import { runWithDatabase } from '../runWithDatabase.ts';
import { printImportSummary } from './printImportSummary.ts';

await runWithDatabase(async ({ database }) => {
  printImportSummary(await seedCatalogue(database));
});
