/** Seven colours each, which is one row on a small phone. */
export const COLOR_PALETTES = {
  ink: ['#111827', '#1E3A8A', '#2563EB', '#DC2626', '#15803D', '#7E22CE', '#92400E'],
  bright: ['#EF4444', '#F97316', '#FACC15', '#22C55E', '#14B8A6', '#3B82F6', '#EC4899'],
  pastel: ['#FFFFFF', '#FED7AA', '#FEF08A', '#BBF7D0', '#BFDBFE', '#E9D5FF', '#FBCFE8'],
  // Okabe and Ito's set for colour-blind readers, without its black.
  colorBlindSafe: ['#E69F00', '#56B4E9', '#009E73', '#F0E442', '#0072B2', '#D55E00', '#CC79A7'],
} as const;

export const RAINBOW = ['#EF4444', '#F59E0B', '#FACC15', '#22C55E', '#0EA5E9', '#A855F7'] as const;

export const RECENT_COLORS_MAX = 7;
export const OWN_COLORS_MAX = 42;
