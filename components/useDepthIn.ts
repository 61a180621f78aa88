import { useEffect, useId } from 'react';

import type { Watched } from '@/engine/events';
import { useDerived } from '@/hooks/useWatched';

/** Keeps the caller in `stack` while it is mounted, and gives how many came after it: 0 on top, and -1 until it is in. */
export function useDepthIn(stack: Watched<readonly string[]>): number {
  const id = useId();
  useEffect(() => {
    stack.set([id, ...stack.get()]);
    return () => stack.set(stack.get().filter((other) => other !== id));
  }, [stack, id]);
  return useDerived(stack, () => stack.get().indexOf(id));
}
