import { directionOf, LEVEL_TOLERANCE, snapAngle } from '../../geometry/angle';
import { chain, mapPoint } from '../../geometry/matrix';
import { distance, distanceToSegment, midpoint } from '../../geometry/point';
import { resample, stepsOf, traceLength, type Trace } from '../../geometry/trace';
import { cross, mean, sum } from '../../geometry/vector';
import { ring } from '../figure';
import { bestCuts, cornersAt } from './corners';
import { fitEllipse, tidyEllipse } from './ellipse';
import { CLOSINGS, loopOf, type Loop } from './loop';
import type { Label, Match } from './match';
import { closedUp, indexOfMost, misfitOf, turnsAround } from './measures';
import { pentagramOf, starOutlineOf } from './stars';
import { tidyPolygon, tidyQuadrilateral, tidyRectangle, tidyTriangle } from './tidy';

// Distances here are in the loop's frame, so they are shares of its radius.

interface Candidate {
  readonly outline: Trace;
  /** How many inward corners it has. */
  readonly notches: number;
  /** Weighs its misfit: more corners fit anything better, and must earn their place. */
  readonly handicap: number;
  /** The largest typical misfit at which it is still believed. */
  readonly tolerance: number;
  match(misfit: number): Match;
}

/** Only stars have the last two. */
const CORNER_COUNTS = [3, 4, 5, 6, 7, 8, 10, 12];
const MOST_PLAIN_CORNERS = 8;
/** No hand fits better than this, so smaller misfits tell candidates apart no further. */
const WOBBLE = 0.012;
/** How far a hook or an overshoot may stray from the outline. The more telling the shape, the further. */
const TAIL_REACH: Partial<Record<Label, number>> = { star: 1.2, triangle: 0.72 };
const PLAIN_TAIL_REACH = 0.65;
/** The share of one side that may be left undrawn. */
const SIDE_GAP = 0.62;
/** A gap this small is no gap, even if it is a whole side. */
const SMALL_GAP = 0.45;
const SHORTEST_SIDE = 0.25;
/** Degrees that the ink turns inwards at a notch, and how many a careless hand adds. A cloud has more. */
const NOTCH = { turn: 30, stray: 2 };
const CIRCLE = closedUp(ring(24));

function ellipseCandidate({ drawn, gap, toPage }: Loop): Candidate | undefined {
  const fit = fitEllipse(drawn);
  if (!fit) return undefined;
  const outline = CIRCLE.map((point) => mapPoint(fit, point));
  // A stroke that goes there and back along an arc, or round twice, can lie close to an ellipse as well.
  const laps = traceLength(closedUp(drawn)) / traceLength(outline);
  if (laps < 0.85 || laps > 1.2) return undefined;
  return {
    outline,
    notches: 0,
    handicap: 1,
    tolerance: 0.1 - 0.025 * gap,
    match: () => tidyEllipse(chain(fit, toPage)),
  };
}

/** A careless box has slanted sides, but bent ones too. Straight sides at a slant were meant, and so was a diamond. */
function isRectangle(corners: Trace, misfit: number): boolean {
  const slant = mean(turnsAround(corners).map((turn) => Math.abs(turn - 90)));
  const standsOnCorner = [0, 1].every(
    (at) => snapAngle(directionOf(corners[at], corners[at + 2]), 90, LEVEL_TOLERANCE) % 90 === 0,
  );
  return slant <= (standsOnCorner ? 12 : Math.min(33, 13 + 420 * misfit));
}

function isCovered(outline: Trace, { drawn, gap }: Loop): boolean {
  if (gap <= SMALL_GAP) return true;
  const middle = midpoint(drawn[0], drawn[drawn.length - 1]);
  const side = indexOfMost(
    [...stepsOf(outline).keys()],
    (at) => -distanceToSegment(middle, outline[at], outline[at + 1]),
  );
  return gap <= SIDE_GAP * distance(outline[side], outline[side + 1]);
}

/** `sharpTurn` is how many degrees the ink turns right at the corners, rather than along the sides. */
function polygonCandidate(found: Trace, sharpTurn: number, loop: Loop): Candidate | undefined {
  const corners = sum(turnsAround(found)) < 0 ? [...found].reverse() : found;
  const outline = closedUp(corners);
  if (!isCovered(outline, loop)) return undefined;
  const count = corners.length;
  const onPage = corners.map((corner) => mapPoint(loop.toPage, corner));
  const star = pentagramOf(onPage) ?? starOutlineOf(onPage);
  if (star)
    return {
      outline,
      notches: count,
      handicap: 1,
      tolerance: 0.17,
      match: () => ({ label: 'star', figure: star }),
    };

  const turns = turnsAround(corners);
  const sizes = turns.map(Math.abs);
  const sharpness = sharpTurn / sum(sizes);
  const isSimple = Math.abs(sum(turns) - 360) < 1;
  const isDistinct = Math.min(...sizes) >= 160 / count && Math.min(...stepsOf(outline)) >= SHORTEST_SIDE;
  if (count > MOST_PLAIN_CORNERS || !isSimple || !isDistinct || sharpness < (count > 4 ? 0.7 : 0.45))
    return undefined;
  const notches = turns.filter((turn) => turn < 0).length;
  if (count > 4 || notches) {
    const match = (): Match => ({ label: 'polygon', figure: tidyPolygon(onPage) });
    return { outline, notches, handicap: (notches ? 3.2 : 1.5) + 0.08 * count, tolerance: 0.035, match };
  }
  const match = (misfit: number): Match => {
    if (count === 3) return { label: 'triangle', figure: tidyTriangle(onPage) };
    if (isRectangle(onPage, misfit)) return { label: 'rectangle', figure: tidyRectangle(onPage) };
    return { label: 'polygon', figure: tidyQuadrilateral(onPage) };
  };
  return {
    outline,
    notches,
    handicap: count === 3 ? 0.8 : 1.2,
    tolerance: 0.13 * Math.min(1, sharpness),
    match,
  };
}

function polygonCandidates(loop: Loop): (Candidate | undefined)[] {
  const turns = turnsAround(loop.ring.slice(0, -1), 2);
  return bestCuts(loop.ring, Math.max(...CORNER_COUNTS))
    .filter((_, at) => CORNER_COUNTS.includes(at + 1))
    .map((cuts) => {
      const sharpTurn = sum(cuts.slice(0, -1).map((cut) => Math.abs(turns[cut])));
      return polygonCandidate(cornersAt(loop.ring, cuts, true), sharpTurn, loop);
    });
}

function notchesIn({ ring: points, toPage }: Loop): number {
  const onPage = resample(
    points.map((point) => mapPoint(toPage, point)),
    points.length,
  ).slice(1);
  const way = Math.sign(sum(onPage.map((point, at) => cross(onPage[(at || onPage.length) - 1], point))));
  const inward = turnsAround(onPage, 2).map(
    (turn) => way * turn < -NOTCH.turn && way * turn > NOTCH.turn - 180,
  );
  return inward.filter((isInward, at) => isInward && !inward.at(at - 1)).length;
}

function bestFit(loop: Loop): Match | undefined {
  const notches = notchesIn(loop);
  const fitting = [ellipseCandidate(loop), ...polygonCandidates(loop)].flatMap((candidate) => {
    if (!candidate || notches > candidate.notches + NOTCH.stray) return [];
    const misfit = misfitOf(loop.drawn, candidate.outline).typical;
    if (misfit > candidate.tolerance) return [];
    const onPage = candidate.outline.map((point) => mapPoint(loop.toPage, point));
    const stray = misfitOf(loop.tails, onPage).worst / loop.radius;
    const match = candidate.match(misfit);
    const score = (misfit + WOBBLE) * candidate.handicap;
    return stray <= (TAIL_REACH[match.label] ?? PLAIN_TAIL_REACH) ? { match, score } : [];
  });
  return fitting[indexOfMost(fitting, ({ score }) => -score)]?.match;
}

/** The ellipse, polygon or star that best fits evenly spaced points, if any does. */
export function closedShapeOf(points: Trace): Match | undefined {
  for (const closing of CLOSINGS) {
    const loop = loopOf(points, closing);
    const match = loop && bestFit(loop);
    if (match) return match;
  }
  return undefined;
}
