import { COORDINATE_MAX } from '@/constants/limits';

import { clamp, distance } from '../geometry/point';
import type { Device, Sample } from '../tools/tool';
import { HOOK_LOOKAHEAD, withoutHook } from './hook';
import type { InkStyle } from './inkStyle';
import { onGrid, PRESSURE, STRIDE, TILT, TIME, X, Y } from './points';
import { positionAt, smoothedAt, smoothingFor, type Smoothing } from './smoothing';

/** How a pen answers the hand. Each runs from 0 (off) to 1. */
export interface PenFeel {
  readonly sensitivity: number;
  readonly stabiliser: number;
}

/** What a pen without a pressure sensor reports throughout. */
const UNSENSED = [0, 0.5, 1];
const PRESSURE_LAG_MS = { sensed: 12, fromSpeed: 45 };
/** The speed on screen, in pixels a millisecond, at which a finger draws the nominal width. */
const EVEN_SPEED = 0.3;
const LEAST_STEP_PIXELS = 0.35;

/**
 * Turns samples into a stroke's points as they come. Speed, tilt and tapers are folded into the stored pressure, so
 * that any piece of the stroke keeps its look. Only the last few points are ever worked out again.
 */
export class StrokeBuilder {
  /** On the page, `STRIDE` numbers a point. Always a whole stroke, just as it would be if the pen lifted now. */
  readonly points: number[] = [];
  /** The points before this one will not change again. */
  settled = 0;
  private samples: Sample[] = [];
  private travelled: number[] = [];
  private readonly pressures: number[] = [];
  private readonly smoothing: Smoothing;
  private readonly taper: number;
  private sensed = false;
  private hookChecked = false;

  constructor(
    private readonly pen: InkStyle & PenFeel,
    private readonly device: Device,
    private readonly zoom: number,
  ) {
    this.smoothing = smoothingFor(pen.stabiliser, zoom);
    this.taper = pen.style === 'brush' && !pen.isHighlighter ? 4 + pen.width * 2.5 : 0;
  }

  get count(): number {
    return this.samples.length;
  }

  add(samples: readonly Sample[]): void {
    for (const sample of samples) this.accept(sample);
    const length = this.travelled.at(-1) ?? 0;
    const unit = Math.min(1, 2 / this.zoom);
    if (!this.hookChecked && length >= HOOK_LOOKAHEAD * unit) {
      this.hookChecked = true;
      const kept = withoutHook(this.samples, unit);
      [this.samples, this.travelled] = [[], []];
      for (const sample of kept) this.accept(sample);
    }
    this.rebuildTail();
  }

  private accept(raw: Sample): void {
    if (!(Math.abs(raw.x) < COORDINATE_MAX / 2 && Math.abs(raw.y) < COORDINATE_MAX / 2)) return;
    const last = this.samples.at(-1);
    const step = last ? distance(last, raw) : 0;
    const pressure = clamp(raw.pressure || 0, 0, 1);
    if (this.device === 'pen' && pressure)
      this.sensed ||= !UNSENSED.includes(pressure) || (!!last?.pressure && last.pressure !== pressure);
    if (last && step * Math.max(1.5, this.zoom) < LEAST_STEP_PIXELS) return;
    const time = Number.isFinite(raw.time) ? clamp(raw.time, -1e12, 1e13) : 0;
    this.samples.push({
      ...raw,
      // A pen reports no pressure in the instant that it lifts.
      pressure: pressure || (last?.pressure ?? 0),
      tilt: clamp(raw.tilt || 0, 0, 90),
      time: last ? Math.max(time, last.time + 0.25) : time,
    });
    this.travelled.push((this.travelled.at(-1) ?? 0) + step);
  }

  private rebuildTail(): void {
    const { samples, points, travelled, taper } = this;
    if (!samples.length) return;
    const length = travelled[samples.length - 1];
    points.length = this.settled * STRIDE;
    for (let at = this.settled; at < samples.length; at++) {
      const { x, y } = smoothedAt(samples, at, this.smoothing);
      const fromEnd = Math.min(travelled[at], length - travelled[at]);
      // A short dab keeps its body: the taper grows in with the stroke's length.
      const thinning = taper
        ? Math.min(1, length / (2 * taper)) * 0.8 * Math.max(0, 1 - fromEnd / taper) ** 2
        : 0;
      const pressure = clamp(this.pressureAt(at) * (1 - thinning), 0.01, 0.99);
      const time = Math.min(samples[at].time - samples[0].time, 2 ** 24);
      points.push(
        onGrid(x, X),
        onGrid(y, Y),
        onGrid(pressure, PRESSURE),
        onGrid(time, TIME),
        onGrid(samples[at].tilt, TILT),
      );
    }
    if (!this.hookChecked || length < 2 * taper) return;
    const horizon = samples[samples.length - 1].time - this.smoothing.window;
    while (samples[this.settled].time < horizon && length - travelled[this.settled] >= taper) this.settled++;
  }

  private pressureAt(at: number): number {
    const { samples, pen, pressures } = this;
    const sample = samples[at];
    const { window } = this.smoothing;
    const [from, to] = [
      Math.max(samples[0].time, sample.time - window),
      Math.min(samples[samples.length - 1].time, sample.time + window),
    ];
    const speed =
      to > from
        ? (distance(positionAt(samples, at, from), positionAt(samples, at, to)) * this.zoom) / (to - from)
        : EVEN_SPEED;
    const slowness = EVEN_SPEED / (EVEN_SPEED + speed) - 0.5;

    let force = this.device === 'pen' ? 0 : 0.55 * slowness;
    if (this.sensed) force = (sample.pressure || samples[at + 1]?.pressure || 0.5) - 0.5;
    if (this.sensed && this.taper) force += 0.2 * slowness + (0.3 * Math.max(0, sample.tilt - 35)) / 55;
    const wanted = 0.5 + force * pen.sensitivity * 1.25;
    const lag = this.sensed ? PRESSURE_LAG_MS.sensed : PRESSURE_LAG_MS.fromSpeed;
    const kept = at ? Math.exp((samples[at - 1].time - sample.time) / lag) : 0;
    return (pressures[at] = wanted + kept * ((pressures[at - 1] ?? wanted) - wanted));
  }
}
