import type { Platform } from '../schemas.ts';

export interface PushMessage {
  title: string;
  body: string;
  data: { type: 'new_offers'; brandId: string };
}

/** `reason` is logged, so it never contains the token. */
export type SendResult =
  | { status: 'sent' }
  | { status: 'unregistered'; unregisteredAt: Date }
  | { status: 'retryable'; reason: string; retryAfterMs?: number }
  | { status: 'rejected'; reason: string };

export interface PushGateway {
  /** Rejects if the gateway is unreachable, which the caller treats as retryable. */
  sendMessage: (token: string, message: PushMessage) => Promise<SendResult>;
}

/** A platform without credentials has no gateway. */
export type PushGateways = Partial<Record<Platform, PushGateway>>;
