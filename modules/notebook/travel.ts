import { subjectOf } from '@/engine/document/change';
import { union, type Rect } from '@/engine/geometry/rect';
import { pageRect } from '@/engine/model/page';
import { boundsOf } from '@/engine/objects/operations';

import type { Editor } from './editorContext';

/** Undoes or redoes a step, and scrolls to what it changed. */
export async function travel({ document, stage }: Editor, direction: 'undo' | 'redo'): Promise<void> {
  if (stage.input.isWriting.get()) return;
  const change = await document[direction]();
  const page = change?.pages.find(({ after }) => after)?.after;
  const objects = change?.objects.map(subjectOf) ?? [];
  const pageId = objects.at(-1)?.pageId;
  if (page) {
    stage.camera.reveal(page.id, pageRect(page));
  } else if (pageId) {
    const changed = objects.filter((object) => object.pageId === pageId).map(boundsOf);
    stage.camera.reveal(pageId, changed.reduce<Rect>(union, changed[0]));
  }
}
