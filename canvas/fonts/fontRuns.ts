import { graphemeSegments } from 'unicode-segmenter/grapheme';

import { DEFAULT_FONT, fallbacksFor, hanFallbacks, type FallbackId } from '@/engine/fonts/bundled';
import { chooseFace } from '@/engine/fonts/families';

import { bundledFaces, facesOf, type FaceSource } from './faces';
import { Typeface, typefaceOf } from './typefaces';

interface WantedFont {
  readonly fontId: string | null;
  readonly bold?: boolean;
  readonly italic?: boolean;
}

interface RunFace {
  /** Its `key` is its family name in `fontProvider`. */
  readonly source: FaceSource;
  readonly typeface: Typeface;
  /** The family has no such face, so the painter must thicken or slant this one. */
  readonly fakeBold: boolean;
  readonly fakeItalic: boolean;
}

interface FontRun {
  readonly start: number;
  end: number;
  readonly face: RunFace;
}

interface FontRuns {
  /** None until some face is loaded. Empty text has one empty run, for its line's height. */
  readonly runs: readonly FontRun[];
  /** While this is set, the runs are provisional. */
  readonly loading?: Promise<unknown>;
}

/** Joiners, direction marks, variation selectors and tags shape other characters, and need no glyph of their own. */
const NEEDS_NO_GLYPH = /[\p{Cc}\p{Cf}\ufe00-\ufe0f]/gu;

/** Splits text by which face has its glyphs, never inside a grapheme. The result does not depend on what was loaded before. */
export function fontRuns(text: string, { fontId, bold = false, italic = false }: WantedFont): FontRuns {
  const loads = new Set<Promise<void>>();
  const resolve = (family: FaceSource[]): RunFace | 'loading' | undefined => {
    const { face: source, ...fakes } = chooseFace(family, bold, italic);
    const typeface = typefaceOf(source);
    if (typeface instanceof Typeface) return { source, typeface, ...fakes };
    if (typeface === 'failed') return undefined;
    loads.add(typeface);
    return 'loading';
  };
  const fallbacks = new Map<FallbackId, ReturnType<typeof resolve>>();
  const fallback = (id: FallbackId): ReturnType<typeof resolve> => {
    if (!fallbacks.has(id)) fallbacks.set(id, resolve(bundledFaces(id)));
    return fallbacks.get(id);
  };

  const runs: FontRun[] = [];
  const chosen = resolve(facesOf(fontId)) ?? fallback(DEFAULT_FONT);
  if (typeof chosen === 'object') {
    const han = hanFallbacks(text);
    const faceFor = (grapheme: string): RunFace => {
      const needed = grapheme.replace(NEEDS_NO_GLYPH, '');
      if (chosen.typeface.covers(needed)) return chosen;
      for (const id of fallbacksFor(grapheme, han)) {
        const face = fallback(id);
        if (face === 'loading') break;
        if (face?.typeface.covers(needed)) return face;
      }
      return chosen;
    };
    for (const { segment, index } of graphemeSegments(text)) {
      const face = faceFor(segment);
      const last = runs.at(-1);
      if (last?.face === face) last.end = index + segment.length;
      else runs.push({ start: index, end: index + segment.length, face });
    }
    if (!text) runs.push({ start: 0, end: 0, face: chosen });
  }
  return { runs, loading: loads.size ? Promise.all(loads) : undefined };
}
