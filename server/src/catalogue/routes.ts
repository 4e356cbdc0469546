import { createRoute, z } from '@hono/zod-openapi';

import { describeErrorResponse } from '../http/errors.ts';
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
