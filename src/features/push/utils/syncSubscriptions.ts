import type { Language } from '@/i18n/languages';
import type { PushService } from '@/services/types';

import {
  getOrCreateInstallId,
  removeSubscription,
  upsertSubscription,
  usePushStore,
  type PushSyncResult,
} from '../pushStore';

/**
 * Makes the server's subscriptions equal to `brandIds`. Each request is recorded as unconfirmed
 * before it is sent, so the next call repeats or reverses one whose response was lost.
 */
export async function syncSubscriptions(
  push: PushService,
  brandIds: string[],
  language: Language,
): Promise<PushSyncResult> {
  const { subscriptions } = usePushStore.getState();
  if (brandIds.length === 0 && subscriptions.length === 0) return 'synced';

  const token = await push.register(getOrCreateInstallId()).catch(() => null);

  for (const { brandId } of subscriptions) {
    if (brandIds.includes(brandId)) continue;
    upsertSubscription({ brandId, confirmed: null });
    await push.unsubscribe(brandId);
    removeSubscription(brandId);
  }

  for (const brandId of brandIds) {
    if (token === null) return 'registrationFailed';
    const confirmed = subscriptions.find((item) => item.brandId === brandId)?.confirmed;
    if (confirmed?.token === token && confirmed.language === language) continue;

    upsertSubscription({ brandId, confirmed: null });
    await push.subscribe(brandId, language);
    upsertSubscription({ brandId, confirmed: { token, language } });
  }
  return 'synced';
}
