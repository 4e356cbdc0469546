import type { ReactNode } from 'react';

import { EmptyCard } from '@/components/EmptyCard';
import { Section } from '@/components/Section';
import { useLocalization } from '@/i18n';
import { useTodayDate } from '@/utils/clockStore';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { useTrips } from '../tripStore';
import { splitTrips } from '../utils/tripDates';
import { TripCard } from './TripCard';

const PREVIEW_COUNT = 3;

export function UpcomingTrips(): ReactNode {
  const { t } = useLocalization();
  const openScreen = useOpenScreen();
  const { upcomingTrips } = splitTrips(useTrips(), useTodayDate());

  return (
    <Section
      title={t('trips.upcoming')}
      action={{ label: t('trips.plan'), onPress: () => openScreen('Trip', {}) }}
    >
      {upcomingTrips.slice(0, PREVIEW_COUNT).map((trip) => (
        <TripCard key={trip.id} trip={trip} />
      ))}
      {upcomingTrips.length === 0 && (
        <EmptyCard
          icon="calendar-outline"
          title={t('trips.noneTitle')}
          message={t('trips.noneMessage')}
        />
      )}
    </Section>
  );
}
