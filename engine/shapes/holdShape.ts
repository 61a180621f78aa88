import { directionOf, LEVEL_TOLERANCE, pointToward, snapAngle } from '../geometry/angle';
import { distance, type Point } from '../geometry/point';
import { centroid } from '../geometry/vector';
import { positionsOf } from '../ink/points';
import type { ShapeObject } from '../objects/shape';
import type { StrokeObject } from '../objects/stroke';
import { isClosed, mapFigure, type Figure } from './figure';
import { swing } from './handles';
import { farthestFrom } from './recognize/measures';
import { recognize } from './recognize/recognize';
import { PLAIN_STYLE, shapeBody } from './shapePayload';

/** In pixels. A pen slips a little as it lifts, which must not undo the squaring up. */
const LIFT_SLOP = 6;

/** An open figure keeps its far end in place, and any other its middle. */
function pivotOf(figure: Figure, heldAt: Point): Point {
  const { points } = figure;
  const middle = centroid(points);
  const farEnd = farthestFrom([points[0], points[points.length - 1]], heldAt);
  return isClosed(figure) || distance(farEnd, heldAt) < distance(middle, heldAt) ? middle : farEnd;
}

/** The figure, resized and turned as the pointer has gone. It clings to being level, or to its turn as drawn. */
function draggedOn(figure: Figure, heldAt: Point, pointer: Point): Figure {
  const pivot = pivotOf(figure, heldAt);
  const from = directionOf(pivot, heldAt);
  const slope = figure.form === 'line' ? directionOf(figure.points[0], figure.points[1]) : 0;
  const turn = snapAngle(slope + directionOf(pivot, pointer) - from, 90, LEVEL_TOLERANCE) - slope;
  return mapFigure(figure, swing(pivot, heldAt, pointToward(pivot, from + turn, distance(pivot, pointer))));
}

/** The shape that a held stroke becomes, for wherever the pointer goes next. A highlighter's must be closed. */
export function holdShape(
  freehand: StrokeObject,
  heldAt: Point,
  zoom: number,
): ((pointer: Point) => ShapeObject) | undefined {
  const { points, color, width, dash, opacity, isHighlighter } = freehand.payload;
  const figure = recognize(positionsOf(points, freehand), zoom)?.figure;
  if (!figure || (isHighlighter && !isClosed(figure))) return undefined;
  const style = { ...PLAIN_STYLE, color, width, dash, opacity, isHighlighter };
  let hasMoved = false;
  return (pointer) => {
    hasMoved ||= distance(heldAt, pointer) * zoom > LIFT_SLOP;
    const placed = hasMoved ? draggedOn(figure, heldAt, pointer) : figure;
    return { ...freehand, kind: 'shape', ...shapeBody({ ...placed, ...style }) };
  };
}
