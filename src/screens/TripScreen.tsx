import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { useCatalogue } from '@/features/catalogue/catalogueStore';
import { PastTrip } from '@/features/trips/components/PastTrip';
import { TripEditor } from '@/features/trips/components/TripEditor';
import { findTrip } from '@/features/trips/tripStore';
import {
  getNewTripValues,
  getRepeatedTripValues,
  getTripValues,
} from '@/features/trips/utils/tripValues';
import { readClock } from '@/utils/clockStore';

import type { ScreenProps } from './params';

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactNode {
  const { tripId, centreId = '', repeatedTripId } = route.params;
  const centre = useCatalogue().centres.get(centreId);

  // Read once, so that neither midnight nor a deletion replaces the screen while it is open.
  const [{ trip, repeatedTrip, todayDate, newTripId }] = useState(() => ({
    trip: findTrip(tripId),
    repeatedTrip: findTrip(repeatedTripId),
    todayDate: readClock().todayDate,
    newTripId: randomUUID(),
  }));

  if (trip && trip.date < todayDate) return <PastTrip trip={trip} />;
  if (trip) return <TripEditor tripId={trip.id} initialValues={getTripValues(trip)} />;

  const values = repeatedTrip ? getRepeatedTripValues(repeatedTrip) : getNewTripValues(centre);
  return <TripEditor tripId={newTripId} initialValues={values} />;
}
