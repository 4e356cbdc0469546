import { createPersistedStore } from '@/storage/createPersistedStore';

export const useTaxFreeStore = createPersistedStore<{ lastCountryCode: string | null }>(
  'user:taxFree',
  { lastCountryCode: null },
);
