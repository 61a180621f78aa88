import type { Unsubscribe } from '@/engine/events';

export interface HardwareKeys {
  /** Whether this platform reports key presses at all. */
  readonly areReported: boolean;
  /** Hears chords that no field or sheet has a claim to. `onChord` says whether it took one. */
  listen(onChord: (chord: string) => boolean): Unsubscribe;
}
