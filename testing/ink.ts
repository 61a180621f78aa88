import { CLOSE, CUBIC, OPERAND_COUNT } from '@/engine/drawing/path';
import { BALLPOINT } from '@/engine/ink/inkStyle';
import { PenTool } from '@/engine/tools/PenTool';

import { aSample } from './documents';

export const aPen = (fields = {}) => ({ ...BALLPOINT, sensitivity: 0.7, stabiliser: 0, ...fields });

/** Samples from `[x, y, pressure?, ms?]` rows. */
export const samplesOf = (rows, msApart = 8) =>
  rows.map(([x, y, pressure = 0.5, time], at) => aSample(x, y, { pressure, time: time ?? at * msApart }));

export const along = (count, at) => Array.from({ length: count + 1 }, (_, step) => at(step / count));

export function drag(tool, page, samples, device = 'pen') {
  tool.down(samples[0], { page, device });
  for (const sample of samples.slice(1)) tool.move([sample]);
  tool.up(samples.at(-1));
}

export function write(host, page, samples, pen = {}, options = {}, device = 'pen') {
  drag(new PenTool(host, { pen: aPen(pen), ...options }), page, samples, device);
  return host.document.content(page.id).all().at(-1);
}

/** A path's closed outlines as polygons. */
export function polygonsOf(path) {
  const polygons = [[]];
  for (let at = 0; at < path.length; at += 1 + OPERAND_COUNT[path[at]]) {
    const polygon = polygons.at(-1);
    if (path[at] === CLOSE) polygons.push([]);
    else if (path[at] !== CUBIC) polygon.push([path[at + 1], path[at + 2]]);
    else {
      const start = polygon.at(-1);
      const curve = (t) =>
        [0, 1].map(
          (axis) =>
            (1 - t) ** 3 * start[axis] +
            3 * t * (1 - t) * ((1 - t) * path[at + 1 + axis] + t * path[at + 3 + axis]) +
            t ** 3 * path[at + 5 + axis],
        );
      polygon.push(...along(8, curve).slice(1));
    }
  }
  return polygons.filter((polygon) => polygon.length);
}

/** A test of whether any of the fill ops inks a point, by the non-zero rule. */
export function inkTest(ops) {
  const edgesOf = (polygon) => polygon.map((from, at) => [...from, ...polygon[(at + 1) % polygon.length]]);
  const shapes = ops.map(({ path }) => polygonsOf(path).flatMap(edgesOf));
  const rows = new Map();
  const crossingsAt = (y) =>
    shapes.map((edges) =>
      edges
        .filter((edge) => edge[1] <= y !== edge[3] <= y)
        .map(([x0, y0, x1, y1]) => ({
          x: x0 + ((y - y0) / (y1 - y0)) * (x1 - x0),
          turn: Math.sign(y1 - y0),
        })),
    );
  return (x, y) => {
    if (!rows.has(y)) rows.set(y, crossingsAt(y));
    return rows
      .get(y)
      .some((crossings) => crossings.reduce((sum, at) => sum + (at.x > x ? at.turn : 0), 0) !== 0);
  };
}
