import { useEffect, useEffectEvent } from 'react';

import type { Id } from '@/engine/model/ids';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDerived, useSignal } from '@/hooks/useWatched';
import type { Editor } from '@/modules/notebook';
import { writeLastView } from '@/services/storage/lastView';

/** Goes to the page that the route asks for, and stores where the view rests. */
export function useViewMemory({ document, stage }: Editor, askedPageId?: Id): void {
  const { camera } = stage;
  const navigation = useAppNavigation();
  const hasSize = useDerived(camera.pose, () => camera.viewport.width > 0);
  useEffect(() => {
    if (!askedPageId || !hasSize) return;
    camera.showPage(askedPageId);
    // A reload then opens where the user went on to, not on this page again.
    navigation.setParams({ pageId: undefined });
  }, [camera, navigation, askedPageId, hasSize]);

  const remember = (): void => {
    const view = camera.bookmark();
    // A full disk is reported by the autosaver; a lost scroll position is not worth a warning of its own.
    if (view) writeLastView(document.notebook.get().id, view).catch(() => {});
  };
  useSignal(stage.settled, remember);
  const onLeave = useEffectEvent(remember);
  useEffect(() => () => onLeave(), []);
}
