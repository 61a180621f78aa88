import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';
import { create } from 'fontkit';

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

  addFont(key: string, bytes: Uint8Array): void {
    const file = create(bytes);
    const font = 'fonts' in file ? file.fonts[0] : file;
    const canSubset = font.type !== 'WOFF2' && !font.COLR && !('CFF2' in font && font.CFF2);
    this.fonts.set(key, (canSubset ? subsetFont : drawnFont)(this.document.context, font));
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
