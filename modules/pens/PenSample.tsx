import type { ReactElement } from 'react';

import { sampleStroke } from '@/engine/ink/sampleStroke';
import type { Pen } from '@/engine/tools/PenTool';
import { PaperSample } from '@/modules/notebook';

interface Props {
  readonly pen: Pen;
  readonly width: number;
  readonly height: number;
  readonly loops: number;
  /** Screen pixels a point. */
  readonly zoom?: number;
}

export function PenSample({ pen, width, height, loops, zoom = 1 }: Props): ReactElement {
  return (
    <PaperSample
      width={width}
      height={height}
      zoom={zoom}
      draw={(page) => sampleStroke(pen, page, width / zoom, height / zoom, loops)}
    />
  );
}
