import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Offer } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { useTodayDate } from '@/utils/clockStore';
import { countDaysBetween, isSameYear } from '@/utils/dates';
import { useIsCompactLayout } from '@/utils/useIsCompactLayout';

import { useOfferView } from '../hooks/useOfferView';
import type { OfferState } from '../utils/offerState';

function getElapsedFraction(offer: Offer, state: OfferState, todayDate: string): number {
  if (state === 'upcoming') return 0;
  if (state === 'ended') return 1;
  const elapsedDayCount = countDaysBetween(offer.startDate, todayDate) + 0.5;
  return elapsedDayCount / (countDaysBetween(offer.startDate, offer.endDate) + 1);
}

export function OfferDatesCard({ offer }: { offer: Offer }): ReactNode {
  const { t, formatDate } = useLocalization();
  const todayDate = useTodayDate();
  const isCompact = useIsCompactLayout();
  const { state, timingBadge } = useOfferView(offer);
  const formatOfferDate = (date: string): string =>
    formatDate(date, isSameYear(date, todayDate) ? 'shortWeekday' : 'shortYear');

  return (
    <Card isPadded>
      {isCompact && (
        <View style={layout.wrap}>
          <Badge {...timingBadge} />
        </View>
      )}
      <View style={layout.spread}>
        <View>
          <AppText variant="row">{formatOfferDate(offer.startDate)}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('offers.firstDay')}
          </AppText>
        </View>
        {!isCompact && <Badge {...timingBadge} />}
        <View style={[styles.endDate, isCompact && styles.compactEndDate]}>
          <AppText variant="row">{formatOfferDate(offer.endDate)}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('offers.lastDay')}
          </AppText>
        </View>
      </View>
      <ProgressBar
        trackColor="surfaceVariant"
        segments={[
          {
            fraction: getElapsedFraction(offer, state, todayDate),
            color: state === 'ended' ? 'controlTrack' : 'primary',
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  endDate: { alignItems: 'flex-end' },
  compactEndDate: { marginStart: 'auto' },
});
