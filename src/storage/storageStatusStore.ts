import { create } from 'zustand';

interface StorageStatusState {
  /** The latest JSON of each key whose write is in progress or has failed. */
  unwrittenValues: Record<string, string>;
  hasFailedWrite: boolean;
  hasCorruptValue: boolean;
}

export const useStorageStatusStore = create<StorageStatusState>()(() => ({
  unwrittenValues: {},
  hasFailedWrite: false,
  hasCorruptValue: false,
}));
