export const PAGE_DIMENSIONS = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
  phone: { width: 360, height: 640 },
} as const;

/** A page's colours are its own: the app's theme never changes them. */
export const PAPER_TONES = {
  white: { paper: '#FFFFFF', rule: '#CBD5E1', accent: '#F0A9A9', ink: '#111827' },
  cream: { paper: '#FBF5E6', rule: '#D9CDB0', accent: '#DDA391', ink: '#111827' },
  dark: { paper: '#1F2024', rule: '#3F424B', accent: '#7A4A4F', ink: '#F4F4F5' },
} as const;

export const PAPER_COLORS = ['white', 'cream', 'dark'] as const;

export const RULING_SPACING = { min: 12, default: 22, max: 48 } as const;

export const COVER_COLORS = [
  '#6366F1',
  '#0EA5E9',
  '#10B981',
  '#F59E0B',
  '#EF4444',
  '#EC4899',
  '#475569',
] as const;
