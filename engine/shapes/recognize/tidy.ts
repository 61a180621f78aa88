import { directionOf, LEVEL_TOLERANCE, snapAngle, snapDirection } from '../../geometry/angle';
import { chain, invert, mapPoint, rotation, scaling, translation, type Matrix } from '../../geometry/matrix';
import { distance, midpoint, type Point } from '../../geometry/point';
import type { Trace } from '../../geometry/trace';
import {
  centroid,
  cross,
  dot,
  lengthOf,
  mean,
  minus,
  perpendicular,
  plus,
  sum,
  times,
  unit,
} from '../../geometry/vector';
import { apexOf } from '../contour';
import { boxFrom, figureOf, ORIGIN, ring, type Figure } from '../figure';
import { indexOfMost, turnsAround } from './measures';

/** Lengths that differ by less than this share were meant to be equal. */
const NEARLY_EQUAL = 0.1;
const NEARLY_RIGHT_DEGREES = 7;
/** How far corners may typically lie from a regular figure's, as a share of its radius. */
const NEARLY_REGULAR = 0.16;

const nearlyEqual = (a: number, b: number): boolean => Math.abs(a - b) <= NEARLY_EQUAL * Math.max(a, b);

const sidesOf = (corners: Trace): Point[] =>
  corners.map((corner, at) => minus(corners[(at + 1) % corners.length], corner));

/** Turns a polygon so that the side or diagonal nearest to level or upright becomes so, if it nearly is. */
function levelled(corners: Trace, lines: Trace = sidesOf(corners)): Point[] {
  const turns = lines.map((line) => directionOf(ORIGIN, line)).map((angle) => snapAngle(angle, 90) - angle);
  const turn = turns[indexOfMost(turns, (each) => -Math.abs(each))];
  const matrix = rotation(Math.abs(turn) <= LEVEL_TOLERANCE ? turn : 0, centroid(corners));
  return corners.map((corner) => mapPoint(matrix, corner));
}

/** The turn, scale and shift that best lay a model centred on the origin over the corners, if they fit it well. */
export function regularFit(model: Trace, corners: Trace, tolerance = NEARLY_REGULAR): Matrix | undefined {
  const center = centroid(corners);
  const weight = sum(model.map((point) => dot(point, point)));
  const moment = (product: typeof dot): number =>
    sum(model.map((point, at) => product(point, minus(corners[at], center)))) / weight;
  const turned = { x: moment(dot), y: moment(cross) };
  const size = lengthOf(turned);
  const angle = directionOf(ORIGIN, turned);
  const placedAt = (degrees: number): Matrix =>
    chain(scaling(size, size), rotation(degrees), translation(center.x, center.y));
  const gaps = model.map((point, at) => distance(mapPoint(placedAt(angle), point), corners[at]));
  if (mean(gaps) > tolerance * size) return undefined;
  const tips = model.filter((point) => lengthOf(point) > 0.99).length;
  return placedAt(snapAngle(angle, 180 / tips, LEVEL_TOLERANCE));
}

/** Makes it equilateral, right-angled or isosceles if it nearly is. */
export function tidyTriangle(corners: Trace): Figure {
  const regular = regularFit(ring(3), corners, NEARLY_EQUAL / 2);
  if (regular) return figureOf('polygon', levelled(ring(3).map((point) => mapPoint(regular, point))));
  const fromEach = corners.map((_, at) => [0, 1, 2].map((step) => corners[(at + step) % 3]));
  const right = turnsAround(corners).findIndex((turn) => Math.abs(turn - 90) <= NEARLY_RIGHT_DEGREES);
  if (right >= 0) {
    // By Thales, the right angle lies on the circle around the opposite side.
    const [apex, from, to] = fromEach[right];
    const middle = midpoint(from, to);
    const toward = nearlyEqual(distance(apex, from), distance(apex, to)) ? apexOf(from, apex, to) : apex;
    return figureOf(
      'polygon',
      levelled([plus(middle, times(unit(minus(toward, middle)), distance(from, to) / 2)), from, to]),
    );
  }
  const lean = ([apex, from, to]: Trace): number =>
    distance(apex, apexOf(from, apex, to)) / distance(from, to);
  const [apex, from, to] = fromEach[indexOfMost(fromEach, (each) => -lean(each))];
  const isIsosceles = lean([apex, from, to]) <= NEARLY_EQUAL * 0.8;
  return figureOf('polygon', levelled([isIsosceles ? apexOf(from, apex, to) : apex, from, to]));
}

/** The rectangle whose sides run through the middles of the four that were drawn. */
export function tidyRectangle(corners: Trace): Figure {
  const [top, right, bottom, left] = sidesOf(corners);
  const along = directionOf(ORIGIN, minus(minus(top, bottom), perpendicular(minus(right, left))));
  const center = centroid(corners);
  const toBox = invert(rotation(along));
  const width = Math.abs(mapPoint(toBox, minus(top, bottom)).x) / 4;
  const height = Math.abs(mapPoint(toBox, minus(right, left)).y) / 4;
  const isSquare = nearlyEqual(width, height);
  const size = isSquare ? scaling((width + height) / 2, (width + height) / 2) : scaling(width, height);
  // The same turn moves the ends of a long, thin box much further off the ink.
  const tolerance = LEVEL_TOLERANCE * (0.5 + (1.5 * Math.min(width, height)) / Math.max(width, height));
  const angle = snapAngle(along, isSquare ? 45 : 90, tolerance);
  return figureOf('rectangle', boxFrom(chain(size, rotation(angle), translation(center.x, center.y))));
}

/** Makes it a rhombus or a parallelogram if it nearly is. */
export function tidyQuadrilateral(corners: Trace): Figure {
  const [a, b, c, d] = corners;
  const center = centroid(corners);
  const [first, second] = [times(minus(a, c), 0.5), times(minus(b, d), 0.5)];
  const around = (u: Point, v: Point): Point[] => [
    plus(center, u),
    plus(center, v),
    minus(center, u),
    minus(center, v),
  ];
  const isParallelogram =
    distance(midpoint(a, c), midpoint(b, d)) <= NEARLY_EQUAL * (lengthOf(first) + lengthOf(second));
  if (!isParallelogram) return tidyPolygon(corners);
  if (!nearlyEqual(distance(first, second), lengthOf(plus(first, second))))
    return figureOf('polygon', levelled(around(first, second)));
  const crosswise = times(perpendicular(unit(first)), lengthOf(second));
  return figureOf(
    'polygon',
    levelled(around(first, crosswise), [first, minus(first, crosswise), plus(first, crosswise)]),
  );
}

/** Makes each side that is nearly level or upright exactly so, by moving both of its ends. */
export function withLevelSides(trace: Trace, isLoop: boolean): Point[] {
  const points = trace.map((point) => ({ ...point }));
  const sides = points
    .map((from, at) => [from, points[(at + 1) % points.length]])
    .slice(0, isLoop ? undefined : -1);
  for (const [from, to] of sides) {
    const angle = snapAngle(directionOf(from, to), 90, 1.5 * LEVEL_TOLERANCE);
    if (angle % 180 === 0) from.y = to.y = (from.y + to.y) / 2;
    else if (angle % 90 === 0) from.x = to.x = (from.x + to.x) / 2;
  }
  return points;
}

export function tidyPolygon(corners: Trace): Figure {
  const regular = corners.length > 4 && regularFit(ring(corners.length), corners);
  return regular
    ? figureOf('regular', boxFrom(regular), { corners: corners.length })
    : figureOf('polygon', withLevelSides(corners, true));
}

/** The ends of a line, turned about its middle to be level, upright or diagonal if it nearly is. */
export function tidyEnds(from: Point, to: Point): Point[] {
  const middle = midpoint(from, to);
  const end = snapDirection(middle, snapDirection(middle, to, 90, LEVEL_TOLERANCE), 45, LEVEL_TOLERANCE / 2);
  return [minus(times(middle, 2), end), end];
}
