import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconLabel } from '@/components/IconLabel';
import { Touchable } from '@/components/Touchable';
import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { useReminderContext } from '@/features/reminders/hooks/useReminderContext';
import { useReminderStatus } from '@/features/reminders/hooks/useReminderStatus';
import { useLocalization } from '@/i18n';
import { layout, radius, spacing, tones, useAppTheme, type Tone } from '@/theme';
import { useTodayDate } from '@/utils/clockStore';
import { useOpenScreen } from '@/utils/useOpenScreen';

import type { Trip } from '../tripStore';
import { getTripCentreName, getTripOffers } from '../utils/tripContent';
import { describeRelativeDate } from '../utils/tripDates';
import { buildTripReminder } from '../utils/tripReminders';

function DateTile({ date, tone }: { date: string; tone: Tone }): ReactNode {
  const { language, formatDate, formatNumber } = useLocalization();
  const { colors } = useAppTheme();
  const { background, foreground } = tones[tone];

  return (
    <View style={[layout.centered, styles.dateTile, { backgroundColor: colors[background] }]}>
      <AppText variant="tabLabel" color={foreground}>
        {formatDate(date, 'month').toLocaleUpperCase(language)}
      </AppText>
      <AppText variant="title" color={foreground}>
        {formatNumber(Number(date.slice(-2)))}
      </AppText>
    </View>
  );
}

export function TripCard({ trip }: { trip: Trip }): ReactNode {
  const localization = useLocalization();
  const { t, joinLabels } = localization;
  const openScreen = useOpenScreen();
  const catalogue = useCatalogue();
  const todayDate = useTodayDate();
  const status = useReminderStatus(buildTripReminder(trip, useReminderContext()));
  const isPast = trip.date < todayDate;
  const offerCount = isPast ? 0 : getTripOffers(catalogue, trip).length;

  return (
    <Card>
      <Touchable
        onPress={() => openScreen('Trip', { tripId: trip.id })}
        style={[layout.row, styles.content]}
      >
        <DateTile date={trip.date} tone={isPast ? 'neutral' : 'success'} />
        <View style={layout.textColumn}>
          <AppText variant="row">{getTripCentreName(catalogue, trip)}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {joinLabels([
              describeRelativeDate(trip.date, todayDate, localization),
              trip.brands.length > 0 && t('brands.count', { count: trip.brands.length }),
              offerCount > 0 && t('offers.count', { count: offerCount }),
            ])}
          </AppText>
          {status && (
            <IconLabel
              icon={status.hasProblem ? 'notifications-off' : 'notifications'}
              color={status.hasProblem ? 'warning' : 'primary'}
              label={status.label}
            />
          )}
          {!status && !isPast && (
            <IconLabel icon="notifications-off-outline" label={t('trips.noReminder')} />
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Touchable>
      {status?.action && (
        <Button {...status.action} shape="pill" variant="outline" style={styles.action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: 14 },
  dateTile: { minWidth: 54, minHeight: 58, padding: spacing.xs, borderRadius: radius.control },
  action: { margin: 14, marginTop: 0 },
});
