export const TEXT_MAX_LENGTH = 100_000;
export const TEXT_SIZE_RANGE = { min: 6, max: 144 } as const;
/** Another tool's file may hold sizes that the app does not offer. */
export const TEXT_SIZE_READ_MAX = 2000;
export const LINE_SPACING_RANGE = { min: 0.8, max: 3 } as const;
export const INDENT_MAX = 8;
export const TEXT_PADDING_MAX = 48;
export const TEXT_BORDER_RANGE = { min: 0.5, max: 8 } as const;
export const TEXT_STYLE_LIMITS = { count: 40, nameLength: 40 } as const;

/** In points: the narrowest box, the least room that a new one gets, and its distance from the page's edge. */
export const TEXT_BOX = { minWidth: 24, minRoom: 120, pageMargin: 20, indentStep: 20 } as const;

/** Shares of the font size. They are the same for every font, so that a fallback never moves a line. */
export const TEXT_METRICS = {
  ascent: 1,
  descent: 0.3,
  /** What glyphs really reach, which decides how many rulings a line takes. */
  inkAscent: 0.85,
  inkDescent: 0.25,
  /** How far swashes and stacked accents may stand outside their line. */
  overhang: 0.6,
  markerWidth: 1.5,
  scriptScale: 0.65,
  superRise: 0.36,
  subDrop: 0.14,
} as const;

export const TEXT_COLORS = [
  '#111827',
  '#6B7280',
  '#DC2626',
  '#C2410C',
  '#047857',
  '#1D4ED8',
  '#7E22CE',
  '#FFFFFF',
] as const;
export const TEXT_TINTS = [
  '#FEF08A',
  '#BBF7D0',
  '#BAE6FD',
  '#FBCFE8',
  '#FED7AA',
  '#E5E7EB',
  '#FFFFFF',
] as const;
