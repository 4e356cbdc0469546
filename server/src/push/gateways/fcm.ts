import { SignJWT, type CryptoKey } from 'jose';
import type { Dispatcher } from 'undici';
import { z } from 'zod';

import { createAuthTokenCache, type AuthToken } from './authTokenCache.ts';
import { classifyFailure, sendPostRequest } from './http.ts';
import type { PushGateway, PushMessage } from './types.ts';

export const FCM_ORIGIN = 'https://fcm.googleapis.com';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ACCESS_TOKEN_REFRESH_MARGIN_MS = 5 * 60_000;
const ANDROID_CHANNEL_ID = 'new-offers';

export interface FcmConfig {
  origin: string;
  privateKey: CryptoKey;
  projectId: string;
  clientEmail: string;
  tokenUri: string;
}

const accessTokenBodySchema = z.object({ access_token: z.string(), expires_in: z.number() });
const oauthErrorBodySchema = z.object({ error: z.string() }).catch({ error: 'unknown' });

const errorBodySchema = z
  .object({
    error: z.object({
      status: z.string(),
      details: z.array(z.object({ errorCode: z.string().optional() })).optional(),
    }),
  })
  .catch({ error: { status: 'UNKNOWN' } });

async function fetchAccessToken(config: FcmConfig, dispatcher: Dispatcher): Promise<AuthToken> {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(config.clientEmail)
    .setAudience(config.tokenUri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(config.privateKey);
  const form = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const response = await sendPostRequest(
    dispatcher,
    config.tokenUri,
    { 'content-type': 'application/x-www-form-urlencoded' },
    form.toString(),
  );
  if (response.statusCode !== 200) {
    const { error } = oauthErrorBodySchema.parse(response.json);
    throw new Error(`FCM token_uri answered ${response.statusCode} ${error}`);
  }

  const body = accessTokenBodySchema.parse(response.json);
  const refreshAtMs = Date.now() + body.expires_in * 1000 - ACCESS_TOKEN_REFRESH_MARGIN_MS;
  return { value: body.access_token, refreshAtMs };
}

function buildPayload(token: string, { title, body, data }: PushMessage): string {
  return JSON.stringify({
    message: {
      token,
      notification: { title, body },
      android: { notification: { channel_id: ANDROID_CHANNEL_ID } },
      // After a tap on a notification that Android displayed, expo-notifications reads only these.
      data: { title, message: body, channelId: ANDROID_CHANNEL_ID, body: JSON.stringify(data) },
    },
  });
}

function getErrorCode(json: unknown): string {
  const { error } = errorBodySchema.parse(json);
  return error.details?.find((detail) => detail.errorCode)?.errorCode ?? error.status;
}

export function createFcmGateway(config: FcmConfig, dispatcher: Dispatcher): PushGateway {
  const accessTokens = createAuthTokenCache(() => fetchAccessToken(config, dispatcher));

  return {
    async sendMessage(token, message) {
      const requestedAt = new Date();
      const accessToken = await accessTokens.getToken();
      const response = await sendPostRequest(
        dispatcher,
        `${config.origin}/v1/projects/${config.projectId}/messages:send`,
        { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        buildPayload(token, message),
      );
      if (response.statusCode === 200) return { status: 'sent' };

      // A 404 alone does not identify a dead token, because a wrong project id also causes it.
      const errorCode = getErrorCode(response.json);
      if (errorCode === 'UNREGISTERED')
        return { status: 'unregistered', unregisteredAt: requestedAt };
      if (errorCode === 'UNAUTHENTICATED') accessTokens.invalidateToken(accessToken);
      return classifyFailure(response, `FCM ${response.statusCode} ${errorCode}`);
    },
  };
}
