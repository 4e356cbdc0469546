import AsyncStorage from '@react-native-async-storage/async-storage';

import { useStorageStatusStore } from './storageStatusStore';

/** Resolves to false if the write failed. The value then stays in memory for `flushWrites`. */
export async function writeValue(key: string, json: string): Promise<boolean> {
  useStorageStatusStore.setState((state) => ({
    unwrittenValues: { ...state.unwrittenValues, [key]: json },
  }));

  try {
    await AsyncStorage.setItem(key, json);
  } catch {
    useStorageStatusStore.setState({ hasFailedWrite: true });
    return false;
  }

  useStorageStatusStore.setState((state) => {
    const { [key]: latestJson, ...unwrittenValues } = state.unwrittenValues;
    if (latestJson !== json) return state;
    const hasUnwrittenValues = Object.keys(unwrittenValues).length > 0;
    return { unwrittenValues, hasFailedWrite: state.hasFailedWrite && hasUnwrittenValues };
  });
  return true;
}

/** Writes each unwritten value again. Resolves to true if storage then holds every change. */
export async function flushWrites(): Promise<boolean> {
  const entries = Object.entries(useStorageStatusStore.getState().unwrittenValues);
  const results = await Promise.all(entries.map(([key, json]) => writeValue(key, json)));
  return results.every(Boolean);
}
