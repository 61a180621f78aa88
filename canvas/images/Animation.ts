import { Skia, type SkAnimatedImage, type SkImage } from '@shopify/react-native-skia';

import { GIF_MAX_SIDE } from '@/constants/media';
import { longestSide, type Size } from '@/engine/images/size';
import { fileTypeOf, gifSize, RefusedFile } from '@/engine/media/fileTypes';

/** Browsers show frames that ask for no time, or next to none, this long, and GIFs are made to suit them. */
const DEFAULT_FRAME_MS = 100;
const SHORTEST_FRAME_MS = 20;
const FINISHED = -1;

/** A GIF's frames, one at a time and round and round. Throws a `RefusedFile` for anything else. */
export class Animation {
  readonly size: Size;
  private decoder: SkAnimatedImage;

  constructor(private readonly bytes: Uint8Array) {
    if (fileTypeOf(bytes)?.subtype !== 'gif') throw new RefusedFile('unsupported');
    this.size = gifSize(bytes);
    if (longestSide(this.size) > GIF_MAX_SIDE) throw new RefusedFile('tooManyPixels', GIF_MAX_SIDE);
    this.decoder = this.open();
  }

  get moves(): boolean {
    return this.decoder.getFrameCount() > 1;
  }

  get frameMs(): number {
    const asked = this.decoder.currentFrameDuration();
    return asked < SHORTEST_FRAME_MS ? DEFAULT_FRAME_MS : asked;
  }

  /** The caller disposes of it. */
  frame(): SkImage | null {
    return this.decoder.getCurrentFrame();
  }

  advance(): void {
    if (this.decoder.currentFrameDuration() !== FINISHED) return void this.decoder.decodeNextFrame();
    this.decoder.dispose();
    this.decoder = this.open();
  }

  dispose(): void {
    this.decoder.dispose();
  }

  private open(): SkAnimatedImage {
    const data = Skia.Data.fromBytes(this.bytes);
    const decoder = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data);
    data.dispose();
    if (!decoder) throw new RefusedFile('unsupported');
    return decoder;
  }
}
