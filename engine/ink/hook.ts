import { distance, distanceToSegment } from '../geometry/point';
import type { Sample } from '../tools/tool';

/** In points at ordinary zoom. */
const HOOK = { longest: 2.2, slightest: 0.7, straightRun: 9, straightness: 0.4, leastTurn: 0.35 };

/** Once a stroke is this long, `withoutHook` has seen enough. */
export const HOOK_LOOKAHEAD = 16;

/** Takes away the sideways flick of a landing nib: a very short head that turns sharply into a straight run. */
export function withoutHook(samples: Sample[], unit: number): Sample[] {
  const [first] = samples;
  for (let bend = 1; bend < samples.length - 2; bend++) {
    const start = samples[bend];
    if (bend > 1 && distance(first, start) > HOOK.longest * unit) break;
    const end = samples.findIndex(
      (sample, at) => at > bend + 1 && distance(start, sample) >= HOOK.straightRun * unit,
    );
    if (end < 0) break;
    const run = samples.slice(bend, end);
    if (run.some((sample) => distanceToSegment(sample, start, samples[end]) > HOOK.straightness * unit))
      continue;

    const length = distance(start, samples[end]);
    const [dx, dy] = [(samples[end].x - start.x) / length, (samples[end].y - start.y) / length];
    const behind = (start.x - first.x) * dx + (start.y - first.y) * dy;
    const aside = Math.abs((start.x - first.x) * dy - (start.y - first.y) * dx);
    const isHook =
      aside >= HOOK.slightest * unit &&
      aside <= HOOK.longest * unit &&
      behind > -HOOK.longest * unit &&
      Math.atan2(aside, behind) > HOOK.leastTurn;
    if (!isHook) break;
    const head =
      behind > HOOK.slightest * unit
        ? [{ ...first, x: start.x - dx * behind, y: start.y - dy * behind }]
        : [];
    return [...head, ...samples.slice(bend)];
  }
  return samples;
}
