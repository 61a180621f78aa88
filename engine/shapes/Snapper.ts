import { LETTER_SIZE, SNAP_REACH } from '@/constants/shapes';
import { OVER_CONTENT } from '@/constants/theme';

import type { PageContent } from '../document/PageContent';
import type { DrawOp } from '../drawing/ops';
import { ellipsePath, polylinePath } from '../drawing/path';
import { mapPoint } from '../geometry/matrix';
import { distance, type Point } from '../geometry/point';
import { centerOf, cornersOf } from '../geometry/rect';
import { nearestOnTrace } from '../geometry/trace';
import { positionsOf } from '../ink/points';
import type { Id } from '../model/ids';
import type { Page } from '../model/page';
import { frameBounds, frameMatrix, frameRect } from '../objects/frame';
import type { CanvasObject } from '../objects/registry';
import { rulingOf, type Ruling } from '../paper/ruling';
import { traceOf } from './contour';
import { verticesOf } from './figure';
import { placedShape } from './shapePayload';

interface Snapped {
  readonly point: Point;
  /** Shows what the point snapped to. */
  readonly guides: readonly DrawOp[];
}

/** In pixels. */
const MARK_RADIUS = 4;
const GRID_GUIDE_LENGTH = 28;

function leastBy<Item>(
  items: readonly Item[],
  gapOf: (item: Item) => number,
  reach: number,
): Item | undefined {
  let best: Item | undefined;
  let least = reach;
  for (const item of items) {
    const gap = gapOf(item);
    if (gap > least) continue;
    best = item;
    least = gap;
  }
  return best;
}

function endsOf(object: CanvasObject): readonly Point[] {
  if (object.kind === 'shape') return verticesOf(placedShape(object));
  if (object.kind !== 'stroke')
    return cornersOf(frameRect(object)).map((corner) => mapPoint(frameMatrix(object), corner));
  const positions = positionsOf(object.payload.points, object);
  return [positions[0], positions[positions.length - 1]];
}

/** On a page of handwriting, the letters would offer something to snap to everywhere. */
const isWriting = ({ kind, w, h }: CanvasObject): boolean =>
  kind === 'stroke' && Math.max(w, h) < LETTER_SIZE.open;

/** Snaps the points of one drag: to an end or centre, else a shape's outline, else in line with an object or the paper. */
export class Snapper {
  private readonly anchors: Point[] = [];
  /** Points that a guide line may run through: the anchors, and the corners of each object's box. */
  private readonly aligners: Point[] = [];
  private readonly ruling?: Ruling;
  private readonly reach: number;

  constructor(
    page: Page,
    private readonly content: PageContent,
    private readonly zoom: number,
    private readonly ignored?: Id,
  ) {
    this.ruling = rulingOf(page);
    this.reach = SNAP_REACH / zoom;
    for (const object of content.all()) {
      if (object.id === ignored || isWriting(object)) continue;
      const box = frameBounds(object);
      const anchors = [...endsOf(object), centerOf(box)];
      this.anchors.push(...anchors);
      this.aligners.push(...cornersOf(box), ...anchors);
    }
  }

  snap(point: Point): Snapped {
    const gapTo = (other: Point): number => distance(other, point);
    const anchor = leastBy(this.anchors, gapTo, this.reach);
    if (anchor) return this.marked(anchor);
    const aligned = this.align(point);
    const outline = leastBy(this.outlinesNear(aligned.point), gapTo, this.reach);
    return outline && distance(outline, aligned.point) > 0.01 ? this.marked(outline) : aligned;
  }

  private outlinesNear(point: Point): Point[] {
    return this.content
      .touchedBy({ from: point, to: point, radius: this.reach })
      .flatMap((object) =>
        object.kind === 'shape' && object.id !== this.ignored
          ? nearestOnTrace(traceOf(placedShape(object)), point)
          : [],
      );
  }

  private align(free: Point): Snapped {
    const [column, row] = (['x', 'y'] as const).map((axis) => {
      const object = leastBy(this.aligners, (other) => Math.abs(other[axis] - free[axis]), this.reach);
      const rules = this.ruling?.[axis === 'x' ? 'columns' : 'rows'] ?? [];
      return {
        object,
        at: object?.[axis] ?? leastBy(rules, (rule) => Math.abs(rule - free[axis]), this.reach),
      };
    });
    const point = { x: column.at ?? free.x, y: row.at ?? free.y };
    const { x, y } = point;
    const arm = GRID_GUIDE_LENGTH / this.zoom;
    const lines: Point[][] = [];
    if (column.at !== undefined)
      lines.push(
        column.object
          ? [column.object, point]
          : [
              { x, y: y - arm },
              { x, y: y + arm },
            ],
      );
    if (row.at !== undefined)
      lines.push(
        row.object
          ? [row.object, point]
          : [
              { x: x - arm, y },
              { x: x + arm, y },
            ],
      );
    return { point, guides: lines.map((line) => this.guide(polylinePath(line))) };
  }

  private marked(point: Point): Snapped {
    return { point, guides: [this.guide(ellipsePath(point, MARK_RADIUS / this.zoom))] };
  }

  private guide(path: number[]): DrawOp {
    return { type: 'line', path, color: OVER_CONTENT.accent, width: 1 / this.zoom };
  }
}
