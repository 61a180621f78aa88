export interface Size {
  readonly width: number;
  readonly height: number;
}

export const longestSide = ({ width, height }: Size): number => Math.max(width, height);

/** In whole pixels, and never empty. */
export const scaledPixels = ({ width, height }: Size, by: number): Size => ({
  width: Math.max(1, Math.round(width * by)),
  height: Math.max(1, Math.round(height * by)),
});

/** The same shape, made smaller if a side is longer than `side`. */
export const pixelsWithin = (size: Size, side: number): Size =>
  scaledPixels(size, Math.min(1, side / longestSide(size)));
