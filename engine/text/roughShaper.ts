import { boundariesOf } from './boundaries';
import type { Shaper, TextFace } from './shaper';

export const NO_FACE: TextFace = {
  family: '',
  fakeBold: false,
  fakeItalic: false,
  bytes: async () => new Uint8Array(),
};

const ADVANCE = 0.5;

/** Gives every character the same width, so that a box can be edited while its fonts are still loading. */
export const roughShaper: Shaper = {
  missing: () => undefined,
  faces: (text) => [{ start: 0, end: text.length, face: NO_FACE }],
  widthOf: ({ text, size }) => (boundariesOf(text).length - 1) * size * ADVANCE,
  caretsIn: ({ size, rtl }, offsets) =>
    offsets.map((_, at) => (rtl ? offsets.length - 1 - at : at) * size * ADVANCE),
  lineStarts(runs, width) {
    const starts = [0];
    let base = 0;
    let used = 0;
    let word = { start: 0, used: 0 };
    for (const { text, size } of runs) {
      for (const offset of boundariesOf(text).slice(0, -1)) {
        const isSpace = text[offset] === ' ';
        if (!isSpace && used && used + size * ADVANCE > width) {
          starts.push(word.used ? word.start : base + offset);
          used = word.used ? used - word.used : 0;
          word = { start: 0, used: 0 };
        }
        used += size * ADVANCE;
        if (isSpace) word = { start: base + offset + 1, used };
      }
      base += text.length;
    }
    return starts;
  },
};
