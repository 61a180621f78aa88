import { directionOf, LEVEL_TOLERANCE, snapAngle } from '../../geometry/angle';
import { chain, rotation, scaling, translation, type Matrix } from '../../geometry/matrix';
import type { Trace } from '../../geometry/trace';
import { dot, lengthOf, plus, times } from '../../geometry/vector';
import { boxFrom, figureOf, ORIGIN } from '../figure';
import type { Match } from './match';
import { leastSquares } from './measures';

/** An ellipse whose shorter radius is at least this share of the longer was meant as a circle. */
const ROUND = 0.84;

/** From the unit circle to the ellipse that best fits the points, if their best conic is one. */
export function fitEllipse(points: Trace): Matrix | undefined {
  // The conic (1 - p)x² + 2qxy + (1 + p)y² = 2dx + 2ey + f, whose fixed trace makes the fit the same at any angle.
  const [p, minusQ, d, e, f] = leastSquares(
    points.map(({ x, y }) => [x * x - y * y, 2 * x * y, 2 * x, 2 * y, 1, x * x + y * y]),
  );
  const q = -minusQ;
  const excess = Math.hypot(p, q);
  const determinant = 1 - excess * excess;
  const x = ((1 + p) * d - q * e) / determinant;
  const y = ((1 - p) * e - q * d) / determinant;
  const level = f + d * x + e * y;
  if (!(determinant > 0 && level > 0)) return undefined;
  return chain(
    scaling(Math.sqrt(level / (1 - excess)), Math.sqrt(level / (1 + excess))),
    rotation(directionOf(ORIGIN, { x: p, y: -q }) / 2),
    translation(x, y),
  );
}

/** What a matrix makes of the unit circle, made round or level if it nearly is. */
export function tidyEllipse([a, b, c, d, x, y]: Matrix): Match {
  const [u, v] = [
    { x: a, y: b },
    { x: c, y: d },
  ];
  const phase = Math.atan2(2 * dot(u, v), dot(u, u) - dot(v, v)) / 2;
  const major = plus(times(u, Math.cos(phase)), times(v, Math.sin(phase)));
  const long = lengthOf(major);
  const short = Math.abs(a * d - b * c) / long;
  const isRound = short >= ROUND * long;
  // The rounder it is, the less a turn moves its outline.
  const angle = snapAngle(directionOf(ORIGIN, major), 90, LEVEL_TOLERANCE * (1 + (2 * short) / long));
  const shape = isRound
    ? scaling((long + short) / 2, (long + short) / 2)
    : chain(scaling(long, short), rotation(angle));
  return {
    label: isRound ? 'circle' : 'ellipse',
    figure: figureOf('ellipse', boxFrom(chain(shape, translation(x, y)))),
  };
}
