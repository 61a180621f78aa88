import { useEffect, useId } from 'react';

import { Watched } from '@/engine/events';
import { useDerived } from '@/hooks/useWatched';

const openSheets = new Watched<readonly string[]>([]);

/** Whether a sheet that opened later lies over the one that calls this. */
export function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    openSheets.set([...openSheets.get(), id]);
    return () => openSheets.set(openSheets.get().filter((other) => other !== id));
  }, [id]);
  return useDerived(openSheets, () => openSheets.get().slice(0, -1).includes(id));
}
