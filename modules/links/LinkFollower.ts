import { LINK_TAP_SLOP } from '@/constants/links';
import { targetAt } from '@/engine/links/linkAreas';
import { useSignal } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';
import { jumpToPage, openUrl } from '@/modules/pdf';

/** Follows a link that is tapped by a pointer which does not write. */
export function LinkFollower(): null {
  const { document, stage } = useEditor();
  useSignal(stage.input.tapped, (tap) => {
    const content = document.content(tap.page.id);
    if (!content || tap.answered) return;
    const target = targetAt(tap.page, content, document.pages.get(), tap.point, LINK_TAP_SLOP / stage.zoom());
    if (!target) return;
    tap.answered = true;
    if ('url' in target) openUrl(target.url);
    else jumpToPage(stage, target.pageId);
  });
  return null;
}
