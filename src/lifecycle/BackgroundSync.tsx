import { useMemo } from 'react';

import { useVisitRepair } from '@/features/brands/hooks/useVisitRepair';
import { useCatalogueSync } from '@/features/catalogue/hooks/useCatalogueSync';
import { usePermissionSync } from '@/features/notifications/hooks/usePermissionSync';
import { useSavedOfferSync } from '@/features/offers/hooks/useSavedOfferSync';
import { useSavedOffers } from '@/features/offers/savedOfferStore';
import { buildOfferReminder } from '@/features/offers/utils/offerReminders';
import { usePushSync } from '@/features/push/hooks/usePushSync';
import { useReminderContext } from '@/features/reminders/hooks/useReminderContext';
import { useReminderSync } from '@/features/reminders/hooks/useReminderSync';
import type { Reminder } from '@/features/reminders/types';
import { useTrips } from '@/features/trips/tripStore';
import { buildTripReminder } from '@/features/trips/utils/tripReminders';

function useExpectedReminders(): Reminder[] {
  const trips = useTrips();
  const savedOffers = useSavedOffers();
  const context = useReminderContext();

  return useMemo(
    () => [
      ...trips.flatMap((trip) => buildTripReminder(trip, context) ?? []),
      ...savedOffers.flatMap((savedOffer) => buildOfferReminder(savedOffer, context) ?? []),
    ],
    [trips, savedOffers, context],
  );
}

/** Keeps the catalogue, the OS schedule and the push subscriptions in step with the stores. */
export function BackgroundSync(): null {
  useCatalogueSync();
  useSavedOfferSync();
  useVisitRepair();
  usePermissionSync();
  useReminderSync(useExpectedReminders());
  usePushSync();
  return null;
}
