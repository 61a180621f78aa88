import type { Point } from '@/engine/geometry/point';
import type { Id } from '@/engine/model/ids';
import type { Camera, Viewport } from '@/engine/view/Camera';
import { useDerived } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

export interface PagePlace {
  readonly zoom: number;
  readonly viewport: Viewport;
  toScreen(point: Point): Point;
}

const originOf = (camera: Camera, pageId: Id): Point => {
  const slot = camera.layout.slotOf(pageId);
  return slot ? camera.originOf(slot) : { x: 0, y: 0 };
};

/** Where a page is in the view. The caller renders again whenever that changes. */
export function usePagePlace(pageId: Id): PagePlace {
  const { camera } = useEditor().stage;
  const x = useDerived(camera.pose, () => originOf(camera, pageId).x);
  const y = useDerived(camera.pose, () => originOf(camera, pageId).y);
  const zoom = useDerived(camera.pose, () => camera.zoom);
  const viewport = useDerived(camera.pose, () => camera.viewport);
  return { zoom, viewport, toScreen: (point) => ({ x: x + point.x * zoom, y: y + point.y * zoom }) };
}
