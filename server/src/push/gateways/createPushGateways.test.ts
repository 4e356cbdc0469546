import { exportPKCS8, generateKeyPair } from 'jose';
import { describe, expect } from 'vitest';

import { it } from '../../../test/fixtures.ts';
import { parseEnv } from '../../env.ts';
import { readApnsConfig, readFcmConfig } from './createPushGateways.ts';

const buildEnv = (variables) =>
  parseEnv({ DATABASE_URL: 'postgres://localhost/unused', ...variables });

async function generatePrivateKeyPem(algorithm) {
  const { privateKey } = await generateKeyPair(algorithm, { extractable: true });
  return exportPKCS8(privateKey);
}

describe('readApnsConfig', () => {
  const identifiers = {
    APNS_KEY_ID: 'KEY1',
    APNS_TEAM_ID: 'TEAM1',
    APNS_BUNDLE_ID: 'com.example.tagtrip',
  };

  it.for([
    [undefined, 'https://api.push.apple.com'],
    ['sandbox', 'https://api.sandbox.push.apple.com'],
  ])(
    'configures APNS_ENVIRONMENT %s as %s',
    async ([environment, origin], { writeTemporaryFile }) => {
      const keyPath = await writeTemporaryFile('key.p8', await generatePrivateKeyPem('ES256'));

      const config = await readApnsConfig(
        buildEnv({ ...identifiers, APNS_KEY_FILE: keyPath, APNS_ENVIRONMENT: environment }),
      );

      expect(config).toMatchObject({
        origin,
        keyId: 'KEY1',
        teamId: 'TEAM1',
        bundleId: 'com.example.tagtrip',
      });
    },
  );

  it('names the variables that incomplete credentials lack', async () => {
    const env = buildEnv({ APNS_KEY_ID: 'KEY1', APNS_TEAM_ID: 'TEAM1' });

    await expect(readApnsConfig(env)).rejects.toThrow('lack APNS_KEY_FILE, APNS_BUNDLE_ID');
  });

  it('names the variable of a file that holds no key', async ({ writeTemporaryFile }) => {
    const env = buildEnv({
      ...identifiers,
      APNS_KEY_FILE: await writeTemporaryFile('key.p8', 'text'),
    });

    await expect(readApnsConfig(env)).rejects.toThrow('APNS_KEY_FILE: cannot use');
  });
});

describe('readFcmConfig', () => {
  it('reads a service account key', async ({ writeTemporaryFile }) => {
    const account = {
      type: 'service_account',
      project_id: 'tagtrip',
      client_email: 'push@example.com',
      private_key: await generatePrivateKeyPem('RS256'),
      token_uri: 'https://example.com/token',
    };
    const filePath = await writeTemporaryFile('account.json', JSON.stringify(account));

    const config = await readFcmConfig(buildEnv({ FCM_SERVICE_ACCOUNT_FILE: filePath }));

    expect(config).toMatchObject({
      projectId: 'tagtrip',
      clientEmail: 'push@example.com',
      tokenUri: 'https://example.com/token',
    });
  });

  it('names a field that the file lacks', async ({ writeTemporaryFile }) => {
    const env = buildEnv({
      FCM_SERVICE_ACCOUNT_FILE: await writeTemporaryFile('google-services.json', '{}'),
    });

    await expect(readFcmConfig(env)).rejects.toThrow(/FCM_SERVICE_ACCOUNT_FILE.*private_key/);
  });

  it('does not quote a malformed file', async ({ writeTemporaryFile }) => {
    const filePath = await writeTemporaryFile('account.json', '{"private_key": secret}');

    await expect(readFcmConfig(buildEnv({ FCM_SERVICE_ACCOUNT_FILE: filePath }))).rejects.toThrow(
      /account.json \(invalid JSON\)$/,
    );
  });
});
