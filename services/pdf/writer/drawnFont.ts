import type { PDFContext, PDFRef } from '@cantoo/pdf-lib';
import type { Font, Glyph } from 'fontkit';

import { CLOSE, CUBIC, LINE, MOVE, QUAD } from '@/engine/drawing/path';

import { fontName, toUnicode, type EmbeddedFont } from './embeddedFont';
import { hex, numbers, pathSyntax } from './syntax';

const GLYPHS_A_FONT = 256;
const VERBS = { moveTo: MOVE, lineTo: LINE, quadraticCurveTo: QUAD, bezierCurveTo: CUBIC, closePath: CLOSE };

type ColorTables = Pick<Font, 'COLR' | 'CPAL'>;

/** In thousandths of the size, which is what viewers expect of a font's units. */
function fillSyntax({ path }: Glyph, scale: number): string {
  const flat = path.commands.flatMap(({ command, args }) => [
    VERBS[command],
    ...args.map((value) => value * scale),
  ]);
  return flat.length ? `${pathSyntax(flat)} f` : '';
}

function glyphSyntax(glyph: Glyph, font: Font, { COLR, CPAL }: ColorTables): string {
  const scale = 1000 / font.unitsPerEm;
  const base = COLR?.baseGlyphRecord?.find(({ gid }) => gid === glyph.id);
  const layers =
    base && COLR?.layerRecords.slice(base.firstLayerIndex, base.firstLayerIndex + base.numLayers);
  const drawings = layers?.map(({ gid, paletteIndex }) => {
    // A layer with no colour of its own takes the text's.
    const color = CPAL?.colorRecords[paletteIndex];
    const paint = color ? `${numbers([color.red / 255, color.green / 255, color.blue / 255], 4)} rg` : '';
    return `q ${paint} ${fillSyntax(font.getGlyph(gid), scale)} Q`;
  }) ?? [fillSyntax(glyph, scale)];
  return [`${numbers([glyph.advanceWidth * scale])} 0 d0`, ...drawings].join('\n');
}

/** Embeds glyphs as drawings, in Type 3 fonts: for colour and CFF2 fonts, which PDF cannot hold as they are. */
export function drawnFont(context: PDFContext, font: Font, colors: ColorTables): EmbeddedFont {
  const scale = 1000 / font.unitsPerEm;
  const glyphs: Glyph[] = [];
  const places = new Map<number, number>();
  const refs: PDFRef[] = [];

  const writePart = (ref: PDFRef, part: readonly Glyph[]): void => {
    const names = part.map((_, code) => `g${code}`);
    const drawings = part.map((glyph) =>
      context.register(context.flateStream(glyphSyntax(glyph, font, colors))),
    );
    const { minX, minY, maxX, maxY } = font.bbox;
    context.assign(
      ref,
      context.obj({
        Type: 'Font',
        Subtype: 'Type3',
        Name: fontName(font),
        FontBBox: [minX, minY, maxX, maxY].map((side) => side * scale),
        FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
        CharProcs: Object.fromEntries(names.map((name, code) => [name, drawings[code]])),
        Encoding: { Differences: [0, ...names] },
        FirstChar: 0,
        LastChar: part.length - 1,
        Widths: part.map(({ advanceWidth }) => advanceWidth * scale),
        Resources: {},
        ToUnicode: toUnicode(context, part, 2),
      }),
    );
  };
  return {
    font,
    encode(glyph) {
      const place = places.get(glyph.id) ?? glyphs.push(glyph) - 1;
      places.set(glyph.id, place);
      const ref = (refs[Math.floor(place / GLYPHS_A_FONT)] ??= context.nextRef());
      return { ref, code: hex(place % GLYPHS_A_FONT, 2) };
    },
    write: () =>
      refs.forEach((ref, at) => writePart(ref, glyphs.slice(at * GLYPHS_A_FONT, (at + 1) * GLYPHS_A_FONT))),
  };
}
