import { formatUtcDate } from '../../dates.ts';
import type { Database } from '../../db/client.ts';
import { submitPush, type PushSubmission } from '../../push/submitPush.ts';
import { applyImportFile, withCatalogueLock, type ImportSummary } from './applyImportFile.ts';
import type { ImportFile } from './importSchema.ts';

export interface ImportResult extends ImportSummary {
  pushSubmissions: PushSubmission[];
}

/** Publishes `file` and submits a push for each brand that gains a current or upcoming offer. */
export function importCatalogue(database: Database, file: ImportFile): Promise<ImportResult> {
  return withCatalogueLock(database, async (transaction, storedCatalogue) => {
    const summary = await applyImportFile(transaction, file, storedCatalogue);

    const now = new Date();
    const todayDate = formatUtcDate(now);
    const brandIds = new Set(
      summary.newOffers.filter((offer) => offer.endDate >= todayDate).map((offer) => offer.brandId),
    );
    const pushSubmissions: PushSubmission[] = [];
    for (const brandId of brandIds) {
      pushSubmissions.push(await submitPush(transaction, brandId, now));
    }
    return { ...summary, pushSubmissions };
  });
}
