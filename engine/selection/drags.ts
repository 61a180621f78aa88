import { LASSO_PIXELS } from '@/constants/lasso';
import { OVER_CONTENT } from '@/constants/theme';

import type { DrawOp, LineOp } from '../drawing/ops';
import { polylinePath } from '../drawing/path';
import { chain, translation } from '../geometry/matrix';
import { distance, type Point } from '../geometry/point';
import { boundsOfPoints, cornersOf } from '../geometry/rect';
import { between, minus } from '../geometry/vector';
import type { Page } from '../model/page';
import { drawingOf } from '../objects/operations';
import type { Lifted, Sample, ToolHost } from '../tools/tool';
import { moving, type DragMatrix } from './dragMatrices';
import type { EdgeScroll } from './EdgeScroll';
import { moveSelectionTo, transformSelection } from './edits';
import type { Selected, Selection } from './Selection';

/** One drag of the lasso, from when the pointer is known not to be tapping. `up` or `cancel` ends it. */
export interface Drag {
  /** `path` is every sample since the last call, and ends in `sample`. */
  move(sample: Sample, path: readonly Sample[]): void;
  up(sample: Sample): void;
  cancel(): void;
}

/** The loop's corners are at least this many pixels apart. */
const LOOP_STEP = 3;

const guideLine = (from: Point, to: Point, zoom: number): LineOp => ({
  type: 'line',
  path: polylinePath([from, to]),
  color: OVER_CONTENT.accent,
  width: LASSO_PIXELS.line / zoom,
});

export const dashedGuideLine = (from: Point, to: Point, zoom: number): DrawOp => ({
  ...guideLine(from, to, zoom),
  dash: [LASSO_PIXELS.dash / zoom, LASSO_PIXELS.dash / zoom],
});

/** Each dash is settled as it is drawn, so a long loop costs no more than a short one. */
export function loopDrag(host: ToolHost, page: Page, start: Point, onClosed: (loop: Point[]) => void): Drag {
  const sketch = host.sketch(page.id);
  const loop = [start];
  let dashFrom = start;
  let isInked = true;
  return {
    move(_, path) {
      const zoom = host.zoom();
      const length = LASSO_PIXELS.dash / zoom;
      const dashes: DrawOp[] = [];
      for (const point of path) {
        if (distance(loop[loop.length - 1], point) * zoom >= LOOP_STEP) loop.push(point);
        for (; distance(dashFrom, point) >= length; isInked = !isInked) {
          const to = between(dashFrom, point, length / distance(dashFrom, point));
          if (isInked) dashes.push(guideLine(dashFrom, to, zoom));
          dashFrom = to;
        }
      }
      if (dashes.length) sketch.update([], dashes);
    },
    up(sample) {
      sketch.dismiss();
      onClosed([...loop, sample]);
    },
    cancel: () => sketch.dismiss(),
  };
}

export function boxDrag(host: ToolHost, page: Page, start: Point, onClosed: (loop: Point[]) => void): Drag {
  const sketch = host.sketch(page.id);
  const cornersAt = (to: Point): Point[] => cornersOf(boundsOfPoints([start, to]));
  return {
    move: (sample) =>
      sketch.update(
        cornersAt(sample).map((from, at, all) => dashedGuideLine(from, all[(at + 1) % 4], host.zoom())),
      ),
    up(sample) {
      sketch.dismiss();
      onClosed(cornersAt(sample));
    },
    cancel: () => sketch.dismiss(),
  };
}

/** Moves one cached picture, and drops the objects on the page that is under the pointer. */
export function moveDrag(
  host: ToolHost,
  selection: Selection,
  { page, free }: Selected,
  start: Point,
  scroll?: EdgeScroll,
): Drag {
  const lifted = host.lift(page.id, free);
  const matrixAt = moving(start);
  const cancel = (): void => {
    scroll?.stop();
    lifted.drop();
  };
  return {
    move(sample) {
      const show = (point: Point): void => lifted.place(matrixAt(point, sample.constrained));
      show(sample);
      scroll?.follow(page.id, sample, show);
    },
    up(sample) {
      if (selection.current.get()) {
        const target = host.locate(page.id, sample);
        const { x, y } = minus(target.point, sample);
        moveSelectionTo(
          selection,
          target.page,
          chain(matrixAt(sample, sample.constrained), translation(x, y)),
        );
      }
      cancel();
    },
    cancel,
  };
}

/** Draws the objects afresh at each step, which shows a text box reflowing where a picture of it would stretch. */
function redrawn(host: ToolHost, selection: Selection, { page, free }: Selected): Lifted {
  const sketch = host.sketch(page.id);
  const reveal = host.hide(
    page.id,
    free.map(({ id }) => id),
  );
  return {
    place: (matrix) =>
      sketch.update(selection.place(free, matrix, page).flatMap((object) => drawingOf(object, page))),
    drop() {
      reveal();
      sketch.dismiss();
    },
  };
}

/** Resizes or turns the selection on its page. */
export function reshapeDrag(
  host: ToolHost,
  selection: Selection,
  selected: Selected,
  matrixAt: DragMatrix,
): Drag {
  const { page, free } = selected;
  const isLoneText = free.length === 1 && free[0].kind === 'text';
  const preview = isLoneText ? redrawn(host, selection, selected) : host.lift(page.id, free);
  return {
    move: (sample) => preview.place(matrixAt(sample, sample.constrained)),
    up(sample) {
      transformSelection(selection, matrixAt(sample, sample.constrained));
      preview.drop();
    },
    cancel: () => preview.drop(),
  };
}
