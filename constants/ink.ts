import { PAPER_TONES } from './paper';

export const INK_COLORS = [
  PAPER_TONES.white.ink,
  '#2563EB',
  '#DC2626',
  '#059669',
  '#D97706',
  '#7C3AED',
] as const;
export const HIGHLIGHT_COLORS = ['#FFE600', '#5BF27A', '#FF7EC8', '#5CD3FF', '#FFAA3C', '#BE9BFF'] as const;

export const QUICK_WIDTHS = { pen: [0.75, 1.5, 3], highlighter: [8, 14, 20] } as const;
export const ERASER_SIZES = { min: 2, max: 60, quick: [4, 12, 32] } as const;
