import { z } from '@hono/zod-openapi';

import { idSchema } from '../catalogue/schemas.ts';

export const PLATFORMS = ['ios', 'android'] as const;
export const LANGUAGES = ['en', 'tr', 'de', 'it', 'fr', 'es', 'ar'] as const;

export const subscriptionSchema = z
  .object({
    brandId: idSchema,
    token: z
      .string()
      .regex(/^[\w:-]{1,1024}$/, 'expected 1 to 1024 letters, digits, "_", "-" or ":"')
      .describe('The native APNs or FCM device token.'),
    platform: z.enum(PLATFORMS),
    language: z.enum(LANGUAGES),
  })
  .openapi('PushSubscription');

export type Platform = (typeof PLATFORMS)[number];
export type Language = (typeof LANGUAGES)[number];
export type Subscription = z.infer<typeof subscriptionSchema>;
