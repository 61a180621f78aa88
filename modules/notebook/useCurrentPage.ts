import type { PageSlot } from '@/engine/view/PageLayout';
import { useDerived } from '@/hooks/useWatched';

import { useEditor } from './editorContext';

/** The page in view, with its index. The caller renders again only when that becomes another. */
export function useCurrentPage(): PageSlot | undefined {
  const { camera } = useEditor().stage;
  return useDerived(camera.pose, () => camera.currentSlot);
}
