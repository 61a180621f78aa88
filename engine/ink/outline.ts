import type { Point } from '../geometry/point';
import type { CenterLine } from './CenterLine';
import { dashPattern, type InkStyle } from './inkStyle';
import { nibOf } from './nib';
import { PRESSURE, STRIDE, X, Y } from './points';
import { Ribbon } from './Ribbon';

/** A flat nib's edge swings round quickly in a turn, so a bent segment is traced in this many steps a radian. */
const FLAT_NIB_STEPS = 5;

/** A stretch of a centre line between two fractional point indexes, and how far along its stroke that begins. */
interface Stretch {
  readonly from: number;
  readonly to: number;
  readonly travelled: number;
}

function trace(
  ribbon: Ribbon,
  line: CenterLine,
  { x, y }: Point,
  from: number,
  to: number,
  flatNib: boolean,
): void {
  const { points, tangents, corners } = line;
  const addAt = (segment: number, t: number): void => {
    const index = segment + t;
    const [dx, dy] = [line.slopeAt(segment, t, X), line.slopeAt(segment, t, Y)];
    ribbon.add(x + line.valueAt(index, X), y + line.valueAt(index, Y), dx, dy, line.valueAt(index, PRESSURE));
  };
  const first = Math.min(Math.floor(from), line.count - 2);
  addAt(first, from - first);
  for (let i = first; i < to && to > from; i++) {
    const start = i === first ? from - i : 0;
    const end = to < i + 1 ? to - i : 1;
    const at = i * 4;
    if (i > first && corners[i]) {
      ribbon.endRun();
      ribbon.add(
        x + points[i * STRIDE + X],
        y + points[i * STRIDE + Y],
        tangents[at],
        tangents[at + 1],
        points[i * STRIDE + PRESSURE],
      );
    }
    if (flatNib) {
      const steps = Math.ceil(
        Math.hypot(tangents[at + 2] - tangents[at], tangents[at + 3] - tangents[at + 1]) * FLAT_NIB_STEPS,
      );
      for (let step = 1; step < steps; step++) addAt(i, start + ((end - start) * step) / steps);
    }
    const next = (i + 1) * STRIDE;
    if (end < 1) addAt(i, end);
    else
      ribbon.add(
        x + points[next + X],
        y + points[next + Y],
        tangents[at + 2],
        tangents[at + 3],
        points[next + PRESSURE],
      );
  }
  ribbon.endRun();
}

/** The inked parts of a dashed stretch. They depend on distance alone, never on speed. */
function* dashesIn(
  line: CenterLine,
  { from, to, travelled }: Stretch,
  ink: number,
  gap: number,
): Iterable<[number, number]> {
  const period = ink + gap;
  const end = travelled + line.distance(from, to);
  let segment = from;
  let reached = travelled;
  const indexAt = (distance: number): number => {
    while (segment < to - 1 && reached + line.lengths[segment] < distance) reached += line.lengths[segment++];
    return Math.min(to, segment + (distance - reached) / (line.lengths[segment] || 1));
  };
  for (let start = Math.floor(travelled / period) * period; start <= end; start += period) {
    if (start + ink >= travelled)
      yield [indexAt(Math.max(start, travelled)), indexAt(Math.min(start + ink, end))];
  }
}

/** The inked area of a stretch that begins and ends on whole points, which are relative to `origin`. */
export function outlineOf(line: CenterLine, style: InkStyle, origin: Point, stretch: Stretch): number[] {
  const nib = nibOf(style);
  const pattern = dashPattern(style.dash, style.width);
  // A lone dot is round with any pen, as a blot of ink is.
  const ribbon = new Ribbon(line.count === 1 && !style.isHighlighter ? { ...nib, aspect: 1 } : nib);
  if (line.count === 1) {
    ribbon.add(origin.x + line.points[X], origin.y + line.points[Y], 1, 0, line.points[PRESSURE]);
    ribbon.endRun();
  } else {
    const parts = pattern ? dashesIn(line, stretch, ...pattern) : [[stretch.from, stretch.to]];
    for (const [from, to] of parts) trace(ribbon, line, origin, from, to, nib.aspect < 1);
  }
  return ribbon.path;
}
