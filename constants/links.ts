export const LINK_LABEL = { maxLength: 80, size: 13, padding: 4 } as const;
/** In screen pixels: a shorter drag with the link tool is a tap, and a tap this near to a link hits it. */
export const LINK_TAP_SLOP = 8;
/** In points. A drag along a line of writing has no height of its own. */
export const LINK_MIN_SIDE = 16;
