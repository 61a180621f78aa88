import { PAPER_TONES } from '@/constants/paper';

import type { Blend } from '../drawing/ops';
import type { Page } from '../model/page';

export const PEN_STYLES = ['ballpoint', 'fountain', 'brush'] as const;
export const DASHES = ['solid', 'dashed', 'dotted'] as const;
export const TIPS = ['round', 'chisel'] as const;

export type PenStyle = (typeof PEN_STYLES)[number];
export type Dash = (typeof DASHES)[number];

/** All that decides how a stroke's points look. */
export interface InkStyle {
  readonly color: string;
  readonly width: number;
  readonly style: PenStyle;
  readonly isHighlighter: boolean;
  readonly opacity: number;
  readonly dash: Dash;
  /** A highlighter's. */
  readonly tip: (typeof TIPS)[number];
  /** A fountain nib's broad edge, in degrees up from level. */
  readonly nibAngle: number;
  /** How far a fountain nib spreads under pressure, from 0 to 1. */
  readonly flex: number;
}

/** Shows as the paper's own ink colour, so that it is readable on light and dark paper alike. */
const DEFAULT_INK = PAPER_TONES.white.ink;
export const HIGHLIGHT_OPACITY = 0.5;

export const BALLPOINT: InkStyle = {
  color: DEFAULT_INK,
  width: 1.5,
  style: 'ballpoint',
  isHighlighter: false,
  opacity: 1,
  dash: 'solid',
  tip: 'round',
  nibAngle: 40,
  flex: 0.5,
};

export const colorOn = (page: Pick<Page, 'paperColor'>, color: string): string =>
  color === DEFAULT_INK ? PAPER_TONES[page.paperColor].ink : color;

/** Multiplying leaves black print black. On dark paper it would show nothing, so there a fainter tint is laid on. */
export function tintOn(
  page: Pick<Page, 'paperColor'>,
  { isHighlighter, opacity }: Pick<InkStyle, 'isHighlighter' | 'opacity'>,
): { opacity: number; blend: Blend } {
  if (!isHighlighter) return { opacity, blend: 'normal' };
  return page.paperColor === 'dark'
    ? { opacity: opacity * 0.6, blend: 'normal' }
    : { opacity, blend: 'multiply' };
}

/** The lengths of ink and gap along the centre line. Round caps add one width to the ink, and take it from the gap. */
export function dashPattern(dash: Dash, width: number): readonly [ink: number, gap: number] | undefined {
  if (dash === 'solid') return undefined;
  return dash === 'dashed' ? [2 * width + 3, 2.5 * width + 2] : [0, 2 * width + 1.5];
}
