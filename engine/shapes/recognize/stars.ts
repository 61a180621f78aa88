import { STAR_DEPTH_RANGE } from '@/constants/shapes';

import { mapPoint } from '../../geometry/matrix';
import { distance } from '../../geometry/point';
import type { Trace } from '../../geometry/trace';
import { centroid, mean, sum } from '../../geometry/vector';
import { boxFrom, figureOf, ring, type Figure } from '../figure';
import { turnsAround } from './measures';
import { regularFit } from './tidy';

/** How far corners may typically lie from a regular star's, as a share of its radius, for it to be a star at all. */
const STAR_LIKE = 0.42;
const NEARLY_REGULAR = 0.22;
/** As a share of the way out to the straight line between two tips. */
const SHALLOWEST_NOTCH = 0.82;
const BLUNTEST_TIP = 75;

/** Five clockwise corners whose sides cross, as when a star is drawn without lifting the pen. */
export function pentagramOf(corners: Trace): Figure | undefined {
  const turns = turnsAround(corners);
  if (corners.length !== 5 || sum(turns) < 700 || Math.min(...turns) < BLUNTEST_TIP) return undefined;
  const model = [0, 2, 4, 1, 3].map((at) => ring(5)[at]);
  const regular = regularFit(model, corners, NEARLY_REGULAR);
  return figureOf('polygon', regular ? model.map((point) => mapPoint(regular, point)) : corners);
}

/** Clockwise corners that are tips and notches by turns, around one centre. */
export function starOutlineOf(corners: Trace): Figure | undefined {
  if (corners.length < 8 || corners.length % 2) return undefined;
  const fromTip = turnsAround(corners)[0] > 0 ? corners : [...corners.slice(1), corners[0]];
  if (!turnsAround(fromTip).every((turn, at) => (at % 2 ? turn < 0 : turn > BLUNTEST_TIP))) return undefined;
  const center = centroid(corners);
  const radius = (parity: number): number =>
    mean(fromTip.filter((_, at) => at % 2 === parity).map((corner) => distance(corner, center)));
  const depth = Math.max(STAR_DEPTH_RANGE.min, radius(1) / radius(0));
  const model = ring(corners.length, depth);
  if (
    depth > SHALLOWEST_NOTCH * Math.cos((2 * Math.PI) / corners.length) ||
    !regularFit(model, fromTip, STAR_LIKE)
  )
    return undefined;
  const regular = regularFit(model, fromTip, NEARLY_REGULAR);
  return regular
    ? figureOf('star', boxFrom(regular), { corners: corners.length / 2, depth })
    : figureOf('polygon', corners);
}
