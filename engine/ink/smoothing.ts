import type { Point } from '../geometry/point';
import type { Sample } from '../tools/tool';

/** Savitzky-Golay weights from the centre out. They fit a parabola, so unlike an average they shrink no loop. */
const WEIGHTS = [59, 54, 39, 14, -21].map((weight) => weight / 231);
const CORNER_COSINE = 0.2;

export interface Smoothing {
  /** How far it looks back and ahead, in milliseconds. */
  readonly window: number;
  /** The furthest that it moves a point. */
  readonly reach: number;
}

/** `stabiliser` runs from 0, which only takes out the digitiser's noise, to 1. */
export const smoothingFor = (stabiliser: number, zoom: number): Smoothing => ({
  window: 28 + 130 * stabiliser,
  reach: 0.4 * Math.min(1, 2 / zoom) + (8 * stabiliser) / zoom,
});

/** Where the pointer was at a time near that of `samples[index]`. */
export function positionAt(samples: readonly Sample[], index: number, time: number): Point {
  let at = index;
  while (at > 0 && samples[at].time > time) at--;
  while (at < samples.length - 1 && samples[at + 1].time <= time) at++;
  const from = samples[at];
  const to = samples[at + 1];
  if (!to || time <= from.time) return from;
  const share = (time - from.time) / (to.time - from.time);
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** Reads the path at fixed times, so the sample rate does not matter. The window closes towards both ends, which stay put. */
export function smoothedAt(samples: readonly Sample[], index: number, { window, reach }: Smoothing): Point {
  const sample = samples[index];
  const span = Math.min(
    window,
    sample.time - samples[0].time,
    samples[samples.length - 1].time - sample.time,
  );
  let dx = 0;
  let dy = 0;
  for (let tap = 1; tap < WEIGHTS.length && span > 0; tap++) {
    const offset = (span * tap) / (WEIGHTS.length - 1);
    const before = positionAt(samples, index, sample.time - offset);
    const after = positionAt(samples, index, sample.time + offset);
    const [inX, inY, outX, outY] = [
      sample.x - before.x,
      sample.y - before.y,
      after.x - sample.x,
      after.y - sample.y,
    ];
    if (tap === 3) {
      const [lengthIn, lengthOut] = [Math.hypot(inX, inY), Math.hypot(outX, outY)];
      const isCorner =
        Math.min(lengthIn, lengthOut) > 2 * reach &&
        inX * outX + inY * outY < CORNER_COSINE * lengthIn * lengthOut;
      if (isCorner) return sample;
    }
    dx += WEIGHTS[tap] * (outX - inX);
    dy += WEIGHTS[tap] * (outY - inY);
  }
  const share = Math.min(1, reach / (Math.hypot(dx, dy) || 1));
  return { x: sample.x + dx * share, y: sample.y + dy * share };
}
