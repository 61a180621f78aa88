export const SHAPE_POINTS_MAX = 256;
export const SHAPE_WIDTH_RANGE = { min: 0.05, max: 1000 } as const;
export const SHAPE_CORNERS_RANGE = { min: 3, max: 12 } as const;
export const STAR_DEPTH_RANGE = { min: 0.1, max: 0.95 } as const;
export const CORNER_RADIUS_MAX = 60;
export const FILL_OPACITY_RANGE = { min: 0.05, max: 1 } as const;

/** A constrained drag turns in steps of this many degrees. */
export const ANGLE_STEP = 15;
/** In pixels on screen. */
export const SNAP_REACH = 7;
export const HANDLE_REACH = { touch: 22, pen: 12, mouse: 10 } as const;

/**
 * A stroke less than this many points across is writing, and a hold leaves it alone. Open strokes get the wider
 * margin, since tall letters and brackets look like lines and arcs.
 */
export const LETTER_SIZE = { closed: 30, open: 48 } as const;

export const FILL_COLORS = ['#60A5FA', '#F87171', '#34D399', '#FBBF24', '#A78BFA', '#9CA3AF'] as const;
