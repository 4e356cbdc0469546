import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ApiClient } from '@/api/client';
import { awaitWithTimeout } from '@/utils/async';

import { parsePushPayload } from '../notificationPayloads';
import type { PushService } from '../types';
import { subscribeToResponses } from './notificationResponses';

// iOS never answers a token request while APNs is unreachable.
const TOKEN_TIMEOUT_MS = 15_000;

export function createPushService(api: ApiClient): PushService {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  let installId: string | undefined;
  let token: string | undefined;

  return {
    async register(newInstallId) {
      installId = newInstallId;
      const tokenRequest = Notifications.getDevicePushTokenAsync();
      token = String((await awaitWithTimeout(tokenRequest, TOKEN_TIMEOUT_MS)).data);
      return token;
    },
    async subscribe(brandId, language) {
      if (!installId || !token) throw new Error('subscribe requires a successful register call');
      await api.createPushSubscription(installId, { brandId, token, platform, language });
    },
    async unsubscribe(brandId) {
      if (!installId) throw new Error('unsubscribe requires an earlier register call');
      await api.deletePushSubscription(installId, brandId);
    },
    onOpen: (handler) => subscribeToResponses(parsePushPayload, handler),
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(({ data }) => handler(String(data)));
      return () => subscription.remove();
    },
  };
}
