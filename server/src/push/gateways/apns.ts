import { SignJWT, type CryptoKey } from 'jose';
import type { Dispatcher } from 'undici';
import { z } from 'zod';

import { createAuthTokenCache, type AuthToken } from './authTokenCache.ts';
import { classifyFailure, sendPostRequest } from './http.ts';
import type { PushGateway, PushMessage } from './types.ts';

export const APNS_ORIGINS = {
  production: 'https://api.push.apple.com',
  sandbox: 'https://api.sandbox.push.apple.com',
};

// APNs refuses a token that is older than 60 minutes or replaces another within 20 minutes.
const PROVIDER_TOKEN_REUSE_MS = 40 * 60_000;

export interface ApnsConfig {
  origin: string;
  privateKey: CryptoKey;
  keyId: string;
  teamId: string;
  bundleId: string;
}

const errorBodySchema = z
  .object({ reason: z.string(), timestamp: z.number().optional() })
  .catch({ reason: 'Unknown' });

async function createProviderToken({ privateKey, keyId, teamId }: ApnsConfig): Promise<AuthToken> {
  const value = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setIssuedAt()
    .sign(privateKey);
  return { value, refreshAtMs: Date.now() + PROVIDER_TOKEN_REUSE_MS };
}

function buildPayload({ title, body, data }: PushMessage): string {
  // expo-notifications reads a remote notification's data from the top-level `body` key.
  return JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: data });
}

export function createApnsGateway(config: ApnsConfig, dispatcher: Dispatcher): PushGateway {
  const providerTokens = createAuthTokenCache(() => createProviderToken(config));

  return {
    async sendMessage(token, message) {
      const requestedAtMs = Date.now();
      const providerToken = await providerTokens.getToken();
      const response = await sendPostRequest(
        dispatcher,
        `${config.origin}/3/device/${token}`,
        {
          authorization: `bearer ${providerToken}`,
          'apns-topic': config.bundleId,
          'apns-push-type': 'alert',
        },
        buildPayload(message),
      );
      if (response.statusCode === 200) return { status: 'sent' };

      const { reason, timestamp } = errorBodySchema.parse(response.json);
      if (response.statusCode === 410) {
        return { status: 'unregistered', unregisteredAt: new Date(timestamp ?? requestedAtMs) };
      }
      const description = `APNs ${response.statusCode} ${reason}`;
      if (reason === 'ExpiredProviderToken') {
        providerTokens.invalidateToken(providerToken);
        return { status: 'retryable', reason: description };
      }
      // BadDeviceToken does not delete the token, because a wrong APNS_ENVIRONMENT also causes it.
      return classifyFailure(response, description);
    },
  };
}
