import type { ReactElement } from 'react';

import { drawShape } from '@/engine/objects/shape';
import { dragOut } from '@/engine/shapes/dragOut';
import type { ShapeSettings } from '@/engine/tools/ShapeTool';
import { PaperSample } from '@/modules/notebook';

const SIZE = { width: 300, height: 96 };
const MARGIN = 14;

/** The shape that the settings make. */
export function ShapeSample({ settings }: { readonly settings: ShapeSettings }): ReactElement {
  const { kind } = settings;
  const tall = SIZE.height - 2 * MARGIN;
  const half = kind === 'polygon' || kind === 'star' ? tall / 2 : tall;
  const foot = SIZE.height - MARGIN;
  const from = { x: SIZE.width / 2 - half, y: foot };
  const to = { x: SIZE.width / 2 + half, y: kind === 'curve' ? SIZE.height / 2 : MARGIN };
  const shape = { ...settings, ...dragOut(settings, from, to, false) };
  return <PaperSample {...SIZE} draw={(page) => drawShape(shape, page)} />;
}
