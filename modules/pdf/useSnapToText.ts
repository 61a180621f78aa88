import { useEffect, useState } from 'react';

import type { Rect } from '@/engine/geometry/rect';
import { positionsOf } from '@/engine/ink/points';
import { strokeBody } from '@/engine/ink/strokePayload';
import type { Id } from '@/engine/model/ids';
import { lineBoxes } from '@/engine/pdf/pageText';
import { snapToLine } from '@/engine/pdf/snapToLine';
import type { PenOptions } from '@/engine/tools/PenTool';
import { useEditor } from '@/modules/notebook';
import { pdfUnlocked, readPlacedPdfText } from '@/services/pdf/storedPdfs';

function snapTo(lines: ReadonlyMap<Id, readonly Rect[]>): PenOptions['onFinish'] {
  return (stroke, page) => {
    const { payload } = stroke;
    const mark = snapToLine(positionsOf(payload.points, stroke), lines.get(page.id) ?? []);
    if (!mark) return undefined;
    const ends = [mark.from, mark.to].flatMap((end) => [end.x, end.y, 0.5, 0, 0]);
    return { ...stroke, ...strokeBody(ends, { ...payload, width: mark.width }) };
  };
}

/** Lays a highlighter's stroke exactly over the line of PDF text that it followed. */
export function useSnapToText(enabled: boolean): PenOptions['onFinish'] {
  const { document, stage } = useEditor();
  // The lines of the pages in view are read ahead, since a stroke must be finished at once.
  const [{ lines, snap }] = useState(() => {
    const known = new Map<Id, readonly Rect[]>();
    return { lines: known, snap: snapTo(known) };
  });
  useEffect(() => {
    if (!enabled) return undefined;
    const readAhead = (): void => {
      const pageIds = stage.loadedPages.get();
      for (const id of lines.keys()) if (!pageIds.includes(id)) lines.delete(id);
      for (const page of pageIds.flatMap((id) => (lines.has(id) ? [] : (document.page(id) ?? [])))) {
        lines.set(page.id, []);
        readPlacedPdfText(document.notebook.get(), page).then(
          (text) => lines.has(page.id) && lines.set(page.id, lineBoxes(text)),
          // As while the file is locked. Strokes stay freehand, and it is tried again.
          () => lines.delete(page.id),
        );
      }
    };
    readAhead();
    const subscriptions = [stage.settled.subscribe(readAhead), pdfUnlocked.subscribe(readAhead)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [document, stage, lines, enabled]);
  return enabled ? snap : undefined;
}
