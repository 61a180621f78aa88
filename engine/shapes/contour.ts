import { CLOSE, CUBIC, KAPPA, LINE, MOVE } from '../drawing/path';
import { toRadians } from '../geometry/angle';
import { mapPoint, rotation } from '../geometry/matrix';
import { distance, midpoint, type Point } from '../geometry/point';
import { between, dot, minus, perpendicular, plus, times, unit } from '../geometry/vector';
import { isClosed, verticesOf, type Figure } from './figure';

/** A straight piece by its two ends, or a cubic by its four control points. */
type Piece = readonly Point[];

/** A figure's outline. Each piece begins where the last one ended. */
type Contour = readonly Piece[];

const STEPS_PER_CUBIC = 12;

const straight = (points: readonly Point[]): Contour =>
  points.slice(1).map((point, at) => [points[at], point]);

const quarterTurn = (from: Point, corner: Point, to: Point): Piece => [
  from,
  between(from, corner, KAPPA),
  between(to, corner, KAPPA),
  to,
];

/** Rounds each corner of a box, from `cut(side)` along its sides. */
function rounded(box: readonly Point[], cut: (side: number) => number): Contour {
  const toward = (from: Point, to: Point): Point =>
    plus(from, times(unit(minus(to, from)), cut(distance(from, to))));
  return box.flatMap((corner, at) => {
    const [previous, next] = [box[(at + 3) % 4], box[(at + 1) % 4]];
    const turn = quarterTurn(toward(corner, previous), corner, toward(corner, next));
    return [turn, [turn[3], toward(next, corner)]];
  });
}

export const largestRadius = ([a, b, c]: readonly Point[]): number =>
  Math.min(distance(a, b), distance(b, c)) / 2;

/** The top of the bow between two ends that rises as high as `through`. */
export function apexOf(from: Point, through: Point, to: Point): Point {
  const normal = perpendicular(unit(minus(to, from)));
  return plus(midpoint(from, to), times(normal, dot(minus(through, from), normal)));
}

function arc([from, through, to]: readonly Point[]): Contour {
  const half = distance(from, to) / 2;
  const normal = perpendicular(unit(minus(to, from)));
  const rise = dot(minus(through, from), normal);
  if (Math.abs(rise) < 0.01) return straight([from, to]);
  const center = plus(midpoint(from, to), times(normal, (rise * rise - half * half) / (2 * rise)));
  const quarter = (-Math.atan2(rise, half) * 180) / Math.PI;
  const reach = (4 / 3) * Math.tan(toRadians(quarter) / 4);
  const stops = [0, 1, 2, 3, 4].map((step) => mapPoint(rotation(quarter * step, center), from));
  const tangent = (point: Point): Point => times(perpendicular(minus(point, center)), reach);
  return straight(stops).map(([a, b]) => [a, plus(a, tangent(a)), minus(b, tangent(b)), b]);
}

/** At each point, the curve runs as the parabola through that point and its neighbours does. */
function spline(points: readonly Point[]): Contour {
  const chords = straight(points);
  const lengths = chords.map(([a, b]) => distance(a, b));
  const slopes = chords.map(([a, b]) => unit(minus(b, a)));
  const inner = slopes
    .slice(1)
    .map((slope, at) => between(slopes[at], slope, lengths[at] / (lengths[at] + lengths[at + 1] || 1)));
  const tangents = [
    between(inner[0], slopes[0], 2),
    ...inner,
    between(inner[inner.length - 1], slopes[slopes.length - 1], 2),
  ];
  return chords.map(([a, b], at) => [
    a,
    plus(a, times(tangents[at], lengths[at] / 3)),
    minus(b, times(tangents[at + 1], lengths[at] / 3)),
    b,
  ]);
}

function contourOf(figure: Figure): Contour {
  const { form, points, radius } = figure;
  if (form === 'arc') return arc(points);
  if (form === 'curve') return spline(points);
  if (form === 'ellipse') return rounded(points, (side) => side / 2).filter((piece) => piece.length > 2);
  if (form === 'rectangle' && radius) return rounded(points, () => Math.min(radius, largestRadius(points)));
  const vertices = verticesOf(figure);
  return straight(isClosed(figure) ? [...vertices, vertices[0]] : vertices);
}

export function pathOf(figure: Figure): number[] {
  const contour = contourOf(figure);
  const pieces = contour.flatMap(([, ...rest]) => [
    rest.length > 1 ? CUBIC : LINE,
    ...rest.flatMap(({ x, y }) => [x, y]),
  ]);
  return [MOVE, contour[0][0].x, contour[0][0].y, ...pieces, ...(isClosed(figure) ? [CLOSE] : [])];
}

const pointOn = (piece: Piece, share: number): Point =>
  piece.length === 1
    ? piece[0]
    : pointOn(
        piece.slice(1).map((point, at) => between(piece[at], point, share)),
        share,
      );

/** The outline as points joined by straight lines. A closed one ends where it began. */
export function traceOf(figure: Figure): Point[] {
  const contour = contourOf(figure);
  const rest = contour.flatMap((piece) => {
    const steps = piece.length > 2 ? STEPS_PER_CUBIC : 1;
    return Array.from({ length: steps }, (_, at) => pointOn(piece, (at + 1) / steps));
  });
  return [contour[0][0], ...rest];
}
