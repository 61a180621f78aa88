import type { PDFRef } from '@cantoo/pdf-lib';
import bidiFactory from 'bidi-js';

import type { WordOp } from '../protocol';
import type { EmbeddedFont } from './embeddedFont';
import { matrixSyntax, numbers, rgb, utf16Hex } from './syntax';

/** As Skia slants and thickens a face that has no italic or bold of its own. */
const FAKE_SLANT = 0.25;
const FAKE_BOLD_STROKE = 1 / 32;
/** These scripts reorder their letters, so the glyphs alone do not spell the word. */
const REORDERING = /[\u0900-\u0dff\u1000-\u109f\u1780-\u17ff]/;

const bidi = bidiFactory();

/** Brackets face the other way in right-to-left text, which fontkit leaves to its caller. */
const mirrored = (text: string): string =>
  Array.from(text, (character) => bidi.getMirroredCharacter(character) ?? character).join('');

/** Shapes a word and shows it, with its kerning and marks, where the screen's layout put it. */
export function wordSyntax(word: WordOp, embedded: EmbeddedFont, nameOf: (font: PDFRef) => string): string {
  const { text, size, origin } = word;
  const { font } = embedded;
  const { glyphs, positions } = font.layout(
    word.rtl ? mirrored(text) : text,
    undefined,
    undefined,
    undefined,
    word.rtl ? 'rtl' : 'ltr',
  );
  const thousandths = (length: number): string => numbers([(length * 1000) / font.unitsPerEm]);

  let shown = '';
  let state: string | undefined;
  let overshoot = 0;
  glyphs.forEach((glyph, at) => {
    const { xAdvance, xOffset, yOffset } = positions[at];
    const { ref, code } = embedded.encode(glyph);
    const wanted = `${nameOf(ref)} ${numbers([size])} Tf ${numbers([(yOffset * size) / font.unitsPerEm])} Ts`;
    if (wanted !== state) shown += `${state ? '] TJ ' : ''}${wanted} [`;
    state = wanted;
    shown += `${overshoot === xOffset ? '' : thousandths(overshoot - xOffset)}<${code}>`;
    overshoot = xOffset + glyph.advanceWidth - xAdvance;
  });
  if (!state) return '';

  const color = rgb(word.color);
  const weight = word.fakeBold ? `${color} RG ${numbers([size * FAKE_BOLD_STROKE], 3)} w 2 Tr` : '';
  const place = matrixSyntax([1, 0, word.fakeItalic ? FAKE_SLANT : 0, -1, origin.x, origin.y]);
  const body = REORDERING.test(text)
    ? `/Span << /ActualText <feff${utf16Hex(text)}> >> BDC ${shown}] TJ EMC`
    : `${shown}] TJ`;
  return `${color} rg BT ${weight} ${place} Tm ${body} ET`;
}
