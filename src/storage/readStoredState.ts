import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StorageValue } from 'zustand/middleware';

import { isRecord, isRecordList, parseJson } from '@/utils/json';

import { FORMAT_VERSION } from './migrations';
import { useStorageStatusStore } from './storageStatusStore';

/**
 * Rejects if the value cannot be read, which leaves its store unhydrated. A corrupt value moves to
 * a key of its own before its store starts empty, so no later write destroys it.
 */
export async function readStoredState<State extends object>(
  key: string,
  initialState: State,
): Promise<StorageValue<State> | null> {
  const json = await AsyncStorage.getItem(key).catch(() => AsyncStorage.getItem(key));
  if (json === null) return null;

  const storedValue = parseStoredValue(json, initialState);
  if (storedValue) return storedValue;

  await AsyncStorage.setItem(`corrupt:${key}:${Date.now()}`, json);
  await AsyncStorage.removeItem(key);
  useStorageStatusStore.setState({ hasCorruptValue: true });
  return null;
}

function parseStoredValue<State extends object>(
  json: string,
  initialState: State,
): StorageValue<State> | null {
  const storedValue = parseJson(json);
  if (!isRecord(storedValue)) return null;

  const { state, version } = storedValue;
  if (!isRecord(state) || typeof version !== 'number') return null;

  const hasInvalidList = Object.entries(initialState).some(
    ([field, initialValue]) => Array.isArray(initialValue) && !isRecordList(state[field]),
  );
  if (version === FORMAT_VERSION && hasInvalidList) return null;
  return { state: state as State, version };
}
