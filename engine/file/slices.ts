import { unstable_NormalPriority, unstable_scheduleCallback } from 'scheduler';

const TURN_MS = 8;
/** Small enough that no slice holds the thread for long, even one that inflates a thousandfold. */
const SLICE_BYTES = 16 * 1024;

/** Awaited between pieces of work. */
export type Pace = () => Promise<void>;

/** Gives frames and touches a turn every few milliseconds, and then also waits for `held`. */
export function paceByTurns(held?: Pace): Pace {
  let turnEnd = 0;
  return async () => {
    if (Date.now() < turnEnd) return;
    // Not a timer, which a browser slows to one a second once its tab is hidden.
    await new Promise<void>((resolve) => unstable_scheduleCallback(unstable_NormalPriority, () => resolve()));
    await held?.();
    turnEnd = Date.now() + TURN_MS;
  };
}

/** There is always a last slice, even of no bytes. */
export async function inSlices(
  bytes: Uint8Array,
  pace: Pace,
  take: (slice: Uint8Array, isLast: boolean) => void,
): Promise<void> {
  for (let start = 0; !start || start < bytes.length; start += SLICE_BYTES) {
    await pace();
    take(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
  }
}
