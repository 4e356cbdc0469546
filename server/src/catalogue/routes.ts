import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { accepts } from 'hono/accepts';

import type { Database } from '../db/client.ts';
import { createRouter } from '../http/createRouter.ts';
import { describeErrorResponse } from '../http/errors.ts';
import { createFeedCache } from './feed/feedCache.ts';
import { feedSchema, instantSchema } from './schemas.ts';

export const catalogueRoute = createRoute({
  method: 'get',
  path: '/catalogue',
  operationId: 'getCatalogue',
  request: {
    query: z.object({
      since: instantSchema.optional().describe('The `updatedAt` of an earlier response.'),
    }),
  },
  responses: {
    200: {
      description: 'The whole catalogue, or the changes after `since`.',
      content: { 'application/json': { schema: feedSchema } },
    },
    304: { description: 'The catalogue matches the `If-None-Match` header.' },
    400: describeErrorResponse('`since` is not an ISO 8601 instant.'),
  },
});

export function createCatalogueRouter(database: Database): OpenAPIHono {
  const feedCache = createFeedCache(database);

  return createRouter().openapi(catalogueRoute, async (context) => {
    const { since } = context.req.valid('query');
    const feed = await feedCache.getFeed(since === undefined ? undefined : Date.parse(since));
    const headers = {
      'Content-Type': 'application/json',
      // A cache must revalidate, or a tapped push could open a feed without the announced offers.
      'Cache-Control': 'public, no-cache',
      Vary: 'Accept-Encoding',
      ETag: feed.etag,
    };
    if (context.req.header('If-None-Match')?.includes(feed.etag)) {
      return new Response(null, { status: 304, headers });
    }

    const encoding = accepts(context, {
      header: 'Accept-Encoding',
      supports: ['gzip'],
      default: 'identity',
    });
    return encoding === 'gzip'
      ? new Response(feed.gzipBody, { headers: { ...headers, 'Content-Encoding': 'gzip' } })
      : new Response(feed.jsonBody, { headers });
  });
}
