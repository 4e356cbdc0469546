import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';

/** Each trusted proxy appends one address to X-Forwarded-For. A client can forge the earlier ones. */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const socketAddress = getConnInfo(context).remote.address ?? '';
  if (trustedProxyCount === 0) return socketAddress;
  const forwardedAddresses = context.req.header('X-Forwarded-For')?.split(',');
  return forwardedAddresses?.at(-trustedProxyCount)?.trim() ?? socketAddress;
}

/** Counts in memory, so that no client address is ever stored. */
export function createRateLimit(
  requestsPerMinute: number,
  getKey: (context: Context) => string,
): MiddlewareHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });

  return async (context, next) => {
    try {
      await limiter.consume(getKey(context));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      context.header('Retry-After', String(Math.ceil(error.msBeforeNext / 1000)));
      throw new HTTPException(429, {
        message: `More than ${requestsPerMinute} requests per minute`,
      });
    }
    await next();
  };
}
