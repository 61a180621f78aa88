import { concatBytes } from '@noble/hashes/utils.js';

const HEADER_BYTES = 7;
const CHECKSUM_BYTES = 2;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

export const SAMPLES_A_FRAME = 1024;

export interface AacFormat {
  readonly objectType: number;
  readonly rateIndex: number;
  readonly sampleRate: number;
  readonly channels: number;
}

/** The part of a header that is the same in every frame of a stream. */
const fixedPart = (bytes: Uint8Array, at: number): number =>
  (bytes[at] << 18) | (bytes[at + 1] << 10) | (bytes[at + 2] << 2) | (bytes[at + 3] >> 6);

function formatOf(head: Uint8Array): AacFormat | undefined {
  const rateIndex = (head[2] >> 2) & 0xf;
  const sampleRate = SAMPLE_RATES[rateIndex];
  if (head[0] !== 0xff || (head[1] & 0xf6) !== 0xf0 || !sampleRate) return undefined;
  return {
    objectType: (head[2] >> 6) + 1,
    rateIndex,
    sampleRate,
    channels: ((head[2] & 1) << 2) | (head[3] >> 6),
  };
}

/** Finds the frames of bare AAC (ADTS) that comes in chunks. Damage between frames, and a last half frame, are passed over. */
export class AdtsReader {
  /** Missing if the stream does not begin with a frame. */
  format?: AacFormat;
  private fixed?: number;
  private rest: Uint8Array = new Uint8Array();

  /** The frames that `chunk` completes, without their headers. */
  read(chunk: Uint8Array): Uint8Array[] {
    if (this.fixed !== undefined && !this.format) return [];
    const bytes = concatBytes(this.rest, chunk);
    if (this.fixed === undefined && bytes.length >= HEADER_BYTES) {
      this.fixed = fixedPart(bytes, 0);
      this.format = formatOf(bytes);
    }
    const frames: Uint8Array[] = [];
    let at = 0;
    while (this.format && at + HEADER_BYTES <= bytes.length) {
      const start = at + HEADER_BYTES + (bytes[at + 1] & 1 ? 0 : CHECKSUM_BYTES);
      const end = at + (((bytes[at + 3] & 3) << 11) | (bytes[at + 4] << 3) | (bytes[at + 5] >> 5));
      if (fixedPart(bytes, at) !== this.fixed || end <= start) at++;
      else if (end > bytes.length) break;
      else frames.push(bytes.subarray(start, (at = end)));
    }
    this.rest = bytes.subarray(at);
    return frames;
  }
}
