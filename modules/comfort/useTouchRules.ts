import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { PointerRouter } from '@/engine/input/PointerRouter';
import { useSignal } from '@/hooks/useWatched';
import { travel, useEditor } from '@/modules/notebook';

import { comfortChanged, selectComfort } from './comfortSlice';

const TAPS: Partial<Record<number, 'undo' | 'redo'>> = { 2: 'undo', 3: 'redo' };

/** Applies the user's choices about fingers to one view of the open notebook. */
export function useTouchRules(input: PointerRouter): void {
  const editor = useEditor();
  const dispatch = useDispatch();
  const { hasStylus, rejectsPalm, tapsUndo } = useSelector(selectComfort);
  useEffect(() => input.fingerWrites.set(!(hasStylus && rejectsPalm)), [input, hasStylus, rejectsPalm]);
  useSignal(input.palmGuard.penSeen, () => hasStylus || dispatch(comfortChanged({ hasStylus: true })));
  useSignal(input.fingersTapped, (fingers) => {
    const direction = TAPS[fingers];
    if (!tapsUndo || !direction) return;
    editor.stage.tick();
    void travel(editor, direction);
  });
}
