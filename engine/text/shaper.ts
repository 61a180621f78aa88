import type { Range } from './boundaries';
import type { CharFormat } from './format';

/** A font file that is ready to draw with. */
export interface TextFace {
  /** Unique among all faces. */
  readonly family: string;
  readonly fakeBold: boolean;
  readonly fakeItalic: boolean;
  /** A font file that holds this face alone, for embedding. */
  bytes(): Promise<Uint8Array>;
}

/** Text in one face and size. */
export interface Run {
  readonly text: string;
  readonly face: TextFace;
  readonly size: number;
}

/** A run in one direction that is shaped by itself: a word, a part of one, or the spaces between two. */
export interface Word extends Run {
  readonly rtl: boolean;
}

export type FaceRequest = Pick<CharFormat, 'fontId' | 'bold' | 'italic'>;

/** What layout needs from fonts. The canvas has the real one. */
export interface Shaper {
  /** A promise, which never rejects, while a face that the text needs is loading. */
  missing(text: string, request: FaceRequest): Promise<unknown> | undefined;
  /** The face that draws each part of the text. */
  faces(text: string, request: FaceRequest): (Range & { readonly face: TextFace })[];
  /** The offset at which each line begins when the runs are wrapped to `width`. */
  lineStarts(runs: readonly Run[], width: number, rtl: boolean): number[];
  widthOf(word: Word): number;
  /** How far from the word's left edge the caret stands at each of `offsets`, which are all its boundaries. */
  caretsIn(word: Word, offsets: readonly number[]): number[];
}
