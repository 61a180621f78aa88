import { ANGLE_STEP, STAR_DEPTH_RANGE } from '@/constants/shapes';
import { OVER_CONTENT } from '@/constants/theme';

import type { DrawOp } from '../drawing/ops';
import { ellipsePath } from '../drawing/path';
import { snapDirection } from '../geometry/angle';
import { chain, rotation, scaling, type Matrix } from '../geometry/matrix';
import { clamp, distance, midpoint, type Point } from '../geometry/point';
import {
  angleBetween,
  centroid,
  cross,
  dot,
  minus,
  perpendicular,
  plus,
  times,
  unit,
} from '../geometry/vector';
import type { Body } from '../objects/kind';
import { apexOf, largestRadius } from './contour';
import { squared } from './dragOut';
import { boxFrom, mapFigure, ORIGIN, verticesOf, type Figure } from './figure';
import { placedShape, type ShapePayload } from './shapePayload';

interface Handle {
  readonly at: Point;
  /** A `point` is an end or a vertex, and snaps. A `setting` is a bend or a radius, and does not. */
  readonly role: 'point' | 'setting';
  /** What changes in the figure when the handle is at `to`. */
  drag(to: Point, constrained: boolean): Partial<Figure>;
}

/** In pixels. */
const HANDLE_RADIUS = { point: 6, setting: 4.5 };
const RADIUS_HANDLE_OFFSET = 26;
const STRAIGHT_WITHIN = 4;
/** In points. A side of no length would have no direction to grow back in. */
const SHORTEST_SIDE = 1;

/** Turns and scales about `pivot`, so that `from` lands on `to`. */
export function swing(pivot: Point, from: Point, to: Point): Matrix {
  const scale = Math.max(distance(pivot, to), SHORTEST_SIDE) / Math.max(distance(pivot, from), SHORTEST_SIDE);
  return chain(
    rotation(angleBetween(minus(from, pivot), minus(to, pivot)), pivot),
    scaling(scale, scale, pivot),
  );
}

const stepped = (from: Point, to: Point, constrained: boolean): Point =>
  constrained ? snapDirection(from, to, ANGLE_STEP) : to;

function vertexHandles({ form, points }: Figure): Handle[] {
  return points.map((at, index) => ({
    at,
    role: form === 'curve' && index > 0 && index < points.length - 1 ? 'setting' : 'point',
    drag(to, constrained) {
      const moved = stepped(points[index ? index - 1 : 1], to, constrained);
      return { points: points.map((point, other) => (other === index ? moved : point)) };
    },
  }));
}

/** A line, an arc, or a curve with one bend. Its ends take the bend along. */
function bowHandles(figure: Figure, zoom: number): Handle[] {
  const { form, points } = figure;
  const [from, to] = [points[0], points[points.length - 1]];
  const end = (at: Point, pivot: Point): Handle => ({
    at,
    role: 'point',
    drag(pointer, constrained) {
      const moved = stepped(pivot, pointer, constrained);
      const swung = mapFigure(figure, swing(pivot, at, moved)).points;
      return { points: swung.map((point, index) => (points[index] === at ? moved : point)) };
    },
  });
  const bend: Handle = {
    at: form === 'line' ? midpoint(from, to) : form === 'arc' ? apexOf(from, points[1], to) : points[1],
    role: 'setting',
    drag(pointer, constrained) {
      const apex = apexOf(from, pointer, to);
      if (distance(apex, midpoint(from, to)) * zoom < STRAIGHT_WITHIN)
        return { form: 'line', points: [from, to] };
      if (form === 'arc') return { points: [from, apex, to] };
      return { form: 'curve', points: [from, constrained ? apex : pointer, to] };
    },
  };
  return [end(from, to), end(to, from), bend];
}

/** Moving the origin moves both axes, which stay as they were turned. */
function axesHandles(figure: Figure): Handle[] {
  const [first, origin, second] = figure.points;
  const end = (at: Point, index: number): Handle => ({
    at,
    role: 'point',
    drag(to) {
      const along = unit(minus(at, origin));
      const moved = plus(origin, times(along, atLeastShortest(dot(minus(to, origin), along))));
      return { points: figure.points.map((point, other) => (other === index ? moved : point)) };
    },
  });
  const move = (to: Point): Partial<Figure> => ({
    points: figure.points.map((point) => plus(point, minus(to, origin))),
  });
  return [end(first, 0), end(second, 2), { at: origin, role: 'point', drag: move }];
}

const atLeastShortest = (length: number): number =>
  (length < 0 ? -1 : 1) * Math.max(Math.abs(length), SHORTEST_SIDE);

/** The directions of a box's sides, made up for one that is flat. */
function sidesOf([first, second, , fourth]: readonly Point[]): [across: Point, down: Point] {
  const across = distance(first, second) ? unit(minus(second, first)) : { x: 1, y: 0 };
  const down = unit(minus(fourth, first));
  return [across, Math.abs(cross(across, down)) > 0.01 ? down : perpendicular(across)];
}

/** How far along each of two directions a vector reaches. */
const measured = (vector: Point, across: Point, down: Point): Point => ({
  x: atLeastShortest(cross(vector, down) / cross(across, down)),
  y: atLeastShortest(cross(across, vector) / cross(across, down)),
});

const boxAround = (center: Point, across: Point, down: Point): Point[] =>
  boxFrom([across.x, across.y, down.x, down.y, center.x, center.y]);

function rectangleHandles({ points, radius }: Figure, zoom: number): Handle[] {
  const [across, down] = sidesOf(points);
  const corners = points.map((at, index): Handle => ({
    at,
    role: 'point',
    drag(to, constrained) {
      const fixed = points[(index + 2) % 4];
      const free = measured(minus(to, fixed), across, down);
      const { x, y } = times(constrained ? squared(ORIGIN, free) : free, 0.5);
      const center = plus(fixed, plus(times(across, x), times(down, y)));
      return { points: boxAround(center, times(across, Math.abs(x)), times(down, Math.abs(y))) };
    },
  }));
  const [width, height] = [distance(points[0], points[1]), distance(points[0], points[3])];
  const along = width >= height ? across : down;
  const offset = RADIUS_HANDLE_OFFSET / zoom;
  if (Math.max(width, height) < 2 * offset + largestRadius(points)) return corners;
  const rounding: Handle = {
    at: plus(points[0], times(along, offset + Math.min(radius, largestRadius(points)))),
    role: 'setting',
    drag: (to) => ({ radius: clamp(dot(minus(to, points[0]), along) - offset, 0, largestRadius(points)) }),
  };
  return [...corners, rounding];
}

function ellipseHandles(figure: Figure): Handle[] {
  const { points } = figure;
  const center = centroid(points);
  const [across, down] = sidesOf(points);
  return verticesOf(figure).map((at, index) => ({
    at,
    role: 'point',
    drag(to, constrained) {
      const isAcross = index % 2 === 1;
      const radius = Math.abs(measured(minus(to, center), across, down)[isAcross ? 'x' : 'y']);
      const width = isAcross || constrained ? radius : distance(points[0], points[1]) / 2;
      const height = !isAcross || constrained ? radius : distance(points[0], points[3]) / 2;
      return { points: boxAround(center, times(across, width), times(down, height)) };
    },
  }));
}

/** A tip resizes and turns the whole figure, which stays regular. One of a star's notches sets how deep they all are. */
function ringHandles(figure: Figure): Handle[] {
  const center = centroid(figure.points);
  return verticesOf(figure).flatMap((at, index): Handle | [] => {
    if (figure.form === 'regular' || index % 2 === 0) {
      const drag: Handle['drag'] = (to, constrained) =>
        mapFigure(figure, swing(center, at, stepped(center, to, constrained)));
      return { at, role: 'point', drag };
    }
    const outer = Math.max(distance(center, at) / figure.depth, SHORTEST_SIDE);
    const drag: Handle['drag'] = (to) => ({
      depth: clamp(
        dot(minus(to, center), unit(minus(at, center))) / outer,
        STAR_DEPTH_RANGE.min,
        STAR_DEPTH_RANGE.max,
      ),
    });
    return index === 1 ? { at, role: 'setting', drag } : [];
  });
}

/** In page coordinates. */
export function handlesOf(shape: Body<ShapePayload>, zoom: number): Handle[] {
  const figure = placedShape(shape);
  switch (figure.form) {
    case 'line':
    case 'arc':
      return bowHandles(figure, zoom);
    case 'curve':
      return figure.points.length === 3 ? bowHandles(figure, zoom) : vertexHandles(figure);
    case 'polyline':
    case 'polygon':
      return vertexHandles(figure);
    case 'axes':
      return axesHandles(figure);
    case 'rectangle':
      return rectangleHandles(figure, zoom);
    case 'ellipse':
      return ellipseHandles(figure);
    case 'regular':
    case 'star':
      return ringHandles(figure);
  }
}

/** The handles as they are shown, at one size on screen whatever the zoom. */
export function handleOps(shape: Body<ShapePayload>, zoom: number): DrawOp[] {
  const { accent, handle } = OVER_CONTENT;
  return handlesOf(shape, zoom).flatMap(({ at, role }): DrawOp[] => {
    const path = ellipsePath(at, HANDLE_RADIUS[role] / zoom);
    return [
      { type: 'fill', path, color: role === 'point' ? handle : accent },
      { type: 'line', path, color: accent, width: 1.5 / zoom },
    ];
  });
}
