import { buildDelta, buildFeed, buildOffer } from '@test/factories';
import * as fc from 'fast-check';

import { EMPTY_CATALOGUE } from '../types';
import { applyFeed } from './applyFeed';
import { getAllOffers, getCentreOffers } from './selectors';

const catalogue = applyFeed(EMPTY_CATALOGUE, buildFeed());

it('replaces everything with a full snapshot', () => {
  expect(getAllOffers(applyFeed(catalogue, buildFeed({ offers: [] })))).toEqual([]);
});

it('removes a moved offer from its previous centre', () => {
  const delta = buildDelta({ offers: [buildOffer({ centreId: 'bicester' })] });

  expect(getCentreOffers(applyFeed(catalogue, delta), 'serravalle')).toEqual([]);
});

it('removes a deleted rule', () => {
  const delta = buildDelta({ deletedIds: { taxFreeRules: ['IT'] } });

  expect(applyFeed(catalogue, delta).taxFreeRules.size).toBe(0);
});

it('returns the same catalogue for an empty delta', () => {
  expect(applyFeed(catalogue, buildDelta())).toBe(catalogue);
});

it('holds the offers of the server after any sequence of deltas', () => {
  const offerFields = fc.record({
    centreId: fc.constantFrom('serravalle', 'bicester'),
    title: fc.string(),
  });
  const changes = fc.dictionary(fc.constantFrom('a', 'b', 'c', 'd'), fc.option(offerFields));

  fc.assert(
    fc.property(fc.array(changes), (changeSets) => {
      const serverOffers = new Map();
      let result = EMPTY_CATALOGUE;
      for (const changeSet of changeSets) {
        const ids = Object.keys(changeSet);
        const deletedIds = ids.filter((id) => !changeSet[id]);
        const offers = ids.flatMap((id) =>
          changeSet[id] ? buildOffer({ id, ...changeSet[id] }) : [],
        );
        deletedIds.forEach((id) => serverOffers.delete(id));
        offers.forEach((offer) => serverOffers.set(offer.id, offer));
        result = applyFeed(result, buildDelta({ offers, deletedIds: { offers: deletedIds } }));
      }

      expect(new Set(getAllOffers(result))).toEqual(new Set(serverOffers.values()));
    }),
    { seed: 20270108, numRuns: 500 },
  );
});
