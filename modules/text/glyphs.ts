import type { Glyph } from '@/components/Icon';
import type { Alignment } from '@/engine/text/format';

export const MARK_GLYPHS = {
  bold: 'bold',
  italic: 'italic',
  underline: 'underline',
  strike: { path: 'M16 5H10a3 3 0 0 0-2.8 4M14 12a3.5 3.5 0 0 1 0 7H7M4 12h16' },
} as const satisfies Record<string, Glyph>;

export const LIST_GLYPHS = {
  bullet: 'list',
  number: { path: 'M11 6h10M11 12h10M11 18h10M3.5 5 5 4v6M3 15.5a1.7 1.7 0 1 1 3 1L3 20h4' },
  tick: 'check-square',
} as const satisfies Record<string, Glyph>;

export const ALIGN_GLYPHS: Record<Alignment, Glyph> = {
  left: 'align-left',
  center: 'align-center',
  right: 'align-right',
  justify: 'align-justify',
};

export const STYLES_GLYPH: Glyph = { path: 'M2 19 8 5l6 14M4.2 14h7.6M22 12v7M22 15.5a3 3.5 0 1 0 0 .01' };

export const COLOR_GLYPH: Glyph = { path: 'M6.5 16 12 3l5.5 13M8.5 11.5h7' };
