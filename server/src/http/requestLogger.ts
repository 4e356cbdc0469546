import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

/** Logs no header, body or client address, because those can identify an install. */
export function createRequestLogger(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTimeMs = performance.now();
    await next();
    const { method, path } = context.req;
    const durationMs = Math.round(performance.now() - startTimeMs);
    logger.info({ method, path, status: context.res.status, durationMs }, 'request');
  };
}
