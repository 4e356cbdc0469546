import { expect, it } from 'vitest';

import {
  buildCentre,
  buildCountry,
  buildImportFile,
  buildOffer,
  buildTaxFreeRule,
} from '../../../test/factories.ts';
import { checkIntegrity } from './checkIntegrity.ts';
import { parseImportFile } from './parseImportFile.ts';

const storedCatalogue = parseImportFile(
  buildImportFile({
    centres: [buildCentre({ brandIds: ['b_2'] })],
    offers: [buildOffer()],
    taxFreeRules: [buildTaxFreeRule()],
  }),
);

it.each([
  [
    'a duplicate id',
    { offers: [buildOffer(), buildOffer()] },
    'offers[1].id "o_1" duplicates offers[0].id',
  ],
  [
    'a brand listed twice',
    { centres: [buildCentre({ brandIds: ['b_1', 'b_1'] })] },
    'centres[0].brandIds[1] "b_1" duplicates centres[0].brandIds[0]',
  ],
  [
    'a record that the file also deletes',
    { offers: [buildOffer()], deletedIds: { offers: ['o_1'] } },
    'offers[0].id "o_1" is also in deletedIds.offers',
  ],
  [
    "an offer's unknown centre",
    { offers: [buildOffer({ centreId: 'c_9' })] },
    'offers[0].centreId (id "o_1") is "c_9": matches no record in centres',
  ],
  [
    "an offer's unknown brand",
    { offers: [buildOffer({ brandId: 'b_9' })] },
    'offers[0].brandId (id "o_1") is "b_9"',
  ],
  [
    "a centre's unknown brand",
    { centres: [buildCentre({ brandIds: ['b_9'] })] },
    'centres[0].brandIds[0] (id "c_1") is "b_9"',
  ],
  [
    "a rule's unknown country",
    { taxFreeRules: [buildTaxFreeRule({ countryCode: 'FR' })] },
    '"FR": matches no record in countries',
  ],
  [
    'deleting a centre that has offers',
    { deletedIds: { centres: ['c_1'] } },
    'deletedIds.centres "c_1" is still the centreId of "o_1" in offers',
  ],
  [
    'deleting a brand that a centre lists',
    { deletedIds: { brands: ['b_2'] } },
    'deletedIds.brands "b_2" is still the brandIds[0] of "c_1" in centres',
  ],
  [
    "a rule in another currency than its country's",
    { taxFreeRules: [buildTaxFreeRule({ currency: 'CHF' })] },
    'is "CHF": expected the country\'s currencyCode "EUR"',
  ],
  [
    "a new currency without the country's rule",
    { countries: [buildCountry({ currencyCode: 'CHF' })] },
    'is "EUR": expected the country\'s currencyCode "CHF"',
  ],
])('rejects %s', (_description, json, message) => {
  expect(() => checkIntegrity(parseImportFile(json), storedCatalogue)).toThrow(message);
});
