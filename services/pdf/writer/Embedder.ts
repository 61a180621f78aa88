import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';
import { create, type Font } from 'fontkit';

import type { Blend } from '@/engine/drawing/ops';

import type { Surroundings } from '../host/surroundings';
import { drawnFont } from './drawnFont';
import type { EmbeddedFont } from './embeddedFont';
import { subsetFont } from './subsetFont';

const BLEND_NAMES: Record<Blend, string> = { normal: 'Normal', multiply: 'Multiply', screen: 'Screen' };
/** A JPEG's EXIF data, which may turn it, lies within this many bytes of its start. */
const EXIF_REACH = 70_000;

async function once<Value>(
  made: Map<string, Value>,
  key: string,
  make: () => Promise<Value>,
): Promise<Value> {
  const value = made.get(key) ?? (await make());
  made.set(key, value);
  return value;
}

/** Puts each font, picture and kind of transparency into the file once, however many pages use it. */
export class Embedder {
  private readonly fonts = new Map<string, EmbeddedFont>();
  private readonly pictures = new Map<string, PDFRef>();
  private readonly transparencies = new Map<string, PDFRef>();

  constructor(
    private readonly document: PDFDocument,
    private readonly surroundings: Surroundings,
  ) {}

  /** `bytes` hold a single face. */
  addFont(key: string, bytes: Uint8Array): void {
    const font = create(bytes) as Font & { readonly directory: { tables: Record<string, unknown> } };
    const { tables } = font.directory;
    const colors = { COLR: font.COLR, CPAL: font.CPAL };
    // While fontkit sees these tables, it cannot read the outlines of composite glyphs.
    delete tables.COLR;
    delete tables.sbix;
    const { context } = this.document;
    this.fonts.set(
      key,
      colors.COLR || tables.CFF2 ? drawnFont(context, font, colors) : subsetFont(context, font),
    );
  }

  font(key: string): EmbeddedFont {
    const font = this.fonts.get(key);
    if (!font) throw new Error(`The font ${key} was not added to the export`);
    return font;
  }

  picture(uri: string): Promise<PDFRef> {
    return once(this.pictures, uri, async () => {
      const { load, transcode } = this.surroundings;
      const bytes = await load(uri);
      const head = new TextDecoder('latin1').decode(bytes.subarray(0, EXIF_REACH));
      const image = head.startsWith('\xff\xd8')
        ? await this.document.embedJpg(head.includes('Exif\0') ? await transcode(bytes, 'image/jpeg') : bytes)
        : await this.document.embedPng(await transcode(bytes, 'image/png'));
      await image.embed();
      return image.ref;
    });
  }

  transparency(opacity: number, blend: Blend): Promise<PDFRef> {
    const { context } = this.document;
    return once(this.transparencies, `${opacity} ${blend}`, async () =>
      context.register(context.obj({ Type: 'ExtGState', ca: opacity, CA: opacity, BM: BLEND_NAMES[blend] })),
    );
  }

  writeFonts(): void {
    for (const font of this.fonts.values()) font.write();
  }
}
