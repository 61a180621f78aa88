import type { DrawOp } from '../drawing/ops';
import type { Page } from '../model/page';
import { strokeDrawing } from '../objects/stroke';
import type { Pen } from '../tools/PenTool';
import { StrokeBuilder } from './StrokeBuilder';
import { strokeBody } from './strokePayload';

const SAMPLES = 90;
const SAMPLE_MS = 10;

/** A flourish of `loops` loops that fills a box, written with rising and falling pressure by the pen's real rules. */
export function sampleStroke(
  pen: Pen,
  page: Pick<Page, 'paperColor'>,
  width: number,
  height: number,
  loops: number,
): readonly DrawOp[] {
  const builder = new StrokeBuilder(pen, 'pen', 1);
  const margin = Math.min(height / 3, pen.width + height / 8);
  const curl = loops > 1 ? (width - 2 * margin) / loops / 3.2 : 0;
  builder.add(
    Array.from({ length: SAMPLES + 1 }, (_, at) => {
      const share = at / SAMPLES;
      const phase = share * loops * 2 * Math.PI;
      return {
        x: margin + share * (width - 2 * margin) + curl * Math.sin(phase),
        y: height / 2 + (height / 2 - margin) * (loops > 1 ? Math.cos(phase) : -Math.sin(phase)),
        pressure: 0.52 - 0.33 * Math.sin(phase),
        tilt: 0,
        time: at * SAMPLE_MS,
        constrained: false,
      };
    }),
  );
  return strokeDrawing(strokeBody(builder.points, pen), page);
}
