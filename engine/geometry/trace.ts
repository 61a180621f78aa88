import { distance, type Point } from './point';
import { between, sum } from './vector';

/** Points joined by straight lines. */
export type Trace = readonly Point[];

export const stepsOf = (trace: Trace): number[] =>
  trace.slice(1).map((point, at) => distance(trace[at], point));

export const traceLength = (trace: Trace): number => sum(stepsOf(trace));

/** `count` points evenly spaced along a trace of two or more, from its first to its last. */
export function resample(trace: Trace, count: number): Point[] {
  const steps = stepsOf(trace);
  const spacing = sum(steps) / (count - 1);
  let step = 0;
  let passed = 0;
  return Array.from({ length: count }, (_, at) => {
    while (step < steps.length - 1 && passed + steps[step] < at * spacing) passed += steps[step++];
    return between(trace[step], trace[step + 1], (at * spacing - passed) / (steps[step] || 1));
  });
}

/** The same trace, with points added until no step is longer than `longest`. */
export const subdivide = (trace: Trace, longest: number): Point[] => [
  trace[0],
  ...stepsOf(trace).flatMap((step, at) =>
    resample(trace.slice(at, at + 2), Math.ceil(step / longest) + 1).slice(1),
  ),
];

export function nearestOnTrace(trace: Trace, { x, y }: Point): Point {
  let [nearestX, nearestY, least] = [trace[0].x, trace[0].y, Infinity];
  for (let at = 1; at < trace.length; at++) {
    const from = trace[at - 1];
    const dx = trace[at].x - from.x;
    const dy = trace[at].y - from.y;
    const share = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const along = share < 0 ? 0 : share > 1 ? 1 : share;
    const footX = from.x + along * dx;
    const footY = from.y + along * dy;
    const squared = (footX - x) * (footX - x) + (footY - y) * (footY - y);
    if (squared >= least) continue;
    least = squared;
    nearestX = footX;
    nearestY = footY;
  }
  return { x: nearestX, y: nearestY };
}

/** Whether the trace, taken as closed, winds around the point. */
export function encloses(trace: Trace, { x, y }: Point): boolean {
  let winding = 0;
  for (let at = 0; at < trace.length; at++) {
    const from = trace[at];
    const to = trace[(at + 1) % trace.length];
    if (from.y <= y === to.y <= y) continue;
    if (x < from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x)) winding += to.y > from.y ? 1 : -1;
  }
  return winding !== 0;
}
