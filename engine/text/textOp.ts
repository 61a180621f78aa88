import { colord } from 'colord';

import { PAPER_TONES } from '@/constants/paper';

import type { Rect } from '../geometry/rect';
import { PLAIN_CHARS, PLAIN_PARAGRAPH, type Alignment } from './format';
import { uniformText, withLineFeeds, type RichText } from './richText';

/** Horizontal lines `spacing` apart, one of them at `y`. */
export interface Rules {
  readonly y: number;
  readonly spacing: number;
}

/** A text, and the column that it flows down from `x` and `y`. */
export interface TextFlow {
  readonly text: RichText;
  readonly x: number;
  readonly y: number;
  readonly width: number;
  /** The colour of text that has none of its own. */
  readonly ink: string;
  /** If given, every baseline lies on one of them. */
  readonly rules?: Rules;
}

export interface TextOp extends TextFlow {
  readonly type: 'text';
  /** Holds all that it draws. */
  readonly rect: Rect;
}

export interface LabelStyle {
  readonly size: number;
  readonly color: string;
  readonly align?: Alignment;
  readonly bold?: boolean;
}

/** Plain text in the default font, for templates and captions. The first baseline is `size` below the top, and a line takes 1.3 of it. */
export function labelOp(
  content: string,
  rect: Rect,
  { size, color, align = 'left', bold = false }: LabelStyle,
): TextOp {
  const text = uniformText(
    withLineFeeds(content),
    { ...PLAIN_CHARS, size, bold },
    { ...PLAIN_PARAGRAPH, align },
  );
  return { type: 'text', rect, text, x: rect.minX, y: rect.minY, width: rect.maxX - rect.minX, ink: color };
}

/** The ink that reads on a background. */
export const inkOn = (background: string): string =>
  PAPER_TONES[colord(background).isDark() ? 'dark' : 'white'].ink;
