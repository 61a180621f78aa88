import type { Size } from '@/engine/images/size';

/** The two formats in which still images are stored. Both go into a PDF as they are. */
export type StillFormat = 'jpeg' | 'png';

export interface EncodedImage extends Size {
  readonly bytes: Uint8Array;
}

/** Writes an image afresh: upright, in RGB, with no metadata, and no side longer than `side`. */
export type Reencode = (uri: string, side: number, format: StillFormat) => Promise<EncodedImage>;

export type ReadTemporary = (uri: string) => Promise<Uint8Array>;

/** An image's size in pixels, as it stands upright. */
export type MeasureImage = (uri: string) => Promise<Size>;
