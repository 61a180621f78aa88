import { useEffect } from 'react';

import type { Stage } from '@/canvas/Stage';
import { boundsOf } from '@/engine/objects/operations';
import type { ZoomWindow } from '@/engine/view/ZoomWindow';

/** Long enough to go back and dot an i, or to begin the next letter. */
const PAUSE_MS = 600;

/** Moves the strip on when the writing in it pauses. */
export function useAdvance({ document, input, camera }: Stage, zoomWindow: ZoomWindow): void {
  useEffect(() => {
    let inkEnd = -Infinity;
    let pause: ReturnType<typeof setTimeout> | undefined;
    const subscriptions = [
      document.changes.subscribe(({ origin, objects }) => {
        if (origin === 'remote') return;
        const isNewInk = input.isWriting.get() && objects.every(({ before }) => !before);
        const ends = objects.map(({ after }) => (after ? boundsOf(after).maxX : -Infinity));
        inkEnd = isNewInk ? Math.max(inkEnd, ...ends) : -Infinity;
      }),
      camera.pose.subscribe(() => (inkEnd = -Infinity)),
      input.isWriting.subscribe((isWriting) => {
        clearTimeout(pause);
        if (!isWriting) pause = setTimeout(() => zoomWindow.advancePast(inkEnd), PAUSE_MS);
      }),
    ];
    return () => {
      clearTimeout(pause);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [document, input, camera, zoomWindow]);
}
