import type { TaxFreeRule } from '@/api/types';
import type { Localization } from '@/i18n';

import { getMinSpendMinor, hasMinimumSpend } from './estimateRefund';

export function formatMinSpend(rule: TaxFreeRule, { t, formatMoney }: Localization): string {
  return hasMinimumSpend(rule)
    ? formatMoney(getMinSpendMinor(rule), rule.currency)
    : t('taxFree.noMinimum');
}

/** Returns the minimum with its label, such as "Min. spend €70.01". */
export function describeMinSpend(rule: TaxFreeRule, localization: Localization): string {
  const amount = formatMinSpend(rule, localization);
  return hasMinimumSpend(rule) ? localization.t('taxFree.minSpendValue', { amount }) : amount;
}

export function formatRefundRate(rule: TaxFreeRule, { t, formatNumber }: Localization): string {
  return t('taxFree.percentRange', {
    low: formatNumber(rule.refundLowPct),
    high: formatNumber(rule.refundHighPct),
  });
}
