import { RULER } from './Ruler';

const POINTS_PER_MM = 72 / 25.4;
/** In pixels. Finer marks are left out when they would lie closer than this. */
const CLOSEST = 4;
const TICKS = [
  { everyMm: 10, length: 14 },
  { everyMm: 5, length: 10 },
  { everyMm: 1, length: 6 },
];

/** SVG path data for the marks along both edges, true to the page's millimetres at this zoom. */
export function rulerTicks(length: number, zoom: number): string {
  const mm = POINTS_PER_MM * zoom;
  const shown = TICKS.filter(({ everyMm }) => everyMm * mm >= CLOSEST);
  let path = '';
  for (let at = 0; at * mm <= length - 2 * RULER.margin; at++) {
    const tick = shown.find(({ everyMm }) => at % everyMm === 0);
    const x = (RULER.margin + at * mm).toFixed(1);
    if (tick) path += `M${x} 0v${tick.length}M${x} ${RULER.thickness}v${-tick.length}`;
  }
  return path;
}
