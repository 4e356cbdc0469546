import { readFile } from 'node:fs/promises';

import { importPKCS8 } from 'jose';
import type { Logger } from 'pino';
import type { Dispatcher } from 'undici';
import { z } from 'zod';

import type { Env } from '../../env.ts';
import { describeIssues, getErrorMessage, OperatorError } from '../../errors.ts';
import { APNS_ORIGINS, createApnsGateway, type ApnsConfig } from './apns.ts';
import { createFcmGateway, FCM_ORIGIN, type FcmConfig } from './fcm.ts';
import type { PushGateways } from './types.ts';

const APNS_VARIABLES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url({ protocol: /^https$/ }),
});

function describeCredentialsError(error: unknown): string {
  // The message of a JSON.parse error quotes the file, which holds a private key.
  if (error instanceof SyntaxError) return 'invalid JSON';
  return error instanceof z.ZodError ? describeIssues(error).join('; ') : getErrorMessage(error);
}

async function readCredentialsFile<Credentials>(
  variableName: keyof Env,
  filePath: string,
  parseText: (text: string) => Promise<Credentials>,
): Promise<Credentials> {
  try {
    return await parseText(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new OperatorError(
      `${variableName}: cannot use ${filePath} (${describeCredentialsError(error)})`,
    );
  }
}

export async function readApnsConfig(env: Env): Promise<ApnsConfig | undefined> {
  if (!env.APNS_KEY_FILE || !env.APNS_KEY_ID || !env.APNS_TEAM_ID || !env.APNS_BUNDLE_ID) {
    const missingVariables = APNS_VARIABLES.filter((name) => !env[name]);
    if (missingVariables.length === APNS_VARIABLES.length) return undefined;
    throw new OperatorError(`The APNs credentials lack ${missingVariables.join(', ')}`);
  }
  return {
    origin: APNS_ORIGINS[env.APNS_ENVIRONMENT],
    privateKey: await readCredentialsFile('APNS_KEY_FILE', env.APNS_KEY_FILE, (text) =>
      importPKCS8(text, 'ES256'),
    ),
    keyId: env.APNS_KEY_ID,
    teamId: env.APNS_TEAM_ID,
    bundleId: env.APNS_BUNDLE_ID,
  };
}

export async function readFcmConfig(env: Env): Promise<FcmConfig | undefined> {
  const filePath = env.FCM_SERVICE_ACCOUNT_FILE;
  if (!filePath) return undefined;
  return readCredentialsFile('FCM_SERVICE_ACCOUNT_FILE', filePath, async (text) => {
    const account = serviceAccountSchema.parse(JSON.parse(text));
    return {
      origin: FCM_ORIGIN,
      privateKey: await importPKCS8(account.private_key, 'RS256'),
      projectId: account.project_id,
      clientEmail: account.client_email,
      tokenUri: account.token_uri,
    };
  });
}

/** Creates a gateway for each platform that has credentials, and warns about the others. */
export async function createPushGateways(
  env: Env,
  dispatcher: Dispatcher,
  logger: Logger,
): Promise<PushGateways> {
  const apnsConfig = await readApnsConfig(env);
  const fcmConfig = await readFcmConfig(env);
  if (!apnsConfig) logger.warn('iOS push is off: APNS_KEY_FILE is not set');
  if (!fcmConfig) logger.warn('Android push is off: FCM_SERVICE_ACCOUNT_FILE is not set');
  return {
    ios: apnsConfig && createApnsGateway(apnsConfig, dispatcher),
    android: fcmConfig && createFcmGateway(fcmConfig, dispatcher),
  };
}
