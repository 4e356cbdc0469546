import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { Language } from '@/i18n/languages';
import { createPersistedStore } from '@/storage/createPersistedStore';
import { upsertBy } from '@/utils/collections';

interface Subscription {
  brandId: string;
  /** What the server last confirmed. Null after a request whose outcome is unknown. */
  confirmed: { token: string; language: Language } | null;
}

interface PushState {
  /** Null until the user turns on notifications for a brand. */
  installId: string | null;
  /** Every subscription that the server may hold. */
  subscriptions: Subscription[];
}

export const usePushStore = createPersistedStore<PushState>('user:push', {
  installId: null,
  subscriptions: [],
});

export type PushSyncResult = 'synced' | 'registrationFailed' | 'requestFailed';

interface PushSyncState {
  result: PushSyncResult | null;
  retryCount: number;
}

export const usePushSyncStore = create<PushSyncState>()(() => ({
  result: null,
  retryCount: 0,
}));

export function retryPushSync(): void {
  usePushSyncStore.setState((state) => ({ result: null, retryCount: state.retryCount + 1 }));
}

export function getOrCreateInstallId(): string {
  const storedId = usePushStore.getState().installId;
  if (storedId) return storedId;

  const installId = randomUUID();
  usePushStore.setState({ installId });
  return installId;
}

export function upsertSubscription(subscription: Subscription): void {
  usePushStore.setState(({ subscriptions }) => ({
    subscriptions: upsertBy(subscriptions, subscription, 'brandId'),
  }));
}

export function removeSubscription(brandId: string): void {
  usePushStore.setState(({ subscriptions }) => ({
    subscriptions: subscriptions.filter((item) => item.brandId !== brandId),
  }));
}
