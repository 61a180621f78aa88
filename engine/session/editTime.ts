/** When an edit was made, told without the device's clock, which may be wrong. */
export interface EditTiming {
  /** Milliseconds between making the edit and sending it. */
  readonly age: number;
  /** The latest `updatedAt` that the author had received when making it. */
  readonly seen: number;
}

/**
 * An edit's `updatedAt` on the server's clock. It is never in the future, and never before an edit that its
 * author had seen or made, so no claim lets an edit beat a later one.
 */
export const editTime = ({ age, seen }: EditTiming, authorsLast: number, now: number): number =>
  Math.max(Math.round(Math.min(now, Math.max(now - age, seen))), authorsLast);
