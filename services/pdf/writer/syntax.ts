import { colord } from 'colord';

import { CLOSE, CUBIC, LINE, MOVE, OPERAND_COUNT, QUAD, type Path } from '@/engine/drawing/path';
import type { Matrix } from '@/engine/geometry/matrix';

/** PDF has no exponents, and rounding keeps JavaScript from writing one. */
export const numbers = (values: readonly number[], decimals = 2): string =>
  values.map((value) => Math.round(value * 10 ** decimals) / 10 ** decimals || 0).join(' ');

export const matrixSyntax = (matrix: Matrix): string => numbers(matrix, 6);

export function rgb(color: string): string {
  const { r, g, b } = colord(color).toRgb();
  return numbers([r / 255, g / 255, b / 255], 4);
}

export const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

export const utf16Hex = (text: string): string =>
  text
    .split('')
    .map((unit) => hex(unit.charCodeAt(0), 4))
    .join('');

const OPERATORS: Record<number, string> = {
  [MOVE]: 'm',
  [LINE]: 'l',
  [QUAD]: 'c',
  [CUBIC]: 'c',
  [CLOSE]: 'h',
};

const toCubic = ([x0, y0]: number[], [cx, cy, x, y]: number[]): number[] => [
  (x0 + 2 * cx) / 3,
  (y0 + 2 * cy) / 3,
  (x + 2 * cx) / 3,
  (y + 2 * cy) / 3,
  x,
  y,
];

export function pathSyntax(path: Path): string {
  const lines: string[] = [];
  let start = [0, 0];
  let pen = start;
  for (let at = 0; at < path.length;) {
    const verb = path[at++];
    const operands = Array.from(path.slice(at, (at += OPERAND_COUNT[verb])));
    lines.push(`${numbers(verb === QUAD ? toCubic(pen, operands) : operands)} ${OPERATORS[verb]}`);
    pen = verb === CLOSE ? start : operands.slice(-2);
    if (verb === MOVE) start = pen;
  }
  return lines.join('\n');
}
