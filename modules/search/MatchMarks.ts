import { useEffect } from 'react';

import { MATCH_MARK } from '@/constants/search';
import { polygonPath } from '@/engine/drawing/path';
import { Watched } from '@/engine/events';
import { boundsOfPoints } from '@/engine/geometry/rect';
import type { Id } from '@/engine/model/ids';
import { wordsOf } from '@/engine/search/searchable';
import type { Sketch } from '@/engine/tools/tool';
import { useDerived, useSignal, useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { indexer } from './indexing';
import { matchOutlines } from './matchOutlines';

/** The result that the Editor was opened on, until the user writes or leaves. */
export const openedResult = new Watched<{ readonly pageId: Id; readonly query: string } | undefined>(
  undefined,
);

/** Marks the opened result's matches on its page, and keeps the indexer out of the pen's way. */
export function MatchMarks(): null {
  const { document, stage } = useEditor();
  const result = useWatched(openedResult);
  const isLoaded = useDerived(
    stage.loadedPages,
    () => !!result && stage.loadedPages.get().includes(result.pageId),
  );
  useSignal(stage.input.isWriting, (isDown) => {
    indexer.setPenDown(isDown);
    openedResult.set(undefined);
  });
  useSignal(document.changes, ({ objects }) => objects.length && openedResult.set(undefined));
  useEffect(
    () => () => {
      indexer.setPenDown(false);
      openedResult.set(undefined);
    },
    [],
  );

  useEffect(() => {
    const page = result && document.page(result.pageId);
    const content = page && document.content(page.id);
    if (!content || !isLoaded) return;
    let wanted = true;
    let sketch: Sketch | undefined;
    void matchOutlines(document.notebook.get(), page, content.all(), wordsOf(result.query)).then(
      (outlines) => {
        if (!wanted || !outlines.length) return;
        stage.camera.reveal(page.id, boundsOfPoints(outlines[0]));
        sketch = stage.sketch(page.id, { opacity: MATCH_MARK.opacity });
        sketch.update(
          [],
          outlines.map((outline) => ({ type: 'fill', path: polygonPath(outline), color: MATCH_MARK.color })),
        );
      },
    );
    return () => {
      wanted = false;
      sketch?.dismiss();
      // Scrolling back to the page must not pull the view to the match again.
      if (sketch && openedResult.get() === result) openedResult.set(undefined);
    };
  }, [document, stage, result, isLoaded]);
  return null;
}
