export const TITLE_MAX_LENGTH = 80;
export const BIN_DAYS = 30;
export const UNDO_STEPS = 500;
export const ZOOM_RANGE = { min: 0.25, max: 8 } as const;
export const ZOOM_STEP = 1.25;
export const PEN_WIDTH_RANGE = { min: 0.5, max: 20 } as const;

/** Far beyond the largest page that PDF allows (14,400 pt), and still exact to 0.01 pt in a 32-bit float. */
export const COORDINATE_MAX = 100_000;

/** In degrees, either way. */
export const ROTATION_MAX = 360_000;

const MEBIBYTE = 1024 * 1024;

export const FILE_LIMITS = {
  bytes: 1024 * MEBIBYTE,
  unpackedBytes: 2048 * MEBIBYTE,
  /** A page of 10,000 strokes takes about a tenth of this. */
  jsonBytes: 96 * MEBIBYTE,
  entries: 50_000,
  pages: 20_000,
  objectsOnPage: 100_000,
} as const;

export const STROKE_POINTS_MAX = 100_000;
