import { z } from 'zod';

import { describeIssues, OperatorError } from './errors.ts';

const envSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected an address such as postgres://user:password@host:5432/tagtrip',
  }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
});

export type Env = z.infer<typeof envSchema>;

export function parseEnv(variables: NodeJS.ProcessEnv): Env {
  // Deployment templates commonly define an unused variable as empty.
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value !== '');
  const result = envSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new OperatorError(describeIssues(result.error).join('\n'));
}
