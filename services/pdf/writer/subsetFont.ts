import { PDFString, type PDFContext } from '@cantoo/pdf-lib';
import type { Font } from 'fontkit';

import { fontName, toUnicode, type EmbeddedFont } from './embeddedFont';
import { hex } from './syntax';

const SYMBOLIC = 4;

/** PDF marks a subset by six capitals that no other font in the file has. */
const subsetTag = (number: number): string =>
  hex(number, 6).replace(/./g, (digit) => String.fromCharCode(65 + parseInt(digit, 16)));

/** Embeds the used glyphs of a TrueType or CFF font. */
export function subsetFont(context: PDFContext, font: Font): EmbeddedFont {
  const ref = context.nextRef();
  const subset = font.createSubset();
  const glyphs = [font.getGlyph(0)];
  const scaled = (length: number): number => (length * 1000) / font.unitsPerEm;
  return {
    font,
    encode(glyph) {
      const code = subset.includeGlyph(glyph);
      glyphs[code] = glyph;
      return { ref, code: hex(code, 4) };
    },
    write() {
      const isCff = glyphs[0].type === 'CFF';
      const BaseFont = `${subsetTag(ref.objectNumber)}+${fontName(font)}`;
      const file = context.flateStream(subset.encode(), { Subtype: isCff ? 'CIDFontType0C' : undefined });
      const { minX, minY, maxX, maxY } = font.bbox;
      const descriptor = context.obj({
        Type: 'FontDescriptor',
        FontName: BaseFont,
        Flags: SYMBOLIC,
        FontBBox: [minX, minY, maxX, maxY].map(scaled),
        ItalicAngle: font.italicAngle,
        Ascent: scaled(font.ascent),
        Descent: scaled(font.descent),
        CapHeight: scaled(font.capHeight || font.ascent),
        StemV: 0,
        [isCff ? 'FontFile3' : 'FontFile2']: context.register(file),
      });
      const descendant = context.obj({
        Type: 'Font',
        Subtype: isCff ? 'CIDFontType0' : 'CIDFontType2',
        CIDToGIDMap: isCff ? undefined : 'Identity',
        BaseFont,
        CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
        FontDescriptor: context.register(descriptor),
        W: [0, glyphs.map(({ advanceWidth }) => scaled(advanceWidth))],
      });
      context.assign(
        ref,
        context.obj({
          Type: 'Font',
          Subtype: 'Type0',
          BaseFont,
          Encoding: 'Identity-H',
          DescendantFonts: [context.register(descendant)],
          ToUnicode: toUnicode(context, glyphs, 4),
        }),
      );
    },
  };
}
