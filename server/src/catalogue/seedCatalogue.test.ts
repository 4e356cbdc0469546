import { expect } from 'vitest';

import { buildCountry, buildTaxFreeRule } from '../../test/factories.ts';
import { it } from '../../test/fixtures.ts';
import { importJson } from '../../test/helpers.ts';
import { readFeed } from './feed/readFeed.ts';
import { seedCatalogue } from './seedCatalogue.ts';

it('loads the reference data without any offer', async ({ database }) => {
  const { counts } = await seedCatalogue(database);

  expect(counts).toMatchObject({
    centres: { added: 159 },
    taxFreeRules: { added: 23 },
    offers: { added: 0 },
  });
});

it("keeps an operator's version of a reference record", async ({ database }) => {
  await importJson(database, {
    countries: [buildCountry()],
    taxFreeRules: [buildTaxFreeRule({ minSpend: 12.34 })],
  });

  await seedCatalogue(database);

  const { taxFreeRules } = await readFeed(database);
  expect(taxFreeRules.find((rule) => rule.countryCode === 'IT').minSpend).toBe(12.34);
});
