import type { FastifyBaseLogger } from 'fastify';

import { ERROR_STATUS, type ErrorCode } from '@/engine/api/errors';

/** An error whose message is meant for the caller. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
    this.statusCode = ERROR_STATUS[code];
  }
}

/** The same for what does not exist and for what is someone else's. */
export function notFound(): never {
  throw new Refusal('not_found', 'There is nothing at this address.');
}

const FRAMEWORK_CODES: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};

/** What to tell the caller of any error. Unexpected ones are logged, and their details kept back. */
export function refusalFor(error: unknown, log: FastifyBaseLogger): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code, message } = error as Error & { statusCode?: number; code?: string };
  if (statusCode < 500) return new Refusal(FRAMEWORK_CODES[statusCode] ?? 'invalid', message);
  log.error(error);
  if (code === 'ENOSPC' || code === 'SQLITE_FULL')
    return new Refusal('quota_exceeded', 'The server is out of space.');
  return new Refusal('internal', 'The server failed. Try again later.');
}
