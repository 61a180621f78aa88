import { resolve } from 'node:path';

import { z } from 'zod';

import { SERVER_DEFAULTS } from '@/constants/serverLimits';

const amount = (fallback: number): z.ZodType<number> => z.coerce.number().positive().default(fallback);

const list = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^(postgres(ql)?:\/\/|:memory:$)/, 'Must be a postgres:// address or :memory:')
    .optional(),
  TRUSTED_PROXIES: list,
  ALLOWED_ORIGINS: list,
  RECEIPT_VERIFIER: z.string().optional(),
  MAX_NOTEBOOK_MB: amount(SERVER_DEFAULTS.notebookMegabytes),
  MAX_ASSET_MB: amount(SERVER_DEFAULTS.assetMegabytes),
  ACCOUNT_QUOTA_MB: amount(SERVER_DEFAULTS.accountMegabytes),
  SIGN_INS_PER_MINUTE: amount(SERVER_DEFAULTS.signInsPerMinute),
  WRONG_CODES_PER_MINUTE: amount(SERVER_DEFAULTS.wrongCodesPerMinute),
  REQUESTS_PER_MINUTE: amount(SERVER_DEFAULTS.requestsPerMinute),
  SESSION_GRACE_MS: amount(SERVER_DEFAULTS.sessionGraceMs),
  HEARTBEAT_MS: amount(SERVER_DEFAULTS.heartbeatMs),
});
export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!result.success) throw new Error(`A setting is not valid.\n${z.prettifyError(result.error)}`);
  return result.data;
}
