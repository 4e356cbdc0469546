import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaxFreeRule } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { ProgressBar } from '@/components/ProgressBar';
import { useLocalization } from '@/i18n';
import { layout, radius, spacing, useAppTheme } from '@/theme';
import { useTodayDate } from '@/utils/clockStore';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useIsCompactLayout } from '@/utils/useIsCompactLayout';

import { describeEstimate } from '../utils/describeEstimate';
import type { RefundEstimate } from '../utils/estimateRefund';
import { TicketDivider } from './TicketDivider';

const MAX_FIGURE_LENGTH = 17;

interface Props {
  rule: TaxFreeRule;
  /** Null until every entered amount is valid and there is at least one. */
  estimate: RefundEstimate | null;
  deadlineDate: string;
}

export function RefundCard({ rule, estimate, deadlineDate }: Props): ReactNode {
  const localization = useLocalization();
  const { t, formatDate, joinLabels } = localization;
  const { colors } = useAppTheme();
  const isCompact = useIsCompactLayout();
  const isOverdue = deadlineDate < useTodayDate();
  const { headline, explanation, badge, segments } = describeEstimate(estimate, rule, localization);
  const headlineVariant = isCompact || headline.length > MAX_FIGURE_LENGTH ? 'title' : 'figure';
  useAnnouncement(estimate ? joinLabels([t('taxFree.estimatedRefund'), headline]) : undefined);

  return (
    <View style={layout.tightStack}>
      <View style={[styles.card, { backgroundColor: colors.refundCard }]}>
        <View style={[layout.spread, styles.titleRow]}>
          <AppText color="onDark">{t('taxFree.estimatedRefund')}</AppText>
          {isOverdue && <Badge tone="error" icon="time" label={t('taxFree.deadlinePassed')} />}
          {!isOverdue && <Badge {...badge} />}
        </View>
        <AppText variant={headlineVariant} color="onDark">
          {headline}
        </AppText>
        <ProgressBar trackColor="onDarkOverlay" segments={segments} />
        <AppText variant="caption" color="onRefundCardVariant">
          {explanation}
        </AppText>
        <TicketDivider cardPadding={spacing.lg} />
        <View style={layout.spread}>
          <AppText color="onDark">{t('taxFree.deadline')}</AppText>
          <AppText variant="row" color="onDark">
            {formatDate(deadlineDate, 'longYear')}
          </AppText>
        </View>
      </View>
      {isOverdue && <Banner tone="error" icon="alert-circle" title={t('taxFree.tooLate')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  titleRow: { minHeight: 24, rowGap: spacing.xs, alignContent: 'center' },
});
