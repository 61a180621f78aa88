import { chain, scaling, translation, type Matrix } from '@/engine/geometry/matrix';
import type { Id } from '@/engine/model/ids';
import type { Camera } from '@/engine/view/Camera';
import { useDerived } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

function originOf(camera: Camera, pageId: Id, axis: 'x' | 'y'): number {
  const slot = camera.layout.slotOf(pageId);
  return slot ? camera.originOf(slot)[axis] : 0;
}

/** From a page's points to the overlay's. The caller renders again as the view moves. */
export function usePageToScreen(pageId: Id): Matrix {
  const { camera } = useEditor().stage;
  const x = useDerived(camera.pose, () => originOf(camera, pageId, 'x'));
  const y = useDerived(camera.pose, () => originOf(camera, pageId, 'y'));
  const zoom = useDerived(camera.pose, () => camera.zoom);
  return chain(scaling(zoom, zoom), translation(x, y));
}
