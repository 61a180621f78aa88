import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { PenTool, type PenOptions } from '@/engine/tools/PenTool';
import type { ToolHost } from '@/engine/tools/tool';
import { selectEraser } from '@/modules/eraser';

import { selectPens, type Kit } from './pensSlice';

type PenAssists = Pick<PenOptions, 'onHold' | 'onFinish' | 'guide' | 'holdToStraighten'>;

/** The chosen pen or highlighter as a tool for any view. Each assist must keep its identity between renders. */
export function usePenTool(
  host: ToolHost,
  kit: Kit,
  { onHold, onFinish, guide, holdToStraighten }: PenAssists = {},
): PenTool {
  const pens = useSelector(selectPens);
  const pen = pens[kit].current;
  const alwaysStraight = kit === 'highlighter' && pens.alwaysStraight;
  const scribbleErases = useSelector(selectEraser).scribbleErases && kit === 'pen';
  return useMemo(
    () =>
      new PenTool(host, { pen, alwaysStraight, scribbleErases, onHold, onFinish, guide, holdToStraighten }),
    [host, pen, alwaysStraight, scribbleErases, onHold, onFinish, guide, holdToStraighten],
  );
}
