import { STROKE_POINTS_MAX } from '@/constants/limits';

import type { Body } from '../objects/kind';
import { DASHES, PEN_STYLES, TIPS } from './inkStyle';
import { STEPS_PER_UNIT, STRIDE, Y } from './points';
import type { StrokePayload } from './strokePayload';

const HUNDREDTHS = 100;
/** Seven bits a byte: enough for any coordinate's second difference. */
const VARINT_LIMIT = 2 ** 42;

class Writer {
  readonly bytes: number[] = [];

  write(value: number): void {
    let rest = value < 0 ? -2 * value - 1 : 2 * value;
    for (; rest >= 128; rest = Math.floor(rest / 128)) this.bytes.push((rest % 128) + 128);
    this.bytes.push(rest);
  }
}

class Reader {
  private at = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readonly read = (): number => {
    let byte = this.bytes[this.at++];
    if (byte < 128) return byte & 1 ? -((byte + 1) >> 1) : byte >> 1;
    let value = byte & 127;
    for (let weight = 128; byte >= 128 && weight < VARINT_LIMIT; weight *= 128) {
      byte = this.bytes[this.at++];
      value += (byte & 127) * weight;
    }
    if (!(byte < 128)) throw new Error('A stored stroke is damaged');
    return value % 2 ? -(value + 1) / 2 : value / 2;
  };
}

/**
 * Signed varints: the frame and style, then each channel by itself. Positions are stored as second differences, and
 * the other channels as first differences, or as one number if they never change.
 */
export function packStroke({ x, y, w, h, payload }: Body<StrokePayload>): Uint8Array {
  const { points, color, width, style, isHighlighter, opacity, dash, tip, nibAngle, flex, dashOffset } =
    payload;
  const writer = new Writer();
  const count = points.length / STRIDE;
  const flags =
    PEN_STYLES.indexOf(style) + 3 * DASHES.indexOf(dash) + 9 * TIPS.indexOf(tip) + 18 * Number(isHighlighter);
  for (const value of [flags, parseInt(color.slice(1), 16), nibAngle, count]) writer.write(value);
  for (const value of [x, y, w, h, width, 1 - opacity, flex, dashOffset])
    writer.write(Math.round(value * HUNDREDTHS));

  for (let channel = 0; channel < STRIDE; channel++) {
    const stepsAt = (at: number): number =>
      Math.round(points[at * STRIDE + channel] * STEPS_PER_UNIT[channel]);
    let varies = channel <= Y;
    for (let at = 1; at < count && !varies; at++) varies = stepsAt(at) !== stepsAt(0);
    if (channel > Y) writer.write(Number(varies));
    let previous = 0;
    let slope = 0;
    for (let at = 0; at < (varies ? count : 1); at++) {
      const steps = stepsAt(at);
      writer.write(steps - previous - slope);
      if (channel <= Y && at) slope = steps - previous;
      previous = steps;
    }
  }
  return Uint8Array.from(writer.bytes);
}

export function unpackStroke(bytes: Uint8Array): Body<StrokePayload> {
  const { read } = new Reader(bytes);
  const fraction = (): number => read() / HUNDREDTHS;
  const [flags, color, nibAngle, count] = [read(), read(), read(), read()];
  if (flags < 0 || flags >= 36 || count < 1 || count > Math.min(STROKE_POINTS_MAX, bytes.length)) {
    throw new Error('A stored stroke is damaged');
  }
  const [x, y, w, h, width] = [fraction(), fraction(), fraction(), fraction(), fraction()];
  const [opacity, flex, dashOffset] = [(HUNDREDTHS - read()) / HUNDREDTHS, fraction(), fraction()];

  const points = new Float32Array(count * STRIDE);
  for (let channel = 0; channel < STRIDE; channel++) {
    const varies = channel <= Y || read() === 1;
    const unit = STEPS_PER_UNIT[channel];
    let steps = read();
    let slope = 0;
    points[channel] = steps / unit;
    if (!varies && !steps) continue;
    for (let at = STRIDE + channel; at < points.length; at += STRIDE) {
      if (varies) steps += slope = channel <= Y ? slope + read() : read();
      points[at] = steps / unit;
    }
  }
  const payload = {
    points,
    color: `#${color.toString(16).padStart(6, '0').toUpperCase()}`,
    style: PEN_STYLES[flags % 3],
    dash: DASHES[Math.floor(flags / 3) % 3],
    tip: TIPS[Math.floor(flags / 9) % 2],
    isHighlighter: flags >= 18,
    width,
    opacity,
    nibAngle,
    flex,
    dashOffset,
  };
  return { x, y, w, h, rotation: 0, payload };
}
