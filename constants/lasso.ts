/** Sizes on the screen, in pixels, whatever the zoom. */
export const LASSO_PIXELS = {
  /** A pointer that strays less than this has tapped. */
  slop: 6,
  tapReach: 10,
  line: 1.5,
  dash: 5,
  /** Between the objects and the frame around them. */
  padding: 8,
  /** The same for a shape, whose own handles lie on its outline. */
  shapePadding: 22,
  smallestFrame: 44,
  handleReach: 22,
  /** A handle reaches less far into the frame, which leaves room to drag a small selection. */
  innerHandleReach: 10,
  /** Objects that span less than this get no handles that stretch them that way. */
  shortestStretched: 32,
  turnHandleGap: 34,
} as const;

export const LONG_PRESS_MS = 450;

/** Dragging this near an edge of the view scrolls it, at up to this many pixels a millisecond. */
export const EDGE_SCROLL = { zone: 56, speed: 0.9 } as const;

export const TURN = { step: 15, squareWithin: 3 } as const;

/** A resized selection is no smaller than this many points, and no larger than this many pages. */
export const RESIZE_LIMITS = { points: 6, pages: 3 } as const;

/** Lengths on the page, in points. */
export const LASSO_POINTS = {
  /** How much of an object always stays on its page. */
  keptOnPage: 24,
  copyOffset: 16,
  nudge: 1,
  largeNudge: 10,
  pageMargin: 36,
  /** Strokes this close are one piece of handwriting. */
  wordGap: 16,
  lineGap: 5,
} as const;

export const LOCK_BADGES_MAX = 12;
