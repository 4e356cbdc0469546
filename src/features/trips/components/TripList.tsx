import type { ReactNode } from 'react';
import { SectionList } from 'react-native';

import { Button } from '@/components/Button';
import { ListSeparator } from '@/components/ListSeparator';
import { ScreenState } from '@/components/ScreenState';
import { Section } from '@/components/Section';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { useTodayDate } from '@/utils/clockStore';
import { useOpenScreen } from '@/utils/useOpenScreen';

import { useTrips } from '../tripStore';
import { splitTrips } from '../utils/tripDates';
import { TripCard } from './TripCard';

export function TripList(): ReactNode {
  const { t } = useLocalization();
  const openScreen = useOpenScreen();
  const { upcomingTrips, pastTrips } = splitTrips(useTrips(), useTodayDate());
  const planAction = { label: t('trips.plan'), onPress: () => openScreen('Trip', {}) };
  const sections = [
    { title: t('trips.upcoming'), data: upcomingTrips },
    { title: t('trips.past'), data: pastTrips },
  ].filter((section) => section.data.length > 0);

  if (sections.length === 0) {
    return (
      <ScreenState
        icon="calendar-outline"
        title={t('trips.noneTitle')}
        message={t('trips.noneMessage')}
        action={planAction}
      />
    );
  }

  return (
    <SectionList
      sections={sections}
      keyExtractor={(trip) => trip.id}
      renderItem={({ item }) => <TripCard trip={item} />}
      renderSectionHeader={({ section }) => (
        <>
          <ListSeparator />
          <Section title={section.title} />
        </>
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={<Button {...planAction} variant="tonal" icon="add" />}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={layout.listContent}
    />
  );
}
