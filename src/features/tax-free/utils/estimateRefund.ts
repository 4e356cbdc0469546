import type { RefundTerms } from '@/api/types';

// Percentages are scaled to integers, so that no step of the calculation uses a binary fraction.
const PERCENTAGE_SCALE = 10_000;

export interface RefundEstimate {
  isEligible: boolean;
  vatMinor: number;
  lowMinor: number;
  highMinor: number;
  /** How much more the largest purchase needs to qualify. Zero if one qualifies. */
  shortfallMinor: number;
}

export function getMinSpendMinor(terms: RefundTerms): number {
  return Math.round(terms.minSpend * 100);
}

export function hasMinimumSpend(terms: RefundTerms): boolean {
  return getMinSpendMinor(terms) > 1;
}

export function getShortfallMinor(amountMinor: number, terms: RefundTerms): number {
  return Math.max(getMinSpendMinor(terms) - amountMinor, 0);
}

/** Returns amountMinor × numerator / denominator, rounded half up. */
function multiplyByRatio(amountMinor: number, numerator: number, denominator: number): number {
  const dividend = BigInt(amountMinor) * BigInt(Math.round(numerator * PERCENTAGE_SCALE));
  const divisor = BigInt(Math.round(denominator * PERCENTAGE_SCALE));
  return Number((2n * dividend + divisor) / (2n * divisor));
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function estimateRefund(
  receiptAmountsMinor: number[],
  terms: RefundTerms & { perReceipt: boolean },
): RefundEstimate {
  const purchasesMinor = terms.perReceipt ? receiptAmountsMinor : [sumValues(receiptAmountsMinor)];
  const eligiblePurchasesMinor = purchasesMinor.filter(
    (amountMinor) => getShortfallMinor(amountMinor, terms) === 0,
  );

  const getVatMinor = (amountMinor: number): number =>
    multiplyByRatio(amountMinor, terms.vatRate, 100 + terms.vatRate);
  const sumRefunds = (percentage: number): number =>
    sumValues(
      eligiblePurchasesMinor.map((amountMinor) =>
        Math.min(multiplyByRatio(amountMinor, percentage, 100), getVatMinor(amountMinor)),
      ),
    );

  return {
    isEligible: eligiblePurchasesMinor.length > 0,
    vatMinor: sumValues(eligiblePurchasesMinor.map(getVatMinor)),
    lowMinor: sumRefunds(terms.refundLowPct),
    highMinor: sumRefunds(terms.refundHighPct),
    shortfallMinor: getShortfallMinor(Math.max(0, ...purchasesMinor), terms),
  };
}
