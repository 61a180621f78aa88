import type { Size } from '@/engine/images/size';
import type { CanvasObject } from '@/engine/objects/registry';
import { spotIn, visiblePart } from '@/engine/view/spotInView';

import type { Editor } from './editorContext';
import { withNotebook } from './openNotebooks';

/**
 * Puts a new object in the middle of the page in view, at `size` in points or as much of that as fits. It is
 * saved even if the Editor was left while its file was being stored.
 */
export function placeInView<Item extends CanvasObject>(
  { document: shown, stage: { camera } }: Editor,
  kind: Item['kind'],
  size: Size,
  payload: Item['payload'],
): Promise<Item> {
  return withNotebook(shown.notebook.get().id, ({ document }) => {
    const slot = camera.currentSlot;
    if (!slot) throw new Error('The notebook has no page');
    return document.withPages([slot.page.id], ([content]) => {
      const frame = spotIn(visiblePart(camera, slot), size, content);
      const object = document.create<Item>(slot.page.id, kind, { ...frame, payload });
      document.edit({ put: [object] });
      return (content.get(object.id) ?? object) as Item;
    });
  });
}
