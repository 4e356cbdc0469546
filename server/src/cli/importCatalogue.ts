import path from 'node:path';

import { importCatalogue } from '../catalogue/import/importCatalogue.ts';
import { readImportFile } from '../catalogue/import/readImportFile.ts';
import { runWithDatabase } from '../runWithDatabase.ts';
import { getSingleArgument } from './getSingleArgument.ts';
import { printImportSummary } from './printImportSummary.ts';

await runWithDatabase(async ({ database }) => {
  const fileArgument = getSingleArgument('npm run catalogue:import -- FILE');
  // npm runs scripts in the package directory and passes the caller's directory as INIT_CWD.
  const file = await readImportFile(path.resolve(process.env.INIT_CWD ?? '', fileArgument));
  const { pushSubmissions, ...summary } = await importCatalogue(database, file);

  printImportSummary(summary);
  const queuedCount = pushSubmissions.filter(({ status }) => status === 'queued').length;
  console.log(`pushes: ${queuedCount} queued, ${pushSubmissions.length - queuedCount} suppressed`);
});
