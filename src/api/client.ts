import { create } from 'axios';

import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

type PushSubscription =
  paths['/push/subscriptions']['post']['requestBody']['content']['application/json'];

export interface ApiClient {
  /** Resolves to the unvalidated body, because a captive portal also answers with status 200. */
  fetchFeed: (since: string | null) => Promise<unknown>;
  createPushSubscription: (installId: string, subscription: PushSubscription) => Promise<void>;
  deletePushSubscription: (installId: string, brandId: string) => Promise<void>;
}

export function createApiClient(baseUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  const http = create({ baseURL: baseUrl, timeout: timeoutMs });

  return {
    async fetchFeed(since) {
      const response = await http.get<unknown>('/catalogue', { params: { since } });
      return response.data;
    },
    async createPushSubscription(installId, subscription) {
      await http.post('/push/subscriptions', subscription, {
        headers: { 'X-Install-Id': installId },
      });
    },
    async deletePushSubscription(installId, brandId) {
      await http.delete(`/push/subscriptions/${encodeURIComponent(brandId)}`, {
        headers: { 'X-Install-Id': installId },
      });
    },
  };
}
