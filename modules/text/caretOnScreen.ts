import type { Stage } from '@/canvas/Stage';
import { SIZE, SPACE } from '@/constants/theme';
import { mapRect } from '@/engine/geometry/matrix';
import { boundsOfPoints, cornersOf, type Rect } from '@/engine/geometry/rect';
import { frameMatrix } from '@/engine/objects/frame';
import type { Place } from '@/engine/text/Carets';
import type { TextSession } from '@/engine/text/TextSession';

/** Where a place in the open box shows in the view: the caret's, unless another is given. */
export function caretOnScreen({ camera }: Stage, session: TextSession, place?: Place): Rect | undefined {
  const editing = session.state.get();
  const slot = editing && camera.layout.slotOf(editing.object.pageId);
  if (!slot) return undefined;
  const onPage = mapRect(frameMatrix(editing.object), session.carets().rectOf(place ?? editing.focus));
  return boundsOfPoints(cornersOf(onPage).map((corner) => camera.toScreen(slot, corner)));
}

/** Scrolls just far enough for the caret to be clear of the view's edges, the tools and the keyboard. */
export function revealCaret(stage: Stage, session: TextSession): void {
  const caret = caretOnScreen(stage, session);
  if (!caret) return;
  const { width, height, top, bottom } = stage.camera.viewport;
  const shift = (min: number, max: number, from: number, to: number): number =>
    max > to ? to - max : Math.max(0, from - min);
  const dx = shift(caret.minX, caret.maxX, SPACE.sm, width - SPACE.xxl);
  // The view's bottom margin also holds the room for the button under the last page.
  const dy = shift(caret.minY, caret.maxY, top, height - bottom + SIZE.bar);
  if (dx || dy) stage.camera.panBy(dx, dy);
}
