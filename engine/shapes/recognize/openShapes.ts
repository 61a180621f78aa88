import { distance, distanceToSegment, midpoint } from '../../geometry/point';
import { nearestOnTrace, resample, stepsOf, traceLength, type Trace } from '../../geometry/trace';
import { dot, minus, perpendicular, plus, sum, times, unit } from '../../geometry/vector';
import { traceOf } from '../contour';
import { figureOf, type Figure } from '../figure';
import { bestCuts, cornersAt } from './corners';
import type { Match } from './match';
import { indexOfMost, leastSquares, misfitOf, spanOf, turnsAlong } from './measures';
import { tidyEnds, withLevelSides } from './tidy';

// Distances here are shares of the stroke's span.

interface Candidate extends Match {
  /** Weighs its misfit: a freer figure fits anything better. */
  readonly handicap: number;
  readonly tolerance: number;
}

const POINTS = 49;
const MOST_SIDES = 6;
const MOST_KNOTS = 9;
const WOBBLE = 0.004;
/** The most points, at either end, that can be a hook. */
const HOOK_POINTS = 3;
const HOOK_TURN = 50;
const LEAST_TURN = 25;
/** A turn of this many degrees within two steps is a corner, which no smooth curve has. */
const CORNER_TURN = 75;
/** Degrees, left and right together. Beyond it a stroke is writing or a doodle. */
const MOST_TURNING = 620;

/** The stroke without the flicks that a pen makes as it lands and lifts. */
function withoutHooks(points: Trace): Trace {
  const fromStart = (trace: Trace): Trace => {
    const hook = turnsAlong(trace.slice(0, HOOK_POINTS + 2)).findLastIndex(
      (turn) => Math.abs(turn) > HOOK_TURN,
    );
    return trace.slice(hook + 1);
  };
  return [...fromStart([...fromStart(points)].reverse())].reverse();
}

function lineOf(points: Trace): Match | undefined {
  const [from, to] = [points[0], points[points.length - 1]];
  const length = distance(from, to);
  const isStraight = points.every((point) => distanceToSegment(point, from, to) <= 0.065 * length);
  return isStraight && traceLength(points) <= 1.08 * length
    ? { label: 'line', figure: figureOf('line', tidyEnds(from, to)) }
    : undefined;
}

/** The arc between the stroke's ends, whose centre lies on the line midway between them. */
function arcCandidate(points: Trace): Candidate {
  const [from, to] = [points[0], points[points.length - 1]];
  const middle = midpoint(from, to);
  const half = distance(from, to) / 2;
  const normal = perpendicular(unit(minus(to, from)));
  const offsets = points.map((point) => minus(point, middle));
  const [center] = leastSquares(
    offsets.map((offset) => [2 * dot(offset, normal), dot(offset, offset) - half * half]),
  );
  const side = Math.sign(sum(offsets.map((offset) => dot(offset, normal))));
  const apex = plus(middle, times(normal, center + side * Math.hypot(center, half)));
  return { label: 'arc', figure: figureOf('arc', [from, apex, to]), handicap: 0.6, tolerance: 0.03 };
}

function polylineCandidates(points: Trace, span: number): Candidate[] {
  return bestCuts(points, MOST_SIDES)
    .slice(1)
    .flatMap((cuts) => {
      const corners = cornersAt(points, cuts, false);
      const turns = turnsAlong(corners).map(Math.abs);
      const isDistinct =
        turns.every((turn) => turn >= LEAST_TURN && turn <= 165) &&
        Math.min(...stepsOf(corners)) >= 0.05 * span;
      // A bend that the hand made gradually was no corner.
      const sharpness = turnsAlong(points, 2);
      const isSharp = turns.every((turn, at) => Math.abs(sharpness[cuts[at + 1] - 2] ?? turn) >= 0.55 * turn);
      if (!isDistinct || !isSharp) return [];
      return {
        label: 'polyline',
        figure: figureOf('polyline', corners),
        handicap: 0.3 + 0.2 * turns.length,
        tolerance: 0.01 + 0.035 / turns.length,
      };
    });
}

/** The curve through the fewest of the stroke's points that follows it closely. */
function curveCandidate(points: Trace, span: number): Candidate | undefined {
  const turning = sum(turnsAlong(points.filter((_, at) => at % 3 === 0)).map(Math.abs));
  if (turning > MOST_TURNING || turnsAlong(points).some((turn) => Math.abs(turn) > CORNER_TURN))
    return undefined;
  const knots = [0, Math.floor(points.length / 2), points.length - 1];
  for (;;) {
    const figure = figureOf(
      'curve',
      knots.map((at) => points[at]),
    );
    const trace = traceOf(figure);
    const gaps = points.map((point) => distance(point, nearestOnTrace(trace, point)));
    const worst = indexOfMost(gaps, (gap) => gap);
    if (gaps[worst] <= 0.025 * span || knots.length === MOST_KNOTS)
      return { label: 'curve', figure, handicap: 1.4, tolerance: 0.016 };
    knots.splice(
      knots.findIndex((at) => at > worst),
      0,
      worst,
    );
  }
}

const tidied = (figure: Figure): Figure =>
  figure.form === 'polyline' ? { ...figure, points: withLevelSides(figure.points, false) } : figure;

/** The line, arc, polyline or smooth curve that fits the stroke best, if any fits. */
export function openShapeOf(stroke: Trace): Match | undefined {
  const points = withoutHooks(resample(stroke, POINTS));
  const line = lineOf(points);
  if (line) return line;
  const span = spanOf(points);
  const fitting = [
    arcCandidate(points),
    ...polylineCandidates(points, span),
    curveCandidate(points, span),
  ].flatMap((candidate) => {
    if (!candidate) return [];
    const trace = traceOf(candidate.figure);
    const misfit = misfitOf(points, trace).typical / span;
    // Ink that doubles back or trembles lies near the figure, but is longer than it.
    const fits =
      misfit <= candidate.tolerance && Math.abs(traceLength(stroke) / traceLength(trace) - 1) <= 0.15;
    return fits ? { ...candidate, score: (misfit + WOBBLE) * candidate.handicap } : [];
  });
  const best = fitting[indexOfMost(fitting, ({ score }) => -score)];
  return best && { label: best.label, figure: tidied(best.figure) };
}
