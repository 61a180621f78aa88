import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Stage } from '@/canvas/Stage';
import type { TextSession } from '@/engine/text/TextSession';
import { TextGuides } from '@/engine/tools/TextGuides';

import { revealCaret } from './caretOnScreen';

const BLINK_MS = 530;

/** Keeps the open box's outline, caret and selection drawn, and the caret in sight. */
export function useTextGuides(stage: Stage, session: TextSession): void {
  const isStill = useReducedMotion();
  useEffect(() => {
    const guides = new TextGuides(stage, session);
    let blinking: ReturnType<typeof setTimeout> | undefined;
    let { height } = stage.camera.viewport;
    function draw(showCaret = true): void {
      clearTimeout(blinking);
      guides.draw(showCaret);
      if (session.state.get() && !isStill) blinking = setTimeout(() => draw(!showCaret), BLINK_MS);
    }
    const subscriptions = [
      session.state.subscribe(() => {
        draw();
        if (!stage.input.isWriting.get()) revealCaret(stage, session);
      }),
      stage.settled.subscribe(() => draw()),
      // The keyboard takes its room from the view.
      stage.camera.pose.subscribe(() => {
        const hasShrunk = stage.camera.viewport.height < height;
        ({ height } = stage.camera.viewport);
        if (hasShrunk) revealCaret(stage, session);
      }),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(blinking);
      guides.dismiss();
    };
  }, [stage, session, isStill]);
}
