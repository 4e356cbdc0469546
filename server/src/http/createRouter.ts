import { OpenAPIHono } from '@hono/zod-openapi';
import { HTTPException } from 'hono/http-exception';

import { describeIssues } from '../errors.ts';

/** Creates a router that answers an invalid request with a 400 that names each parameter. */
export function createRouter(): OpenAPIHono {
  return new OpenAPIHono({
    defaultHook: (result) => {
      if (result.success) return;
      const messages = describeIssues(result.error, result.target);
      throw new HTTPException(400, { message: messages.join('; ') });
    },
  });
}
