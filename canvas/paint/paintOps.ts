import type { DrawOp, GroupOp } from '@/engine/drawing/ops';
import { invert, mapRect, scaleOf } from '@/engine/geometry/matrix';

import { imagePainter } from '../images/imagePainter';
import { textPainter } from '../text/textPainter';
import type { OpPainter, PaintTarget } from './painter';
import { pathPainter } from './pathPainter';
import { pdfPagePainter } from './pdfPagePainter';
import { toSkMatrix } from './skiaValues';

const inside = ({ matrix }: GroupOp, { rect, scale, ...rest }: PaintTarget): PaintTarget => ({
  ...rest,
  rect: mapRect(invert(matrix), rect),
  scale: scale * scaleOf(matrix),
});

const groupPainter: OpPainter<GroupOp> = {
  missing: (op, target) => missingFor(op.ops, inside(op, target)),
  draw(op, target) {
    target.canvas.save();
    target.canvas.concat(toSkMatrix(op.matrix));
    paintOps(op.ops, inside(op, target));
    target.canvas.restore();
  },
};

const PAINTERS: { [Op in DrawOp as Op['type']]: OpPainter<Op> } = {
  fill: pathPainter,
  line: pathPainter,
  image: imagePainter,
  pdfPage: pdfPagePainter,
  text: textPainter,
  group: groupPainter,
};

const painterOf = (op: DrawOp): OpPainter<DrawOp> => PAINTERS[op.type] as OpPainter<DrawOp>;

export function paintOps(ops: readonly DrawOp[], target: PaintTarget): void {
  for (const op of ops) painterOf(op).draw(op, target);
}

/** A promise, which never rejects, while something that the ops need is loading. */
export function missingFor(ops: readonly DrawOp[], target: PaintTarget): Promise<unknown> | undefined {
  let loads: Promise<unknown>[] | undefined;
  for (const op of ops) {
    const loading = painterOf(op).missing?.(op, target);
    if (loading) (loads ??= []).push(loading);
  }
  return loads && Promise.allSettled(loads);
}
