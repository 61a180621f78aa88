const light = {
  ground: '#FAFAFA',
  /** Behind the pages: darker than any light paper. */
  desk: '#E9EBF0',
  surface: '#FFFFFF',
  raised: '#F3F4F6',
  glass: 'rgba(255, 255, 255, 0.88)',
  scrim: 'rgba(17, 24, 39, 0.35)',
  accent: '#4F46E5',
  accentText: '#4F46E5',
  accentWash: '#EEEDFC',
  onAccent: '#FFFFFF',
  ink: '#111827',
  muted: '#4B5563',
  line: '#E2E8F0',
  /** The outline of a field or a button. */
  edge: '#CBD5E1',
  /** Outlines that carry meaning, such as a switch's track. */
  strongLine: '#8A93A3',
  good: '#047857',
  caution: '#B45309',
  danger: '#DC2626',
  restingShadow: '0 2px 8px rgba(17, 24, 39, 0.04)',
  floatingShadow: '0 4px 14px rgba(17, 24, 39, 0.12)',
  sheetShadow: '0 -2px 24px rgba(17, 24, 39, 0.22)',
};

export type Palette = typeof light;

// Some tones are a shade off the model's, where those fell short of 4.5:1 under or as small text.
const dark: Palette = {
  ground: '#121215',
  desk: '#0C0C0E',
  surface: '#1C1C21',
  raised: '#26262B',
  glass: 'rgba(28, 28, 33, 0.9)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  accent: '#5F62EE',
  accentText: '#8F99F9',
  accentWash: '#282845',
  onAccent: '#FFFFFF',
  ink: '#E4E4E7',
  muted: '#A1A1AA',
  line: '#2B2B32',
  edge: '#42424B',
  strongLine: '#71717A',
  good: '#10B981',
  caution: '#F59E0B',
  danger: '#F87171',
  restingShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  floatingShadow: '0 4px 14px rgba(0, 0, 0, 0.45)',
  sheetShadow: '0 -2px 24px rgba(0, 0, 0, 0.45)',
};

export const PALETTES = { light, dark } as const;
export type Scheme = keyof typeof PALETTES;

/** Things drawn over a page or a cover, which look the same in both themes. */
export const OVER_CONTENT = {
  accent: '#6366F1',
  handle: '#FFFFFF',
  sheen: 'rgba(255, 255, 255, 0.85)',
  shade: 'rgba(0, 0, 0, 0.16)',
} as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 } as const;
export const RADIUS = { small: 8, control: 14, card: 20, pill: 28 } as const;

export const SIZE = {
  target: 44,
  roundButton: 40,
  icon: 20,
  bar: 56,
  sheetWidth: 560,
  contentWidth: 1100,
  formWidth: 680,
  /** From this window width, screens take their tablet layout. */
  tabletWidth: 700,
} as const;

export const FONT = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export const TYPE = {
  display: { fontFamily: FONT.bold, fontSize: 34, letterSpacing: -0.8 },
  title: { fontFamily: FONT.bold, fontSize: 24, letterSpacing: -0.4 },
  heading: { fontFamily: FONT.semibold, fontSize: 18 },
  strong: { fontFamily: FONT.semibold, fontSize: 16 },
  body: { fontFamily: FONT.regular, fontSize: 16 },
  label: { fontFamily: FONT.medium, fontSize: 14 },
  detail: { fontFamily: FONT.regular, fontSize: 14 },
  caption: { fontFamily: FONT.medium, fontSize: 12 },
  overline: { fontFamily: FONT.bold, fontSize: 12, letterSpacing: 1.5, textTransform: 'uppercase' },
} as const;

export const MOTION = {
  pressScale: 0.97,
  pressSpring: { damping: 18, stiffness: 320, mass: 0.6 },
  duration: 300,
  curve: [0.22, 1, 0.36, 1],
  sweepMs: 900,
  noticeMs: 6000,
} as const;
