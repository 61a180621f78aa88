import type { Size } from '@/engine/pdf/pageSpace';

import type { Pixels } from '../protocol';

/** What the host needs of the place where it runs: a Worker, a web view or a test. */
export interface Surroundings {
  load(uri: string): Promise<Uint8Array>;
  /** Readies rendered pixels for their way back to the app. */
  packPixels(rgba: Uint8Array, size: Size): Pixels;
  /** Any picture's first frame, upright, in a format that PDF can hold. */
  transcode(picture: Uint8Array, type: 'image/png' | 'image/jpeg'): Promise<Uint8Array>;
}
