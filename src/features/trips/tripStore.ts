import { createPersistedStore } from '@/storage/createPersistedStore';
import { upsertBy } from '@/utils/collections';

export interface TripBrand {
  brandId: string;
  brandName: string;
  checked: boolean;
}

/** The fields that the editor changes. `centreId` and `date` are empty until chosen. */
export interface TripValues {
  centreId: string;
  centreName: string;
  date: string;
  notes: string;
  remindDayBefore: boolean;
  brands: TripBrand[];
}

export interface Trip extends TripValues {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export const useTripStore = createPersistedStore<{ trips: Trip[] }>('user:trips', { trips: [] });

export function useTrips(): Trip[] {
  return useTripStore((state) => state.trips);
}

export function findTrip(tripId: string | undefined): Trip | undefined {
  return useTripStore.getState().trips.find((trip) => trip.id === tripId);
}

export function saveTrip(id: string, values: TripValues): void {
  const updatedAt = new Date().toISOString();
  const trip = { ...values, id, createdAt: findTrip(id)?.createdAt ?? updatedAt, updatedAt };
  useTripStore.setState(({ trips }) => ({ trips: upsertBy(trips, trip, 'id') }));
}

export function deleteTrip(tripId: string): void {
  useTripStore.setState(({ trips }) => ({ trips: trips.filter((trip) => trip.id !== tripId) }));
}

/** Does nothing unless the saved trip has the brand on its checklist. */
export function updateTripBrand(tripId: string, tripBrand: TripBrand): void {
  const trip = findTrip(tripId);
  if (!trip?.brands.some(({ brandId }) => brandId === tripBrand.brandId)) return;
  saveTrip(tripId, { ...trip, brands: upsertBy(trip.brands, tripBrand, 'brandId') });
}
