import { Agent, request, type Dispatcher } from 'undici';

import type { SendResult } from './types.ts';

const REQUEST_TIMEOUT_MS = 10_000;
// undici sends one POST at a time per connection, so this is also the request concurrency.
const CONNECTIONS_PER_ORIGIN = 25;

export interface GatewayResponse {
  statusCode: number;
  retryAfterMs: number | undefined;
  /** Undefined if the body is empty or not JSON, as a load balancer's error page is. */
  json: unknown;
}

export function createGatewayAgent(options?: Agent.Options): Agent {
  return new Agent({
    // APNs speaks only HTTP/2.
    allowH2: true,
    connections: CONNECTIONS_PER_ORIGIN,
    headersTimeout: REQUEST_TIMEOUT_MS,
    bodyTimeout: REQUEST_TIMEOUT_MS,
    ...options,
  });
}

/** The header holds a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | string[] | undefined): number | undefined {
  if (typeof header !== 'string') return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? undefined : delayMs;
}

export async function sendPostRequest(
  dispatcher: Dispatcher,
  url: string,
  headers: Record<string, string>,
  body: string,
): Promise<GatewayResponse> {
  const response = await request(url, { dispatcher, method: 'POST', headers, body });
  return {
    statusCode: response.statusCode,
    retryAfterMs: parseRetryAfterMs(response.headers['retry-after']),
    json: await response.body.json().catch(() => undefined),
  };
}

/** Both gateways document 429 and 5xx as temporary, and other failures as permanent. */
export function classifyFailure(
  { statusCode, retryAfterMs }: GatewayResponse,
  reason: string,
): SendResult {
  const isTemporary = statusCode === 429 || statusCode >= 500;
  return isTemporary
    ? { status: 'retryable', reason, retryAfterMs }
    : { status: 'rejected', reason };
}
