import {
  FontSlant,
  FontWeight,
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkParagraph,
  type SkParagraphBuilder,
  type SkPicture,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import type { WordOp } from '@/engine/text/positioned';
import type { Run, Shaper, Word } from '@/engine/text/shaper';

interface FontSupply extends Pick<Shaper, 'faces' | 'missing'> {
  /** Knows every face that `faces` gives, under its `family`. */
  readonly provider: SkTypefaceFontProvider;
}

/** Skia rounds advances and widths to whole pixels, so text is shaped this many times larger than it is. */
const MAGNIFICATION = 32;
const UNBOUNDED = 1e7;
const BLACK = '#000000';
/** They keep a word in the direction that its paragraph gave it: alone, a bracket or a digit could go either way. */
const OVERRIDE = { ltr: '\u202d', rtl: '\u202e' };

const keyOf = ({ text, face, size, rtl }: Word): string =>
  `${face.family} ${face.fakeBold} ${face.fakeItalic} ${size} ${rtl} ${text}`;

/** Shapes, wraps and draws with Skia's Paragraph. Words are kept as pictures, since a phone counts each paragraph as 1 MB. */
export class SkiaShaper implements Shaper {
  readonly faces: Shaper['faces'];
  readonly missing: Shaper['missing'];
  private readonly widths = new LRUCache<string, number>({ max: 20_000 });
  private readonly carets = new LRUCache<string, number[]>({ max: 500 });
  private readonly pictures = new LRUCache<string, SkPicture>({
    max: 4000,
    dispose: (picture) => picture.dispose(),
  });
  /** Kept, since on the web each builder makes a font collection that nothing can free. */
  private readonly builders: Partial<Record<'ltr' | 'rtl', SkParagraphBuilder>> = {};

  constructor(private readonly source: FontSupply) {
    this.faces = source.faces;
    this.missing = source.missing;
  }

  lineStarts(runs: readonly Run[], width: number, rtl: boolean): number[] {
    const read = (paragraph: SkParagraph): number[] =>
      paragraph.getLineMetrics().map(({ startIndex }) => startIndex);
    return this.withParagraph(runs, { width: width * MAGNIFICATION, rtl }, read);
  }

  widthOf(word: Word): number {
    const key = keyOf(word);
    let width = this.widths.get(key);
    if (width === undefined) {
      width = this.withWord(word, BLACK, (paragraph) => paragraph.getMaxIntrinsicWidth() / MAGNIFICATION);
      this.widths.set(key, width);
    }
    return width;
  }

  caretsIn(word: Word, offsets: readonly number[]): number[] {
    const key = keyOf(word);
    const carets = this.carets.get(key) ?? this.measureCarets(word, offsets);
    this.carets.set(key, carets);
    return carets;
  }

  draw(word: WordOp, canvas: SkCanvas): void {
    const key = `${word.color} ${keyOf(word)}`;
    let picture = this.pictures.get(key);
    if (!picture) this.pictures.set(key, (picture = this.record(word)));
    canvas.save();
    canvas.translate(word.x, word.y);
    canvas.drawPicture(picture);
    canvas.restore();
  }

  private measureCarets(word: Word, offsets: readonly number[]): number[] {
    const width = this.widthOf(word);
    const advances = this.withWord(word, BLACK, (paragraph) =>
      offsets.slice(1, -1).map((offset) => {
        const rects = paragraph.getRectsForRange(1, 1 + offset);
        return rects.reduce((sum, rect) => sum + rect.width, 0) / MAGNIFICATION;
      }),
    );
    return [0, ...advances, width].map((advance) => (word.rtl ? width - advance : advance));
  }

  /** The word with its left edge and baseline at the origin. */
  private record(word: WordOp): SkPicture {
    const recorder = Skia.PictureRecorder();
    const reach = 2 * word.size;
    const canvas = recorder.beginRecording({
      x: -reach,
      y: -reach,
      width: word.width + 2 * reach,
      height: 2 * reach,
    });
    canvas.scale(1 / MAGNIFICATION, 1 / MAGNIFICATION);
    this.withWord(word, word.color, (paragraph) =>
      paragraph.paint(canvas, 0, -paragraph.getLineMetrics()[0].baseline),
    );
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }

  private withWord<Result>(word: Word, color: string, read: (paragraph: SkParagraph) => Result): Result {
    const run = { ...word, text: OVERRIDE[word.rtl ? 'rtl' : 'ltr'] + word.text };
    return this.withParagraph([run], { width: UNBOUNDED, rtl: false, color }, read);
  }

  private withParagraph<Result>(
    runs: readonly Run[],
    { width, rtl, color = BLACK }: { width: number; rtl: boolean; color?: string },
    read: (paragraph: SkParagraph) => Result,
  ): Result {
    const builder = (this.builders[rtl ? 'rtl' : 'ltr'] ??= Skia.ParagraphBuilder.Make(
      { textAlign: TextAlign.Left, textDirection: rtl ? TextDirection.RTL : TextDirection.LTR },
      this.source.provider,
    ));
    builder.reset();
    for (const { text, face, size } of runs) {
      // Skia synthesises a weight or slant that is asked for and that the face lacks.
      const fontStyle = {
        weight: face.fakeBold ? FontWeight.Black : FontWeight.Normal,
        slant: face.fakeItalic ? FontSlant.Italic : FontSlant.Upright,
      };
      builder.pushStyle({
        fontFamilies: [face.family],
        fontSize: size * MAGNIFICATION,
        fontStyle,
        color: Skia.Color(color),
      });
      builder.addText(text);
      builder.pop();
    }
    const paragraph = builder.build();
    paragraph.layout(width);
    const result = read(paragraph);
    paragraph.dispose();
    return result;
  }
}
