import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { HTTPException } from 'hono/http-exception';

import { isDatabaseReachable, type Database } from '../db/client.ts';
import { createRouter } from '../http/createRouter.ts';
import { describeErrorResponse } from '../http/errors.ts';

export const healthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  responses: {
    200: {
      description: 'The server can query its database.',
      content: { 'application/json': { schema: z.object({ status: z.literal('ok') }) } },
    },
    503: describeErrorResponse('The database is unreachable.'),
  },
});

export function createHealthRouter(database: Database): OpenAPIHono {
  return createRouter().openapi(healthRoute, async (context) => {
    if (!(await isDatabaseReachable(database))) {
      throw new HTTPException(503, { message: 'The database is unreachable' });
    }
    return context.json({ status: 'ok' as const }, 200);
  });
}
