import type { InkStyle } from './inkStyle';

/** The ellipse that a pen presses on the page. A pressure of 0.5 gives the pen's nominal width. */
export interface Nib {
  /** The direction of the long axis. */
  readonly cos: number;
  readonly sin: number;
  /** The short axis as a share of the long one. */
  readonly aspect: number;
  /** Half the long axis. */
  radius(pressure: number): number;
}

const ROUND = { cos: 1, sin: 0, aspect: 1 };
const THINNEST = 0.1;

export function nibOf({ width, style, isHighlighter, tip, nibAngle, flex }: InkStyle): Nib {
  const half = width / 2;
  if (isHighlighter)
    return { ...(tip === 'chisel' ? { cos: 0, sin: 1, aspect: 0.25 } : ROUND), radius: () => half };
  switch (style) {
    case 'ballpoint':
      return { ...ROUND, radius: (pressure) => half * (0.8 + 0.4 * pressure) };
    case 'brush':
      return {
        ...ROUND,
        radius: (pressure) => Math.max(THINNEST, half * 2 * pressure * Math.sqrt(2 * pressure)),
      };
    case 'fountain': {
      const angle = (-nibAngle * Math.PI) / 180;
      const radius = (pressure: number): number => half * 1.5 * (1 + flex * 1.6 * (pressure - 0.5));
      return { cos: Math.cos(angle), sin: Math.sin(angle), aspect: 0.25, radius };
    }
  }
}

/** Half the inked width of a stroke that runs along (`dx`, `dy`). */
export function halfWidth(
  { cos, sin, aspect, radius }: Nib,
  pressure: number,
  dx: number,
  dy: number,
): number {
  const length = Math.hypot(dx, dy);
  if (aspect === 1 || !length) return radius(pressure);
  return (radius(pressure) * Math.hypot(dx * sin - dy * cos, aspect * (dx * cos + dy * sin))) / length;
}
