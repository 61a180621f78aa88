import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import type { Font, Glyph } from 'fontkit';

import { hex, utf16Hex } from './syntax';

/** A font that takes in glyphs as pages use them, and is written once they are all known. */
export interface EmbeddedFont {
  readonly font: Font;
  /** The PDF font that holds the glyph, and its code there in hex. */
  encode(glyph: Glyph): { readonly ref: PDFRef; readonly code: string };
  write(): void;
}

/** A CMap may hold no more than this in one section. */
const CODES_A_SECTION = 100;

/** Lets viewers copy and search the text. The glyphs are listed by code. */
export function toUnicode(context: PDFContext, glyphs: readonly Glyph[], digits: number): PDFRef {
  const pairs = glyphs.flatMap(({ codePoints }, code) =>
    codePoints.length ? `<${hex(code, digits)}> <${utf16Hex(String.fromCodePoint(...codePoints))}>` : [],
  );
  const lines = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    `1 begincodespacerange <${'0'.repeat(digits)}> <${'f'.repeat(digits)}> endcodespacerange`,
  ];
  for (let at = 0; at < pairs.length; at += CODES_A_SECTION) {
    const section = pairs.slice(at, at + CODES_A_SECTION);
    lines.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  lines.push('endcmap CMapName currentdict /CMap defineresource pop end end');
  return context.register(context.flateStream(lines.join('\n')));
}

export const fontName = ({ postscriptName }: Font): string =>
  postscriptName?.replace(/[^\w-]/g, '') || 'Font';
