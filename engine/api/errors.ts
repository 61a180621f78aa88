import { z } from 'zod';

/** Every refusal, with its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  wrong_password: 403,
  not_found: 404,
  conflict: 409,
  email_taken: 409,
  session_full: 409,
  replaced: 409,
  purged: 410,
  session_closed: 410,
  too_large: 413,
  unsupported_type: 415,
  damaged_upload: 422,
  receipt_refused: 422,
  rate_limited: 429,
  internal: 500,
  no_verifier: 501,
  quota_exceeded: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
});
