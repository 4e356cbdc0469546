import type { Logger } from 'pino';

import type { PushGateway } from '../src/push/gateways/types.ts';

export function createLoggingPushGateway(logger: Logger): PushGateway {
  return {
    sendMessage(_token, message) {
      logger.info(message, 'push logged instead of sent');
      return Promise.resolve({ status: 'sent' });
    },
  };
}
