import { useBrandStore } from '@/features/brands/brandStore';
import { loadCatalogue } from '@/features/catalogue/catalogueStore';
import { useViewedCentreStore } from '@/features/catalogue/viewedCentreStore';
import { useFavouriteCentreStore } from '@/features/centres/favouriteCentreStore';
import { useSavedOfferStore } from '@/features/offers/savedOfferStore';
import { usePushStore } from '@/features/push/pushStore';
import { useScheduleStore } from '@/features/reminders/reminderStore';
import { useSettingsStore } from '@/features/settings/settingsStore';
import { useTaxFreeStore } from '@/features/tax-free/taxFreeStore';
import { useTripStore } from '@/features/trips/tripStore';

const PERSISTED_STORES = [
  useBrandStore,
  useFavouriteCentreStore,
  usePushStore,
  useSavedOfferStore,
  useScheduleStore,
  useSettingsStore,
  useTaxFreeStore,
  useTripStore,
  useViewedCentreStore,
];

/**
 * Resolves to false if a store could not be read. The app must not render then, because a change to
 * an unhydrated store overwrites its stored state.
 */
export async function loadStoredData(): Promise<boolean> {
  await Promise.all([
    loadCatalogue(),
    ...PERSISTED_STORES.map((store) => store.persist.rehydrate()),
  ]);
  return PERSISTED_STORES.every((store) => store.persist.hasHydrated());
}
