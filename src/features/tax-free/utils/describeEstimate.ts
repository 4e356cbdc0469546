import type { TaxFreeRule } from '@/api/types';
import type { BadgeProps } from '@/components/Badge';
import type { ProgressSegment } from '@/components/ProgressBar';
import type { Localization } from '@/i18n';

import { getMinSpendMinor, type RefundEstimate } from './estimateRefund';
import { describeMinSpend, formatMinSpend, formatRefundRate } from './ruleTexts';

interface EstimateDescription {
  headline: string;
  explanation: string;
  badge: BadgeProps;
  segments: ProgressSegment[];
}

export function describeEstimate(
  estimate: RefundEstimate | null,
  rule: TaxFreeRule,
  localization: Localization,
): EstimateDescription {
  const { t, formatMoney } = localization;
  const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, rule.currency);

  if (!estimate) {
    return {
      headline: formatRefundRate(rule, localization),
      explanation: t('taxFree.enterAmount'),
      badge: { tone: 'onDark', label: describeMinSpend(rule, localization) },
      segments: [],
    };
  }

  const { isEligible, shortfallMinor, lowMinor, highMinor, vatMinor } = estimate;
  if (!isEligible) {
    return {
      headline: t('taxFree.belowMinimum', { amount: formatMinSpend(rule, localization) }),
      explanation: t('taxFree.shortfall', { amount: formatAmount(shortfallMinor) }),
      badge: { tone: 'warning', icon: 'alert-circle', label: t('taxFree.notEligible') },
      segments: [{ fraction: 1 - shortfallMinor / getMinSpendMinor(rule), color: 'refundHigh' }],
    };
  }

  const barTotalMinor = Math.max(vatMinor, 1);
  return {
    headline: t('taxFree.amountRange', {
      low: formatAmount(lowMinor),
      high: formatAmount(highMinor),
    }),
    explanation: t('taxFree.vatExplanation', { amount: formatAmount(vatMinor) }),
    badge: { tone: 'onDark', icon: 'checkmark-circle', label: t('taxFree.eligible') },
    segments: [
      { fraction: lowMinor / barTotalMinor, color: 'refundLow' },
      { fraction: (highMinor - lowMinor) / barTotalMinor, color: 'refundHigh' },
    ],
  };
}
