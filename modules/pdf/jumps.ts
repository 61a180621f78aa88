import type { Stage } from '@/canvas/Stage';
import { notify } from '@/components/notices';
import { JUMPS_REMEMBERED } from '@/constants/pdf';
import { Watched } from '@/engine/events';
import type { Id } from '@/engine/model/ids';
import type { Bookmark } from '@/engine/view/bookmark';
import { i18n } from '@/services/i18n';

const trails = new WeakMap<Stage, Watched<readonly Bookmark[]>>();

/** The places that were left by a jump, the latest last. */
export function trailOf(stage: Stage): Watched<readonly Bookmark[]> {
  const trail = trails.get(stage) ?? new Watched<readonly Bookmark[]>([]);
  trails.set(stage, trail);
  return trail;
}

/** Shows a page from `y` points down, and offers the way back. Says so if the page is gone. */
export function jumpToPage(stage: Stage, pageId: Id | undefined, y = 0): void {
  const { camera, document } = stage;
  if (!pageId || !document.page(pageId)) return notify({ message: i18n.t('pdf.pageGone') });
  const from = camera.bookmark();
  const trail = trailOf(stage);
  if (from) trail.set([...trail.get(), from].slice(-JUMPS_REMEMBERED));
  camera.showPage(pageId);
  camera.panBy(0, -y * camera.zoom);
}
