import { createRoute, z, type OpenAPIHono } from '@hono/zod-openapi';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';

import { idSchema } from '../catalogue/schemas.ts';
import type { Database } from '../db/client.ts';
import { createRouter } from '../http/createRouter.ts';
import { describeErrorResponse } from '../http/errors.ts';
import { createRateLimit, getClientAddress } from '../http/rateLimit.ts';
import type { PushGateways } from './gateways/types.ts';
import { subscriptionSchema } from './schemas.ts';
import { deleteSubscription, saveSubscription } from './subscriptions.ts';

const MAX_BODY_SIZE_BYTES = 4096;
const INSTALL_REQUESTS_PER_MINUTE = 300;
// Every shopper on a centre's Wi-Fi has the same address.
const ADDRESS_REQUESTS_PER_MINUTE = 3000;

const INSTALL_ID_HEADER = 'X-Install-Id';

const headersSchema = z.object({
  [INSTALL_ID_HEADER]: z.uuid('expected a UUID').describe('The random id of the app install.'),
});

const commonErrorResponses = {
  400: describeErrorResponse('A header, parameter or field is invalid.'),
  429: describeErrorResponse('The install or its address exceeded the rate limit.'),
};

export const subscribeRoute = createRoute({
  method: 'post',
  path: '/push/subscriptions',
  operationId: 'createPushSubscription',
  request: {
    headers: headersSchema,
    body: { required: true, content: { 'application/json': { schema: subscriptionSchema } } },
  },
  responses: {
    204: { description: "The install is subscribed, and has the request's token and language." },
    ...commonErrorResponses,
    404: describeErrorResponse('`brandId` matches no brand.'),
    413: describeErrorResponse(`The body exceeds ${MAX_BODY_SIZE_BYTES} bytes.`),
    503: describeErrorResponse('The server has no push credentials for `platform`.'),
  },
});

export const unsubscribeRoute = createRoute({
  method: 'delete',
  path: '/push/subscriptions/{brandId}',
  operationId: 'deletePushSubscription',
  request: { headers: headersSchema, params: z.object({ brandId: idSchema }) },
  responses: {
    204: { description: 'The install is not subscribed to the brand.' },
    ...commonErrorResponses,
  },
});

export function createPushRouter(
  database: Database,
  pushGateways: PushGateways,
  trustedProxyCount: number,
): OpenAPIHono {
  const router = createRouter();
  router.use(
    '/push/*',
    createRateLimit(ADDRESS_REQUESTS_PER_MINUTE, (context) =>
      getClientAddress(context, trustedProxyCount),
    ),
    createRateLimit(
      INSTALL_REQUESTS_PER_MINUTE,
      (context) => context.req.header(INSTALL_ID_HEADER) ?? '',
    ),
    bodyLimit({
      maxSize: MAX_BODY_SIZE_BYTES,
      onError: () => {
        throw new HTTPException(413, { message: `The body exceeds ${MAX_BODY_SIZE_BYTES} bytes` });
      },
    }),
  );

  router.openapi(subscribeRoute, async (context) => {
    const installId = context.req.valid('header')[INSTALL_ID_HEADER];
    const subscription = context.req.valid('json');
    const { brandId, platform } = subscription;
    if (!pushGateways[platform]) {
      throw new HTTPException(503, {
        message: `Push is not configured for platform "${platform}"`,
      });
    }
    if ((await saveSubscription(database, installId, subscription)) === 'unknownBrand') {
      throw new HTTPException(404, { message: `brandId "${brandId}" matches no brand` });
    }
    return context.body(null, 204);
  });

  router.openapi(unsubscribeRoute, async (context) => {
    const installId = context.req.valid('header')[INSTALL_ID_HEADER];
    await deleteSubscription(database, installId, context.req.valid('param').brandId);
    return context.body(null, 204);
  });

  return router;
}
