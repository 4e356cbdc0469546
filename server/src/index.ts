import { createApp } from './app.ts';
import { createPushGateways } from './push/gateways/createPushGateways.ts';
import { createGatewayAgent } from './push/gateways/http.ts';
import { runServer } from './runServer.ts';
import { runWithDatabase } from './runWithDatabase.ts';

await runWithDatabase(async ({ env, logger, database }) => {
  const gatewayAgent = createGatewayAgent();
  const dependencies = {
    database,
    logger,
    pushGateways: await createPushGateways(env, gatewayAgent, logger),
    trustedProxyCount: env.TRUSTED_PROXY_COUNT,
  };
  try {
    await runServer(createApp(dependencies), env.PORT, dependencies);
  } finally {
    await gatewayAgent.close();
  }
});
