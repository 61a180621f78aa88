import type { DrawOp, FillOp, LineOp } from './ops';
import type { Path } from './path';

type Ink = FillOp | LineOp;

/** In numbers of a path: about eight handwritten strokes. Longer paths fill no faster. */
const JOINED_LENGTH = 3500;

const isOpaque = (op: DrawOp): op is Ink =>
  (op.type === 'fill' || op.type === 'line') && op.opacity === 1 && op.blend === 'normal';

const widthOf = (op: Ink): number | undefined => (op.type === 'line' ? op.width : undefined);

/**
 * Gathers strokes in a row that look alike into one op, which paints much faster than each alone. It is only for strokes,
 * whose outlines all wind the same way, and only for opaque ones, which look no darker where they cross.
 */
export class InkJoiner {
  private first?: Ink;
  private paths: Path[] = [];
  private length = 0;

  /** Takes a stroke's ops, and gives what must be painted now. */
  add(ops: readonly DrawOp[]): readonly DrawOp[] {
    const [op] = ops;
    if (ops.length !== 1 || !isOpaque(op)) return [...this.flush(), ...ops];
    const { first } = this;
    const joins = first?.color === op.color && widthOf(first) === widthOf(op) && this.length < JOINED_LENGTH;
    const due = joins ? [] : this.flush();
    this.first ??= op;
    this.paths.push(op.path);
    this.length += op.path.length;
    return due;
  }

  flush(): DrawOp[] {
    const { first, paths } = this;
    if (!first) return [];
    [this.first, this.paths, this.length] = [undefined, [], 0];
    return [{ ...first, path: ([] as number[]).concat(...paths) }];
  }
}
