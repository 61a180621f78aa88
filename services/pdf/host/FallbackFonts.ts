import type { CjkScript } from '../protocol';
import type { Pdfium } from './Pdfium';

/** By Windows character set, which also serves as the font's handle. */
const SCRIPTS: Partial<Record<number, CjkScript>> = {
  128: 'japanese',
  129: 'korean',
  134: 'chinese',
  136: 'chinese',
};

/** Stands in for the system's fonts, for CJK text whose font the file does not embed. */
export class FallbackFonts {
  private readonly fonts = new Map<CjkScript | undefined, Uint8Array>();
  private readonly wanted = new Set<CjkScript>();

  constructor(pdfium: Pdfium) {
    const runtime = pdfium.api.pdfium;
    const mapFont = (_: number, _weight: number, _italic: number, charset: number): number => {
      const script = SCRIPTS[charset];
      if (script && !this.fonts.has(script)) this.wanted.add(script);
      return this.fonts.has(script) ? charset : 0;
    };
    const fontData = (_: number, charset: number, table: number, buffer: number, size: number): number => {
      const font = table ? undefined : this.fonts.get(SCRIPTS[charset]);
      if (font && buffer && size >= font.length) pdfium.heap.set(font, buffer);
      return font?.length ?? 0;
    };
    // FPDF_SYSFONTINFO: version, Release, EnumFonts, MapFont, GetFont, GetFontData, GetFaceName, GetFontCharset,
    // DeleteFont.
    const fields: number[] = [
      1,
      0,
      0,
      runtime.addFunction(mapFont, 'iiiiiiii'),
      0,
      runtime.addFunction(fontData, 'iiiiii'),
      0,
      0,
      0,
    ];
    const info = pdfium.allocate(fields.length * 4);
    new Int32Array(pdfium.heap.buffer, info, fields.length).set(fields);
    pdfium.api.FPDF_SetSystemFontInfo(info);
  }

  /** A script that a page needed and had no font for. Each is reported once, so one that fails to load blocks nothing. */
  takeWanted(): CjkScript | undefined {
    const [script] = this.wanted;
    this.wanted.delete(script);
    return script;
  }

  has(script: CjkScript): boolean {
    return this.fonts.has(script);
  }

  add(script: CjkScript, font: Uint8Array): void {
    this.fonts.set(script, font);
    this.wanted.delete(script);
  }
}
