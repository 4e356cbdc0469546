import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import type { OpenAPIHono } from '@hono/zod-openapi';

import { getErrorMessage, OperatorError } from '../errors.ts';

const DRAIN_TIMEOUT_MS = 10_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  stop: () => Promise<void>;
}

export async function startHttpServer(app: OpenAPIHono, port: number): Promise<HttpServer> {
  const server = createServer(getRequestListener(app.fetch));
  try {
    await once(server.listen(port), 'listening');
  } catch (error) {
    throw new OperatorError(`Cannot listen on port ${port} (${getErrorMessage(error)}). Set PORT.`);
  }

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(drainTimer);
    },
  };
}
