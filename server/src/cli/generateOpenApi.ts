import { writeFile } from 'node:fs/promises';

import { catalogueRoute } from '../catalogue/routes.ts';
import { healthRoute } from '../health/routes.ts';
import { createRouter } from '../http/createRouter.ts';
import { subscribeRoute, unsubscribeRoute } from '../push/routes.ts';

const router = createRouter();
for (const route of [catalogueRoute, healthRoute, subscribeRoute, unsubscribeRoute]) {
  router.openAPIRegistry.registerPath(route);
}

const document = router.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Tagtrip API', version: '1.0.0' },
});
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
