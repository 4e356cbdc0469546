import { buildTaxFreeRule } from '@test/factories';
import { referenceFeed } from '@test/referenceFeed';
import * as fc from 'fast-check';

import { estimateRefund } from './estimateRefund';

it('rounds half a cent up', () => {
  const rule = buildTaxFreeRule({ refundLowPct: 10.5 });

  expect(estimateRefund([10_100], rule).lowMinor).toBe(1061);
});

it('caps the low end at the VAT included', () => {
  const rule = buildTaxFreeRule({ refundLowPct: 17 });

  expect(estimateRefund([12_000], rule).lowMinor).toBe(2000);
});

it('counts only the receipts that reach the minimum where perReceipt is true', () => {
  expect(estimateRefund([12_000, 6000], buildTaxFreeRule()).vatMinor).toBe(2000);
});

it('adds up receipts where perReceipt is false', () => {
  const rule = buildTaxFreeRule({ perReceipt: false });

  expect(estimateRefund([6000, 6000], rule).vatMinor).toBe(2000);
});

it('measures the shortfall from the largest receipt', () => {
  expect(estimateRefund([6000, 9000], buildTaxFreeRule()).shortfallMinor).toBe(1000);
});

it('keeps low ≤ high ≤ VAT for any receipts under any rule', () => {
  const amounts = fc.array(fc.integer({ min: 1, max: 1e10 }), { minLength: 1, maxLength: 20 });
  const rules = fc.constantFrom(buildTaxFreeRule(), ...referenceFeed.taxFreeRules);

  fc.assert(
    fc.property(amounts, rules, (amountsMinor, rule) => {
      const { lowMinor, highMinor, vatMinor } = estimateRefund(amountsMinor, rule);
      expect(lowMinor).toBeLessThanOrEqual(highMinor);
      expect(highMinor).toBeLessThanOrEqual(vatMinor);
    }),
    { seed: 20270108, numRuns: 2000 },
  );
});
