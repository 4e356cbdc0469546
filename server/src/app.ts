import type { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';

import { createCatalogueRouter } from './catalogue/routes.ts';
import type { Database } from './db/client.ts';
import { createHealthRouter } from './health/routes.ts';
import { createRouter } from './http/createRouter.ts';
import { buildErrorBody, createErrorHandler } from './http/errors.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import type { PushGateways } from './push/gateways/types.ts';
import { createPushRouter } from './push/routes.ts';

export interface AppDependencies {
  database: Database;
  logger: Logger;
  pushGateways: PushGateways;
  trustedProxyCount: number;
}

export function createApp({
  database,
  logger,
  pushGateways,
  trustedProxyCount,
}: AppDependencies): OpenAPIHono {
  const app = createRouter();
  app.use(createRequestLogger(logger));
  app.route('/', createHealthRouter(database));
  app.route('/', createCatalogueRouter(database));
  app.route('/', createPushRouter(database, pushGateways, trustedProxyCount));
  app.notFound((context) =>
    context.json(
      buildErrorBody(404, `No route for ${context.req.method} ${context.req.path}`),
      404,
    ),
  );
  app.onError(createErrorHandler(logger));
  return app;
}
