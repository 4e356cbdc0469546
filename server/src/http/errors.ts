import { z, type RouteConfig } from '@hono/zod-openapi';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';

import { getErrorMessage, getRootCause } from '../errors.ts';

const errorSchema = z
  .object({ error: z.object({ status: z.int(), message: z.string() }) })
  .openapi('Error');

export function buildErrorBody(status: number, message: string): z.infer<typeof errorSchema> {
  return { error: { status, message } };
}

export function describeErrorResponse(description: string): RouteConfig['responses'][string] {
  return { description, content: { 'application/json': { schema: errorSchema } } };
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof HTTPException) {
      return context.json(buildErrorBody(error.status, error.message), error.status);
    }
    // The other properties of a PostgreSQL error quote the failing row, which can hold a token.
    const cause = getRootCause(error);
    logger.error(
      { reason: getErrorMessage(cause), stack: cause instanceof Error ? cause.stack : undefined },
      'request failed',
    );
    return context.json(buildErrorBody(500, 'Internal server error'), 500);
  };
}
