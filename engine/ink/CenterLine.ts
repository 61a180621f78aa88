import { STRIDE, X, Y } from './points';

/** The curve at a point depends on no point further away than this. */
export const CURVE_REACH = 4;

const ALWAYS_CORNER = 1.75;
const MAYBE_CORNER = 0.9;

/** Plain arrays, since a typed one of this size takes longer to make than to fill. */
const zeros = (count: number): number[] => new Array<number>(count).fill(0);

/** The smooth curve through a stroke's points, with its sharp corners kept. Segment `i` joins points `i` and `i + 1`. */
export class CenterLine {
  readonly count: number;
  readonly lengths: number[];
  /** The unit tangents at each segment's start and end: four numbers a segment. */
  readonly tangents: number[];
  readonly corners: number[];

  constructor(readonly points: ArrayLike<number>) {
    const count = (this.count = points.length / STRIDE);
    const lengths = (this.lengths = zeros(count));
    const tangents = (this.tangents = zeros(count * 4));
    const corners = (this.corners = zeros(count));
    const turns = zeros(count + 1);

    let dx = 1;
    let dy = 0;
    for (let i = 0; i < count - 1; i++) {
      const at = i * STRIDE;
      const x = points[at + STRIDE + X] - points[at + X];
      const y = points[at + STRIDE + Y] - points[at + Y];
      const length = (lengths[i] = Math.sqrt(x * x + y * y));
      if (length) {
        if (i) turns[i] = Math.abs(Math.atan2(dx * y - dy * x, dx * x + dy * y));
        dx = x / length;
        dy = y / length;
      }
      tangents[i * 4] = tangents[i * 4 + 2] = dx;
      tangents[i * 4 + 1] = tangents[i * 4 + 3] = dy;
    }

    corners[0] = corners[count - 1] = 1;
    for (let i = 1; i < count - 1; i++) {
      // A small loop turns as sharply as a corner does, but at its neighbours too.
      const alone = count > 3 && turns[i] > MAYBE_CORNER && turns[i - 1] + turns[i + 1] < 0.6 * turns[i];
      if (alone || turns[i] > ALWAYS_CORNER || !lengths[i] || !lengths[i - 1]) {
        corners[i] = 1;
        continue;
      }
      const at = i * 4;
      const x = tangents[at - 2] * lengths[i] + tangents[at] * lengths[i - 1];
      const y = tangents[at - 1] * lengths[i] + tangents[at + 1] * lengths[i - 1];
      const length = Math.sqrt(x * x + y * y);
      tangents[at - 2] = tangents[at] = x / length;
      tangents[at - 1] = tangents[at + 1] = y / length;
    }
    for (let i = 0; i < count - 1; i++) {
      if (corners[i] !== corners[i + 1])
        this.continueArc(corners[i] ? i * 4 : i * 4 + 2, corners[i] ? i * 4 + 2 : i * 4);
    }
  }

  /** One channel at a fractional point index. Positions follow the curve, and the rest run straight. */
  valueAt(index: number, channel: number): number {
    const i = Math.floor(index);
    const t = index - i;
    const from = this.points[i * STRIDE + channel];
    if (!t) return from;
    const span = this.points[(i + 1) * STRIDE + channel] - from;
    if (channel > Y) return from + span * t;
    const bend = this.tangents[i * 4 + channel] * (1 - t) - this.tangents[i * 4 + 2 + channel] * t;
    return from + span * t * t * (3 - 2 * t) + this.lengths[i] * t * (1 - t) * bend;
  }

  /** The curve's direction at `t` along a segment, at any length. */
  slopeAt(segment: number, t: number, channel: typeof X | typeof Y): number {
    const span = this.points[(segment + 1) * STRIDE + channel] - this.points[segment * STRIDE + channel];
    const start = this.tangents[segment * 4 + channel];
    const end = this.tangents[segment * 4 + 2 + channel];
    return (
      (6 * span * t * (1 - t)) / (this.lengths[segment] || 1) +
      start * (1 - t) * (1 - 3 * t) +
      end * t * (3 * t - 2)
    );
  }

  /** The length of the chords between two fractional point indexes. */
  distance(from: number, to: number): number {
    let sum = 0;
    for (let i = Math.floor(from); i < to; i++)
      sum += this.lengths[i] * (Math.min(to, i + 1) - Math.max(from, i));
    return sum;
  }

  /** Mirrors a segment's known tangent in its chord, which its free end still holds, so that it ends as an arc. */
  private continueArc(free: number, known: number): void {
    const { tangents } = this;
    const twice = 2 * (tangents[known] * tangents[free] + tangents[known + 1] * tangents[free + 1]);
    tangents[free] = twice * tangents[free] - tangents[known];
    tangents[free + 1] = twice * tangents[free + 1] - tangents[known + 1];
  }
}
