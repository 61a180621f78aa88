import { CLOSE, CUBIC, KAPPA, LINE, MOVE } from '../drawing/path';
import type { Nib } from './nib';

/** x, y; the tangent; the offset to the left edge; the offset to the nib's front. */
const NODE = 8;
/** A curve that strays less than this from its chord, in points, is drawn as a line. */
const FLAT = 0.02;

/**
 * Builds the area that a nib sweeps, as runs with a cap at each end. A run ends wherever an edge would fold back, so
 * every run winds the same way, and overlapping ones never leave a hole.
 */
export class Ribbon {
  readonly path: number[] = [];
  private readonly nodes: number[] = [];
  private size = 0;
  private lastPressure = 0;

  constructor(private readonly nib: Nib) {}

  add(x: number, y: number, dx: number, dy: number, pressure: number): void {
    const { nodes, lastPressure } = this;
    const last = this.size - NODE;
    this.push(x, y, dx, dy, pressure);
    if (last < 0) return;
    const fromX = nodes[last];
    const fromY = nodes[last + 1];
    const stepX = x - fromX;
    const stepY = y - fromY;
    const swing =
      (nodes[last + NODE + 4] - nodes[last + 4]) * stepX + (nodes[last + NODE + 5] - nodes[last + 5]) * stepY;
    if (Math.abs(swing) < stepX * stepX + stepY * stepY) return;

    // The turn is tighter than the nib: cross it with a straight run of its own, whose edges cannot fold.
    this.size = last ? last + NODE : 0;
    this.endRun();
    this.push(fromX, fromY, stepX, stepY, lastPressure);
    if (stepX || stepY) this.push(x, y, stepX, stepY, pressure);
    this.endRun();
    this.push(x, y, dx, dy, pressure);
  }

  endRun(): void {
    const { nodes, size } = this;
    if (!size) return;
    const last = size - NODE;
    this.path.push(MOVE, nodes[0] + nodes[4], nodes[1] + nodes[5]);
    for (let at = 0; at < last; at += NODE) this.edge(at, at + NODE, 1);
    this.cap(last, 1);
    for (let at = last; at > 0; at -= NODE) this.edge(at, at - NODE, -1);
    this.cap(0, -1);
    this.path.push(CLOSE);
    this.size = 0;
  }

  private push(x: number, y: number, dx: number, dy: number, pressure: number): void {
    const { nodes, size: at } = this;
    const { cos, sin, aspect, radius } = this.nib;
    const length = Math.sqrt(dx * dx + dy * dy);
    const tx = length ? dx / length : 1;
    const ty = length ? dy / length : 0;
    // The nib is a circle once its short axis is stretched, so its edges are found there and mapped back.
    const along = tx * cos + ty * sin;
    const across = (ty * cos - tx * sin) / aspect;
    const reach = radius(pressure) / Math.sqrt(along * along + across * across);
    nodes[at] = x;
    nodes[at + 1] = y;
    nodes[at + 2] = tx;
    nodes[at + 3] = ty;
    nodes[at + 4] = reach * (across * cos + along * aspect * sin);
    nodes[at + 5] = reach * (across * sin - along * aspect * cos);
    nodes[at + 6] = reach * tx;
    nodes[at + 7] = reach * ty;
    this.size += NODE;
    this.lastPressure = pressure;
  }

  private edge(from: number, to: number, side: 1 | -1): void {
    const { nodes } = this;
    const x0 = nodes[from] + side * nodes[from + 4];
    const y0 = nodes[from + 1] + side * nodes[from + 5];
    const x1 = nodes[to] + side * nodes[to + 4];
    const y1 = nodes[to + 1] + side * nodes[to + 5];
    // The edge leans with the chord between the centres, so that a widening stroke has no steps.
    const cx = nodes[to] - nodes[from];
    const cy = nodes[to + 1] - nodes[from + 1];
    const chord = cx * cx + cy * cy;
    const third = Math.sqrt(chord) * 3;
    const lean0 = (side * (cx * nodes[from + 3] - cy * nodes[from + 2])) / third;
    const lean1 = (side * (cx * nodes[to + 3] - cy * nodes[to + 2])) / third;
    if ((lean0 * lean0 + lean1 * lean1) * chord < FLAT * FLAT) {
      this.path.push(LINE, x1, y1);
      return;
    }
    const ex = x1 - x0;
    const ey = y1 - y0;
    this.path.push(
      CUBIC,
      x0 + ex / 3 - ey * lean0,
      y0 + ey / 3 + ex * lean0,
      x1 - ex / 3 + ey * lean1,
      y1 - ey / 3 - ex * lean1,
      x1,
      y1,
    );
  }

  private cap(at: number, side: 1 | -1): void {
    const { nodes } = this;
    const x = nodes[at];
    const y = nodes[at + 1];
    const sx = side * nodes[at + 4];
    const sy = side * nodes[at + 5];
    const fx = side * nodes[at + 6];
    const fy = side * nodes[at + 7];
    this.path.push(
      CUBIC,
      x + sx + fx * KAPPA,
      y + sy + fy * KAPPA,
      x + fx + sx * KAPPA,
      y + fy + sy * KAPPA,
      x + fx,
      y + fy,
    );
    this.path.push(
      CUBIC,
      x + fx - sx * KAPPA,
      y + fy - sy * KAPPA,
      x - sx + fx * KAPPA,
      y - sy + fy * KAPPA,
      x - sx,
      y - sy,
    );
  }
}
