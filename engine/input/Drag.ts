import type { Point } from '../geometry/point';

/** Told where the pointers that hold a thing were, and where they are now. */
export type Follow = (before: readonly Point[], after: readonly Point[]) => void;

/** Something over the pages that pointers can take hold of, such as the ruler. Points are in the view's coordinates. */
export interface Movable {
  /** Nothing if `at` is not on it. `writes` says that the pointer would otherwise use the tool. */
  grab(at: Point, writes: boolean): Follow | undefined;
}

/** The pointers that hold a movable thing. */
export class Drag {
  private readonly pointers = new Map<number, Point>();

  constructor(
    readonly movable: Movable,
    private readonly follow: Follow,
  ) {}

  get isOver(): boolean {
    return this.pointers.size === 0;
  }

  add(id: number, at: Point): void {
    this.pointers.set(id, at);
  }

  move(id: number, at: Point): void {
    if (!this.pointers.has(id)) return;
    const before = [...this.pointers.values()];
    this.pointers.set(id, at);
    this.follow(before, [...this.pointers.values()]);
  }

  remove(id: number): void {
    this.pointers.delete(id);
  }
}
