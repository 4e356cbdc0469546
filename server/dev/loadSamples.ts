import type { Catalogue } from '../src/catalogue/collections.ts';
import { applyImportFile, withCatalogueLock } from '../src/catalogue/import/applyImportFile.ts';
import { parseImportFile } from '../src/catalogue/import/parseImportFile.ts';
import type { Database } from '../src/db/client.ts';
import { generateSamples, SAMPLE_OFFER_ID_PREFIX } from './samples/generateSamples.ts';

const SAMPLE_OFFER_COUNT = 5000;
const SAMPLE_SEED = 1;

/** Without sample offers, opening hours and store lists can only have come from an operator. */
function hasOperatorData({ offers, centres }: Catalogue): boolean {
  if (offers.length > 0) return offers.some(({ id }) => !id.startsWith(SAMPLE_OFFER_ID_PREFIX));
  return centres.some((centre) => centre.hoursText !== '' || centre.brandIds.length > 0);
}

/** Replaces the samples with ones dated around `todayDate`. Queues no push. */
export function loadSamples(database: Database, todayDate: string): Promise<'loaded' | 'skipped'> {
  return withCatalogueLock(database, async (transaction, storedCatalogue) => {
    if (hasOperatorData(storedCatalogue)) return 'skipped';

    const { centres, brands, offers } = storedCatalogue;
    const samples = generateSamples({
      centres,
      brands,
      todayDate,
      offerCount: SAMPLE_OFFER_COUNT,
      seed: SAMPLE_SEED,
    });
    const sampleOfferIds = new Set(samples.offers.map(({ id }) => id));
    const staleOfferIds = offers.map(({ id }) => id).filter((id) => !sampleOfferIds.has(id));
    const file = parseImportFile({ ...samples, deletedIds: { offers: staleOfferIds } });
    await applyImportFile(transaction, file, storedCatalogue);
    return 'loaded';
  });
}
