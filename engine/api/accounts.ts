import { z } from 'zod';

import { PASSWORD_LENGTH } from '@/constants/serverLimits';

import { idSchema, instantSchema } from './fields';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[^\s@\0]+@[^\s@\0]+\.[^\s@\0]+$/, 'Must be an email address');

export const passwordCheckSchema = z.object({ password: z.string().min(1).max(PASSWORD_LENGTH.max) });

export const loginSchema = passwordCheckSchema.extend({
  email: emailSchema,
  /** Where the refresh token goes: phones keep it themselves, and browsers get an HttpOnly cookie. */
  refreshIn: z.enum(['body', 'cookie']).default('body'),
});

export const registrationSchema = loginSchema.extend({
  password: z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max),
});

export const refreshSchema = z.object({
  /** Left out when the cookie carries it. */
  refreshToken: z.string().max(200).optional(),
  /** A refresh whose reply was lost may be repeated with the same token and `attemptId`. */
  attemptId: idSchema.optional(),
});

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.infer<typeof tokensSchema>;

export const entitlementSchema = z.object({
  adFree: z.boolean(),
  /** `null` when this server has verified no receipt, and so has no say. */
  entitlementExpiresAt: instantSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountSchema = entitlementSchema.extend({
  id: idSchema,
  email: z.string(),
  usedBytes: z.number(),
  quotaBytes: z.number(),
});

export const receiptSchema = z.object({ store: z.enum(['apple', 'google']), receipt: z.string().min(1) });
export type Receipt = z.infer<typeof receiptSchema>;
