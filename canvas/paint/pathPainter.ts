import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkPaint } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import type { FillOp, LineOp } from '@/engine/drawing/ops';

import type { OpPainter } from './painter';
import { pathCommands } from './pathCommands';
import { BLEND_MODES } from './skiaValues';

// A page uses few styles, and setting one up costs more calls into Skia than drawing with it.
const paints = new LRUCache<string, SkPaint>({ max: 128, dispose: (paint) => paint.dispose() });

function makePaint(op: FillOp | LineOp): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(op.color));
  paint.setAlphaf(op.opacity ?? 1);
  paint.setBlendMode(BLEND_MODES[op.blend ?? 'normal']);
  if (op.type === 'line') {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(op.width);
    paint.setStrokeCap(op.cap === 'butt' ? StrokeCap.Butt : StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    if (op.dash?.length) {
      const dashes = Skia.PathEffect.MakeDash([...op.dash]);
      paint.setPathEffect(dashes);
      dashes.dispose();
    }
  }
  return paint;
}

function paintFor(op: FillOp | LineOp): SkPaint {
  const key = `${op.color} ${op.opacity} ${op.blend} ${op.type === 'line' ? `${op.width} ${op.cap} ${op.dash}` : ''}`;
  let paint = paints.get(key);
  if (!paint) paints.set(key, (paint = makePaint(op)));
  return paint;
}

export const pathPainter: OpPainter<FillOp | LineOp> = {
  draw(op, { canvas }) {
    const path = op.path.length ? Skia.Path.MakeFromCmds(pathCommands(op.path)) : null;
    if (!path) return;
    canvas.drawPath(path, paintFor(op));
    path.dispose();
  },
};
