import { useMemo } from 'react';

import { PAPER_TONES } from '@/constants/paper';
import { strokeOutline } from '@/engine/ink/outline';
import { placePoints, STRIDE } from '@/engine/ink/points';
import type { Page } from '@/engine/model/page';
import type { StrokeObject } from '@/engine/objects/stroke';
import type { Sample, Sketch, Tool, ToolHost } from '@/engine/tools/tool';
import { useActiveTool, useEditor, type EditorFeature } from '@/modules/notebook';

const WIDTH = 1.5;

function ballpoint(host: ToolHost): Tool {
  let stroke: { page: Page; sketch: Sketch; start: number; points: number[] } | undefined;
  const move = (samples: readonly Sample[]): void => {
    if (!stroke) return;
    const { page, sketch, start, points } = stroke;
    const from = Math.max(0, points.length - STRIDE);
    for (const { x, y, pressure, time, tilt } of samples) points.push(x, y, pressure, time - start, tilt);
    const color = PAPER_TONES[page.paperColor].ink;
    sketch.update([], [{ type: 'fill', color, path: strokeOutline(points.slice(from), 0, 0, WIDTH) }]);
  };
  const cancel = (): void => {
    stroke?.sketch.dismiss();
    stroke = undefined;
  };
  return {
    move,
    cancel,
    down(sample, { page }) {
      stroke = { page, sketch: host.sketch(page.id), start: sample.time, points: [] };
      move([sample]);
    },
    up() {
      if (!stroke) return;
      const { points, ...box } = placePoints(stroke.points);
      const color = PAPER_TONES[stroke.page.paperColor].ink;
      const payload = { points, color, width: WIDTH, style: 'ballpoint', isHighlighter: false } as const;
      const body = { ...box, rotation: 0, payload };
      host.document.edit({ put: [host.document.create<StrokeObject>(stroke.page.id, 'stroke', body)] });
      cancel();
    },
  };
}

function PenController(): null {
  const { stage } = useEditor();
  useActiveTool(useMemo(() => ballpoint(stage), [stage]));
  return null;
}

export const pensFeature: EditorFeature = {
  toolbar: [{ id: 'pen', glyph: 'edit-2', label: 'pens.pen', Controller: PenController }],
};
