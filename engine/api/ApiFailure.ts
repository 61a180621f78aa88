import type { ErrorCode } from './errors';

/** `unreachable` stands for no answer, and for one that is not this API's. */
export type FailureCode = ErrorCode | 'unreachable';

/** Why a call to the server failed. */
export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string = code,
  ) {
    super(message);
  }
}

export const failureCodeOf = (error: unknown): FailureCode | undefined =>
  error instanceof ApiFailure ? error.code : undefined;
