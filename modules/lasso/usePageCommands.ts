import { useSelector } from 'react-redux';

import { boundsOfPoints, intersection, type Rect } from '@/engine/geometry/rect';
import { pageRect } from '@/engine/model/page';
import { clipboard, pasteInView } from '@/engine/selection/clipboard';
import { except } from '@/engine/selection/picking';
import type { Camera } from '@/engine/view/Camera';
import type { PageSlot } from '@/engine/view/PageLayout';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { selectLasso } from './lassoSlice';
import { useSelect, useSelection } from './useSelection';

/** The part of a page that shows clear of the toolbars. */
function clearViewOf(camera: Camera, slot: PageSlot): Rect {
  const { width, height, top, bottom } = camera.viewport;
  const corners = [
    { x: 0, y: top },
    { x: width, y: height - bottom },
  ];
  const view = boundsOfPoints(corners.map((corner) => camera.toPage(slot, corner)));
  return intersection(view, pageRect(slot.page)) ?? pageRect(slot.page);
}

/** Commands for the page in view, which end with the lasso chosen. There is no `paste` while nothing is copied. */
export function usePageCommands(): { selectAll: () => void; paste?: () => void } {
  const { document, stage } = useEditor();
  const selection = useSelection();
  const select = useSelect();
  const { ignored } = useSelector(selectLasso);
  const canPaste = useWatched(clipboard).length > 0;
  const paste = (): void => {
    const slot = stage.camera.currentSlot;
    if (!slot || stage.input.isWriting.get()) return;
    pasteInView(selection, slot.page, clearViewOf(stage.camera, slot));
    select(selection.current.get()?.objects ?? []);
  };
  return {
    selectAll() {
      const slot = stage.camera.currentSlot;
      const content = slot && document.content(slot.page.id);
      if (content && !stage.input.isWriting.get()) select(except(content.all(), ignored));
    },
    paste: canPaste ? paste : undefined,
  };
}
