export interface FileType {
  readonly family: 'image' | 'clip';
  /** The part of the MIME type after the slash. A clip's container does not say whether it is audio or video. */
  readonly subtype: string;
  readonly extension: string;
}

const image = (subtype: string): FileType => ({ family: 'image', subtype, extension: subtype });
const clip = (subtype: string, extension = subtype): FileType => ({ family: 'clip', subtype, extension });

/** Each is matched against a file's first bytes, read as Latin-1. The first match wins. */
const SIGNATURES: readonly (readonly [RegExp, FileType])[] = [
  [/^\xFF\xD8\xFF/, image('jpeg')],
  [/^\x89PNG/, image('png')],
  [/^GIF8[79]a/, image('gif')],
  [/^RIFF[^]{4}WEBP/, image('webp')],
  [/^BM[^]{4}\0{4}/, image('bmp')],
  [/^[^]{4}ftypavi[fs]/, image('avif')],
  [/^[^]{4}ftyp(he[iv][cxms]|m[is]f1)/, image('heic')],
  [/^[^]{4}(ftypqt|moov|mdat|wide)/, clip('quicktime', 'mov')],
  [/^[^]{4}ftyp/, clip('mp4')],
  [/^\x1AE\xDF\xA3/, clip('webm')],
  [/^OggS/, clip('ogg')],
  [/^fLaC/, clip('flac')],
  [/^RIFF[^]{4}WAVE/, clip('wav')],
  [/^FORM[^]{4}AIF/, clip('aiff')],
  [/^caff/, clip('x-caf', 'caf')],
  [/^#!AMR/, clip('amr')],
  [/^\xFF[\xF0\xF1\xF8\xF9]/, clip('aac')],
  [/^(ID3|\xFF[\xE2\xE3\xF2-\xF5\xFA-\xFD])/, clip('mpeg', 'mp3')],
];

/** What a file is by its first bytes, whatever its name says. */
export function fileTypeOf(head: Uint8Array): FileType | undefined {
  const text = String.fromCharCode(...head.subarray(0, 16));
  return SIGNATURES.find(([signature]) => signature.test(text))?.[1];
}

export function gifSize(head: Uint8Array): { width: number; height: number } {
  return { width: head[6] | (head[7] << 8), height: head[8] | (head[9] << 8) };
}

/** A file that cannot be added, for a reason that the user is told in their language. */
export class RefusedFile extends Error {
  constructor(
    readonly reason: 'unsupported' | 'tooManyBytes' | 'tooManyPixels',
    readonly limit?: number,
  ) {
    super(`The file was refused: ${reason}`);
  }
}
