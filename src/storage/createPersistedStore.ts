import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { FORMAT_VERSION, migrateStoredState } from './migrations';
import { readStoredState } from './readStoredState';
import { writeValue } from './writeValue';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

/** Creates a store that mirrors its state to AsyncStorage. `loadStoredData` hydrates it. */
export function createPersistedStore<State extends object>(
  storageKey: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: FORMAT_VERSION,
      skipHydration: true,
      migrate: (state, version) => migrateStoredState(storageKey, state, version) as State,
      storage: {
        getItem: (key) => readStoredState(key, initialState),
        setItem: (key, value) => writeValue(key, JSON.stringify(value)),
        removeItem: (key) => AsyncStorage.removeItem(key),
      },
    }),
  );
}
