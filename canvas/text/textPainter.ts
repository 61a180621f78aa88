import { TEXT_METRICS } from '@/constants/text';
import { positionedOps } from '@/engine/text/positioned';
import type { TextOp } from '@/engine/text/textOp';

import type { OpPainter } from '../paint/painter';
import { pathPainter } from '../paint/pathPainter';
import { shaper, typesetter } from './typesetting';

export const textPainter: OpPainter<TextOp> = {
  missing: (op) => typesetter.layOut(op).loading,
  draw(op, target) {
    const { minX, minY, maxX, maxY } = target.rect;
    const lines = typesetter.layOut(op).lines.filter(({ top, bottom, size }) => {
      const overhang = size * TEXT_METRICS.overhang;
      return top - overhang < maxY && bottom + overhang > minY;
    });
    for (const part of positionedOps(lines, op.ink)) {
      if (part.type !== 'word') pathPainter.draw(part, target);
      else if (!part.isSpace && part.x - part.size < maxX && part.x + part.width + part.size > minX)
        shaper.draw(part, target.canvas);
    }
  },
};
