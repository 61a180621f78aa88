import { concatBytes } from '@noble/hashes/utils.js';

import { AdtsReader, SAMPLES_A_FRAME, type AacFormat } from './adts';

type Stream = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

const BOX_HEADER_BYTES = 8;
/** A player seeks to a group of frames, and counts on from there. */
const FRAMES_A_GROUP = 64;
const ONE = 0x10000;
const UNTURNED = [ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000];
const UNDETERMINED_LANGUAGE = 0x55c40000;

const letters = (text: string): Uint8Array => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

function words(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, at) => view.setUint32(at * 4, value));
  return new Uint8Array(view.buffer);
}

const boxHeader = (type: string, contentBytes: number): Uint8Array =>
  concatBytes(words([BOX_HEADER_BYTES + contentBytes]), letters(type));

function box(type: string, ...parts: Uint8Array[]): Uint8Array {
  const content = concatBytes(...parts);
  return concatBytes(boxHeader(type, content.length), content);
}

const descriptor = (tag: number, content: number[]): number[] => [tag, content.length, ...content];

function description({ objectType, rateIndex, sampleRate, channels }: AacFormat): Uint8Array {
  const config = (objectType << 11) | (rateIndex << 7) | (channels << 3);
  // MPEG-4 audio, with no buffer size or bit rates stated.
  const decoder = [0x40, 0x15, ...new Uint8Array(11), ...descriptor(5, [config >> 8, config & 0xff])];
  const stream = descriptor(3, [0, 0, 0, ...descriptor(4, decoder), ...descriptor(6, [2])]);
  return box(
    'mp4a',
    words([0, 1, 0, 0, channels * ONE + 16, 0, sampleRate * ONE]),
    box('esds', words([0]), Uint8Array.from(stream)),
  );
}

function sampleTable(format: AacFormat, sizes: readonly number[], firstAt: number): Uint8Array {
  const groupsAt: number[] = [];
  let at = firstAt;
  sizes.forEach((size, frame) => {
    if (frame % FRAMES_A_GROUP === 0) groupsAt.push(at);
    at += size;
  });
  const left = sizes.length % FRAMES_A_GROUP;
  const runs = [
    ...(sizes.length >= FRAMES_A_GROUP ? [[1, FRAMES_A_GROUP, 1]] : []),
    ...(left ? [[groupsAt.length, left, 1]] : []),
  ];
  return box(
    'stbl',
    box('stsd', words([0, 1]), description(format)),
    box('stts', words([0, 1, sizes.length, SAMPLES_A_FRAME])),
    box('stsc', words([0, runs.length, ...runs.flat()])),
    box('stsz', words([0, 0, sizes.length]), words(sizes)),
    box('stco', words([0, groupsAt.length]), words(groupsAt)),
  );
}

/** The index of one audio track, as ISO/IEC 14496-12 lays it out. Times are counted in samples. */
function movie(format: AacFormat, sizes: readonly number[], firstAt: number): Uint8Array {
  const duration = sizes.length * SAMPLES_A_FRAME;
  const timing = [0, 0, 0, format.sampleRate, duration];
  const fullVolume = 0x100 * ONE;
  const inThisFile = box('dinf', box('dref', words([0, 1]), box('url ', words([1]))));
  return box(
    'moov',
    box('mvhd', words([...timing, ONE, fullVolume, 0, 0, ...UNTURNED, 0, 0, 0, 0, 0, 0, 2])),
    box(
      'trak',
      box('tkhd', words([3, 0, 0, 1, 0, duration, 0, 0, 0, fullVolume, ...UNTURNED, 0, 0])),
      box(
        'mdia',
        box('mdhd', words([...timing, UNDETERMINED_LANGUAGE])),
        box('hdlr', words([0, 0]), letters('soun'), words([0, 0, 0]), letters('\0')),
        box('minf', box('smhd', words([0, 0])), inThisFile, sampleTable(format, sizes, firstAt)),
      ),
    ),
  );
}

/**
 * The same sound as an M4A file, since Android's player can neither measure bare AAC nor seek in it. `read` is
 * called twice. Gives nothing if the stream holds no whole frame of bare AAC.
 */
export async function adtsToM4a(
  read: () => Stream,
): Promise<{ durationMs: number; chunks: Stream } | undefined> {
  const measuring = new AdtsReader();
  const sizes: number[] = [];
  for await (const chunk of read()) for (const { length } of measuring.read(chunk)) sizes.push(length);
  const { format } = measuring;
  if (!format || !sizes.length) return undefined;

  const head = concatBytes(
    box('ftyp', letters('M4A \0\0\0\0M4A mp42isom')),
    boxHeader(
      'mdat',
      sizes.reduce((sum, size) => sum + size),
    ),
  );
  const index = movie(format, sizes, head.length);
  async function* write(): AsyncGenerator<Uint8Array> {
    yield head;
    const copying = new AdtsReader();
    for await (const chunk of read()) yield concatBytes(...copying.read(chunk));
    yield index;
  }
  return { durationMs: (sizes.length * SAMPLES_A_FRAME * 1000) / format.sampleRate, chunks: write() };
}
