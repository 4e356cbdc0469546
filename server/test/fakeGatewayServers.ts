import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { generateKeyPair, jwtVerify } from 'jose';
import { generate as generateCertificate } from 'selfsigned';
import type { Agent } from 'undici';

import { createApnsGateway } from '../src/push/gateways/apns.ts';
import { createFcmGateway } from '../src/push/gateways/fcm.ts';
import { createGatewayAgent } from '../src/push/gateways/http.ts';
import type { PushGateway } from '../src/push/gateways/types.ts';

interface FakeRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

interface FakeResponse {
  statusCode: number;
  headers?: Record<string, string>;
  body?: object | string;
}

interface FakeServer {
  origin: string;
  /** Trusts the server's self-signed certificate. */
  agent: Agent;
  requests: FakeRequest[];
  stopServer: () => Promise<void>;
}

export interface FakeGatewayServer extends FakeServer {
  /** The real client, configured for this server. */
  gateway: PushGateway;
  /** The responses to the next authenticated messages. Once it is empty, messages succeed. */
  responseQueue: FakeResponse[];
}

/** Starts a loopback server that speaks only HTTP/2 over TLS. */
async function startFakeServer(
  handleRequest: (request: FakeRequest) => Promise<FakeResponse>,
  authenticationFailure: FakeResponse,
): Promise<FakeServer> {
  const { private: key, cert } = await generateCertificate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const requests: FakeRequest[] = [];
  const server = createSecureServer({ key, cert }, async (incoming, outgoing) => {
    const request = { path: incoming.url, headers: incoming.headers, body: await text(incoming) };
    requests.push(request);
    const {
      statusCode,
      headers,
      body = '',
    } = await handleRequest(request).catch(() => authenticationFailure);
    outgoing
      .writeHead(statusCode, headers)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const agent = createGatewayAgent({ connect: { ca: cert } });
  return {
    origin: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    agent,
    requests,
    async stopServer() {
      await agent.destroy();
      server.close();
    },
  };
}

export async function startFakeApns(configOverrides = {}): Promise<FakeGatewayServer> {
  const { privateKey, publicKey } = await generateKeyPair('ES256');
  const responseQueue: FakeResponse[] = [];
  const server = await startFakeServer(
    async ({ headers }) => {
      const jwt = String(headers.authorization).replace(/^bearer /, '');
      const { protectedHeader } = await jwtVerify(jwt, publicKey, {
        issuer: 'TEAM1',
        maxTokenAge: '1h',
      });
      assert.equal(protectedHeader.kid, 'KEY1');
      return responseQueue.shift() ?? { statusCode: 200 };
    },
    { statusCode: 403, body: { reason: 'InvalidProviderToken' } },
  );

  const config = {
    origin: server.origin,
    privateKey,
    keyId: 'KEY1',
    teamId: 'TEAM1',
    bundleId: 'com.example.tagtrip',
    ...configOverrides,
  };
  return { ...server, responseQueue, gateway: createApnsGateway(config, server.agent) };
}

export async function startFakeFcm(configOverrides = {}): Promise<FakeGatewayServer> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const responseQueue: FakeResponse[] = [];

  async function issueAccessToken({ headers, body }: FakeRequest): Promise<FakeResponse> {
    const form = new URLSearchParams(body);
    assert.equal(form.get('grant_type'), 'urn:ietf:params:oauth:grant-type:jwt-bearer');
    const { payload } = await jwtVerify(String(form.get('assertion')), publicKey, {
      issuer: 'push@example.com',
      audience: `https://${headers[':authority']}/token`,
      requiredClaims: ['iat', 'exp'],
    });
    assert.equal(payload.scope, 'https://www.googleapis.com/auth/firebase.messaging');
    return { statusCode: 200, body: { access_token: 'access-token', expires_in: 3599 } };
  }

  const server = await startFakeServer(
    async (request) => {
      if (request.path === '/token') return issueAccessToken(request);
      if (request.headers.authorization !== 'Bearer access-token') {
        return { statusCode: 401, body: { error: { status: 'UNAUTHENTICATED' } } };
      }
      return (
        responseQueue.shift() ?? { statusCode: 200, body: { name: 'projects/tagtrip/messages/1' } }
      );
    },
    { statusCode: 400, body: { error: 'invalid_grant' } },
  );

  const config = {
    origin: server.origin,
    privateKey,
    projectId: 'tagtrip',
    clientEmail: 'push@example.com',
    tokenUri: `${server.origin}/token`,
    ...configOverrides,
  };
  return { ...server, responseQueue, gateway: createFcmGateway(config, server.agent) };
}
