import { Skia, type SkFont, type SkTypeface } from '@shopify/react-native-skia';

import { Signal } from '@/engine/events';

import type { FaceSource } from './faces';

const MEASURING_SIZE = 1000;
/** A face that failed to load, as a large one does offline, is passed over for this long. */
const RETRY_AFTER_MS = 15_000;

/** Every loaded face, under its key as its family name. */
export const fontProvider = Skia.TypefaceFontProvider.Make();

/** A face that failed may be asked for again. */
export const retryDue = new Signal();

export class Typeface {
  /** Above and below the baseline, as shares of the font size. */
  readonly ascent: number;
  readonly descent: number;
  private readonly font: SkFont;
  private readonly coverage = new Map<string, boolean>();

  constructor(typeface: SkTypeface) {
    this.font = Skia.Font(typeface, MEASURING_SIZE);
    const { ascent, descent } = this.font.getMetrics();
    this.ascent = -ascent / MEASURING_SIZE;
    this.descent = descent / MEASURING_SIZE;
  }

  covers(characters: string): boolean {
    let covered = this.coverage.get(characters);
    if (covered === undefined) {
      covered = !characters || this.font.getGlyphIDs(characters).every(Boolean);
      this.coverage.set(characters, covered);
    }
    return covered;
  }
}

/** Nothing if Skia cannot read the font. */
export function makeTypeface(bytes: Uint8Array): SkTypeface | null {
  const data = Skia.Data.fromBytes(bytes);
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
  data.dispose();
  return typeface;
}

const faces = new Map<string, Typeface | Promise<void> | 'failed'>();

async function load(source: FaceSource): Promise<void> {
  try {
    const typeface = makeTypeface(await source.bytes());
    if (!typeface) throw new Error(`Skia cannot read ${source.key}`);
    fontProvider.registerFont(typeface, source.key);
    faces.set(source.key, new Typeface(typeface));
  } catch {
    faces.set(source.key, 'failed');
    setTimeout(() => faces.delete(source.key) && retryDue.emit(), RETRY_AFTER_MS);
  }
}

/** The face if it is loaded, and otherwise a promise while it loads. */
export function typefaceOf(source: FaceSource): Typeface | Promise<void> | 'failed' {
  const face = faces.get(source.key) ?? load(source);
  faces.set(source.key, face);
  return face;
}
