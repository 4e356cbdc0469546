import { create } from 'zustand';

import type { Coordinates, LocationFailure, LocationService } from '@/services/types';

interface NearMeState {
  position: Coordinates | null;
  failure: LocationFailure | null;
  isLocating: boolean;
}

const OFF_STATE: NearMeState = { position: null, failure: null, isLocating: false };

/** Held in memory only: the position must never be stored, logged or sent. */
export const useNearMeStore = create<NearMeState>()(() => OFF_STATE);

export function usePosition(): Coordinates | null {
  return useNearMeStore((state) => state.position);
}

export async function toggleNearMe(location: LocationService): Promise<void> {
  const { position, isLocating } = useNearMeStore.getState();
  if (isLocating) return;
  if (position) return useNearMeStore.setState(OFF_STATE);

  useNearMeStore.setState({ failure: null, isLocating: true });
  const result = await location.getApproximatePosition();
  useNearMeStore.setState({ ...OFF_STATE, ...result });
}

export function dismissNearMeFailure(): void {
  useNearMeStore.setState({ failure: null });
}
