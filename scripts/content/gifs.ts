import { colord } from 'colord';
import { GifWriter } from 'omggif';

const [SIDE, FRAMES, FRAME_CENTISECONDS] = [160, 16, 8];
/** Each pixel is sampled this many times each way, which smooths the edges. */
const SAMPLES = 3;
const TURN = 2 * Math.PI;

interface Animation {
  readonly title: string;
  readonly tags: readonly string[];
  readonly color: string;
  /** Whether a point is inked, with `x` and `y` from -1 to 1 and `time` from 0 to 1. */
  covers(x: number, y: number, time: number): boolean;
}

function isOnLine(x: number, y: number, [x1, y1, x2, y2]: readonly number[], drawn = 1): boolean {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const along = Math.max(0, Math.min(drawn, 1, ((x - x1) * dx + (y - y1) * dy) / (dx * dx + dy * dy)));
  return drawn > 0 && Math.hypot(x - x1 - along * dx, y - y1 - along * dy) < 0.11;
}

const pulse = (time: number): number => 0.92 + 0.08 * Math.cos(TURN * time);

// Each starts on its whole picture, since a PDF shows only the first frame.
export const ANIMATIONS: readonly Animation[] = [
  {
    title: 'Tick',
    tags: ['check', 'done', 'yes', 'correct'],
    color: '#15803D',
    covers(x: number, y: number, time: number): boolean {
      const drawn = ((time + 0.5) % 1) * 4;
      return (
        isOnLine(x, y, [-0.6, 0.05, -0.2, 0.5], drawn) || isOnLine(x, y, [-0.2, 0.5, 0.62, -0.5], drawn - 1)
      );
    },
  },
  {
    title: 'Star',
    tags: ['favourite', 'favorite', 'well done', 'great'],
    color: '#F59E0B',
    covers(x: number, y: number, time: number): boolean {
      const sides = [0, 1, 2, 3, 4].map((side) => ((side + time) * TURN) / 5);
      return sides.filter((angle) => x * Math.sin(angle) + y * Math.cos(angle) < 0.28).length >= 4;
    },
  },
  {
    title: 'Heart',
    tags: ['love', 'like', 'thanks'],
    color: '#EC4899',
    covers(x: number, y: number, time: number): boolean {
      const [u, v] = [(1.45 * x) / pulse(time), (0.15 - 1.45 * y) / pulse(time)];
      return (u * u + v * v - 1) ** 3 < u * u * v ** 3;
    },
  },
  {
    title: 'Arrow',
    tags: ['look', 'here', 'next', 'point'],
    color: '#4F46E5',
    covers: (x, y, time) =>
      [
        [-0.6, 0],
        [0.15, -0.42],
        [0.15, 0.42],
      ].some((from) => isOnLine(x - 0.14 * Math.sin(TURN * time), y, [...from, 0.6, 0])),
  },
  {
    title: 'Important',
    tags: ['alert', 'warning', 'exclamation', 'remember'],
    color: '#DC2626',
    covers: (x, y, time) =>
      Math.hypot(x, y) < 0.88 * pulse(time) &&
      !isOnLine(x, y, [0, -0.42, 0, 0.1]) &&
      Math.hypot(x, y - 0.43) > 0.12,
  },
  {
    title: 'Clock',
    tags: ['time', 'deadline', 'wait', 'later'],
    color: '#0284C7',
    covers: (x, y, time) =>
      Math.abs(Math.hypot(x, y) - 0.8) < 0.08 ||
      isOnLine(x, y, [0, 0, 0.32, 0]) ||
      isOnLine(x, y, [0, 0, 0.5 * Math.sin(TURN * time), -0.5 * Math.cos(TURN * time)]),
  },
];

export function encodeGif({ color, covers }: Animation): Uint8Array {
  const full = SAMPLES ** 2;
  const palette = Array.from({ length: 16 }, (_, hits) => {
    const { r, g, b } = colord(color).toRgb();
    const share = Math.min(1, hits / full);
    return [r, g, b].reduce((packed, value) => packed * 256 + Math.round(255 + (value - 255) * share), 0);
  });
  const bytes = Buffer.alloc(SIDE * SIDE * FRAMES);
  const writer = new GifWriter(bytes, SIDE, SIDE, { palette, loop: 0 });
  const place = (pixel: number, sample: number): number =>
    (2 * (pixel + (sample + 0.5) / SAMPLES)) / SIDE - 1;
  for (let frame = 0; frame < FRAMES; frame++) {
    const pixels = Array.from({ length: SIDE * SIDE }, (_, at) => {
      let hits = 0;
      for (let sample = 0; sample < full; sample++) {
        const x = place(at % SIDE, sample % SAMPLES);
        const y = place(Math.floor(at / SIDE), Math.floor(sample / SAMPLES));
        hits += Number(covers(x, y, frame / FRAMES));
      }
      return hits;
    });
    // Each frame is cleared before the next, and bare pixels let the paper show.
    writer.addFrame(0, 0, SIDE, SIDE, pixels, { delay: FRAME_CENTISECONDS, disposal: 2, transparent: 0 });
  }
  return bytes.subarray(0, writer.end());
}
