import { ANGLE_STEP } from '@/constants/shapes';

import { snapDirection } from '../geometry/angle';
import { midpoint, type Point } from '../geometry/point';
import { boundsOfPoints, cornersOf } from '../geometry/rect';
import { minus, perpendicular, times } from '../geometry/vector';
import { figureOf, type Figure, type Form, type Heads } from './figure';

/** What the shape tool offers. */
export const SHAPE_KINDS = [
  'line',
  'arrow',
  'curve',
  'rectangle',
  'ellipse',
  'triangle',
  'diamond',
  'polygon',
  'star',
  'axes',
] as const;

export type ShapeKind = (typeof SHAPE_KINDS)[number];

export interface ShapeChoice {
  readonly kind: ShapeKind;
  readonly heads: Exclude<Heads, 'none'>;
  readonly radius: number;
  readonly sides: number;
  readonly tips: number;
}

/** How high a new curve bows, as a share of the distance between its ends. */
const BOW = 0.25;

/** The points of a form that spans from one point to another. */
export function pointsAcross(form: Form, from: Point, to: Point): Point[] {
  const box = cornersOf(boundsOfPoints([from, to]));
  switch (form) {
    case 'line':
    case 'polyline':
      return [from, to];
    case 'arc':
    case 'curve':
      return [from, minus(midpoint(from, to), times(perpendicular(minus(to, from)), BOW)), to];
    case 'axes':
      return [box[0], box[3], box[2]];
    default:
      return box;
  }
}

/** `to`, moved outwards until it is as far from `from` across as down. */
export function squared(from: Point, to: Point): Point {
  const { x, y } = minus(to, from);
  const side = Math.max(Math.abs(x), Math.abs(y));
  return { x: from.x + (x < 0 ? -side : side), y: from.y + (y < 0 ? -side : side) };
}

/** The figure that a drag with the shape tool makes. */
export function dragOut(choice: ShapeChoice, from: Point, pointer: Point, constrained: boolean): Figure {
  const { kind, heads, radius, sides, tips } = choice;
  const across = (form: Form, to: Point, details?: Partial<Figure>): Figure =>
    figureOf(form, pointsAcross(form, from, to), details);
  const end = constrained ? snapDirection(from, pointer, ANGLE_STEP) : pointer;
  const corner = constrained ? squared(from, pointer) : pointer;
  const box = pointsAcross('rectangle', from, corner);
  switch (kind) {
    case 'line':
    case 'curve':
      return across(kind, end);
    case 'arrow':
      return across('line', end, { heads });
    case 'rectangle':
      return across(kind, corner, { radius });
    case 'ellipse':
      return across(kind, corner);
    case 'axes':
      return across(kind, corner, { heads: 'both' });
    case 'polygon':
      return across('regular', squared(from, pointer), { corners: sides });
    case 'star':
      return across(kind, squared(from, pointer), { corners: tips });
    case 'diamond':
      return figureOf(
        'polygon',
        box.map((point, at) => midpoint(point, box[(at + 1) % 4])),
      );
    case 'triangle': {
      const base = constrained ? from.y + ((corner.y - from.y) * Math.sqrt(3)) / 2 : corner.y;
      const [left, right, ...foot] = pointsAcross('rectangle', from, { x: corner.x, y: base });
      return figureOf('polygon', [midpoint(left, right), ...foot]);
    }
  }
}

/** The kind whose options apply to a figure, however it was made. A polygon with free corners has none, like a triangle. */
export function kindOfFigure({ form, points, heads }: Figure): ShapeKind {
  if (form === 'regular') return 'polygon';
  if (form === 'polygon') return points.length === 3 ? 'triangle' : 'diamond';
  if (form === 'rectangle' || form === 'ellipse' || form === 'star' || form === 'axes') return form;
  if (heads !== 'none') return 'arrow';
  return form === 'arc' || form === 'curve' ? 'curve' : 'line';
}
