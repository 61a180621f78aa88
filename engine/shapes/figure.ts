import { pointToward } from '../geometry/angle';
import { mapPoint, type Matrix } from '../geometry/matrix';
import { midpoint, type Point } from '../geometry/point';
import { cornersOf } from '../geometry/rect';
import { minus, times } from '../geometry/vector';

/** How many points each form takes. */
export const POINT_COUNTS = {
  /** Its ends. */
  line: [2, 2],
  /** An end, the top of the bow, and the other end. */
  arc: [3, 3],
  /** Points that it runs through. */
  curve: [3, Infinity],
  polyline: [2, Infinity],
  /** The end of one axis, the origin, and the end of the other. */
  axes: [3, 3],
  polygon: [3, Infinity],
  // These four take the corners of their box, in order. It may be turned or slanted.
  rectangle: [4, 4],
  ellipse: [4, 4],
  regular: [4, 4],
  star: [4, 4],
} as const;

export type Form = keyof typeof POINT_COUNTS;

export const HEADS = ['none', 'end', 'start', 'both'] as const;
export type Heads = (typeof HEADS)[number];

/** A shape's geometry. It is all in `points`, so that a transform has only those to move. */
export interface Figure {
  readonly form: Form;
  readonly points: readonly Point[];
  /** The ends of an open figure that carry an arrowhead. */
  readonly heads: Heads;
  /** Of a rectangle's corners. */
  readonly radius: number;
  /** A regular polygon's corners, or a star's tips. */
  readonly corners: number;
  /** A star's inner radius, as a share of its outer one. */
  readonly depth: number;
}

export const FIGURE_DEFAULTS = { heads: 'none', radius: 0, corners: 5, depth: 0.4 } as const;

export const figureOf = (form: Form, points: readonly Point[], details?: Partial<Figure>): Figure => ({
  ...FIGURE_DEFAULTS,
  ...details,
  form,
  points,
});

const CLOSED: readonly Form[] = ['polygon', 'rectangle', 'ellipse', 'regular', 'star'];

export const isClosed = ({ form }: Pick<Figure, 'form'>): boolean => CLOSED.includes(form);

export const mapFigure = <Item extends Figure>(figure: Item, matrix: Matrix): Item => ({
  ...figure,
  points: figure.points.map((point) => mapPoint(matrix, point)),
});

export const ORIGIN: Point = { x: 0, y: 0 };

/** From the square around the unit circle to a box. */
function boxMatrix([first, second, third, fourth]: readonly Point[]): Matrix {
  const across = times(minus(second, first), 0.5);
  const down = times(minus(fourth, first), 0.5);
  const center = midpoint(first, third);
  return [across.x, across.y, down.x, down.y, center.x, center.y];
}

/** The reverse of `boxMatrix`. */
export const boxFrom = (matrix: Matrix): Point[] =>
  cornersOf({ minX: -1, minY: -1, maxX: 1, maxY: 1 }).map((corner) => mapPoint(matrix, corner));

/** `count` points around the unit circle, clockwise from the top. Every second one lies at `depth`. */
export const ring = (count: number, depth = 1): Point[] =>
  Array.from({ length: count }, (_, at) => pointToward(ORIGIN, (360 * at) / count - 90, at % 2 ? depth : 1));

/** The points that a figure's outline runs through: its ends and corners, or the ends of an ellipse's axes. */
export function verticesOf({ form, points, corners, depth }: Figure): readonly Point[] {
  const inBox = (unitPoints: Point[]): Point[] =>
    unitPoints.map((point) => mapPoint(boxMatrix(points), point));
  if (form === 'ellipse') return inBox(ring(4));
  if (form === 'regular') return inBox(ring(corners));
  if (form === 'star') return inBox(ring(2 * corners, depth));
  return points;
}
