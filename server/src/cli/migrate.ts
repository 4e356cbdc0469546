import { migrateDatabase } from '../db/migrate.ts';
import { runWithDatabase } from '../runWithDatabase.ts';

await runWithDatabase(async ({ database }) => {
  await migrateDatabase(database);
  console.log('The database is up to date.');
});
