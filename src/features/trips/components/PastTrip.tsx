import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { useLocalization } from '@/i18n';
import { layout } from '@/theme';
import { useTodayDate } from '@/utils/clockStore';
import { useOpenScreen } from '@/utils/useOpenScreen';

import type { Trip } from '../tripStore';
import { describeRelativeDate } from '../utils/tripDates';
import { ChecklistRow } from './ChecklistRow';
import { DeleteTripButton } from './DeleteTripButton';

export function PastTrip({ trip }: { trip: Trip }): ReactNode {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const todayDate = useTodayDate();

  function planAgain(): void {
    navigation.dispatch(StackActions.replace('Trip', { repeatedTripId: trip.id }));
  }

  return (
    <StackScreen
      title={t('trips.pastTrip')}
      action={<DeleteTripButton tripId={trip.id} onDeleted={() => navigation.goBack()} />}
      footer={<Button icon="repeat" label={t('trips.planAgain')} onPress={planAgain} />}
    >
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <RowGroup>
          <ListRow
            leading={<IconTile icon="storefront-outline" />}
            title={trip.centreName}
            onPress={() => openScreen('CentreDetail', { centreId: trip.centreId })}
          />
          <ListRow
            leading={<IconTile icon="calendar-outline" />}
            title={formatDate(trip.date, 'longYear')}
            subtitle={describeRelativeDate(trip.date, todayDate, localization)}
          />
        </RowGroup>
        {trip.brands.length > 0 && (
          <Section title={t('favorites.brands')}>
            <RowGroup>
              {trip.brands.map((tripBrand) => (
                <ChecklistRow key={tripBrand.brandId} tripBrand={tripBrand} />
              ))}
            </RowGroup>
          </Section>
        )}
        {trip.notes !== '' && (
          <Section title={t('trips.notes')}>
            <Card isPadded>
              <AppText selectable>{trip.notes}</AppText>
            </Card>
          </Section>
        )}
      </ScrollView>
    </StackScreen>
  );
}
