import { useMemo } from 'react';

import { LASSO_POINTS } from '@/constants/lasso';
import { copySelection, cutSelection } from '@/engine/selection/clipboard';
import { deleteSelection, duplicateSelection, nudgeSelection } from '@/engine/selection/edits';
import { restackSelection } from '@/engine/selection/stacking';
import { useShortcuts, type Shortcuts } from '@/hooks/useShortcuts';
import { useWatched } from '@/hooks/useWatched';
import { useEditor } from '@/modules/notebook';

import { usePageCommands } from './usePageCommands';
import { useSelection } from './useSelection';

const ARROWS = { arrowleft: [-1, 0], arrowright: [1, 0], arrowup: [0, -1], arrowdown: [0, 1] };

/** These work whichever tool is chosen. */
export function PageShortcuts(): null {
  const { paste, selectAll } = usePageCommands();
  useShortcuts({ 'mod+v': paste, 'mod+a': selectAll });
  return null;
}

/** Mounted while something is selected. Nudges in a row are one undo step. */
export function SelectionShortcuts({ ids }: { readonly ids: string }): null {
  const selection = useSelection();
  const isWriting = useWatched(useEditor().stage.input.isWriting);
  const step = useMemo(() => ({ ids }), [ids]);
  const nudges = Object.entries(ARROWS).flatMap(([key, [x, y]]) => {
    const nudge = (by: number) => () => nudgeSelection(selection, { x: x * by, y: y * by }, step);
    return [
      [key, nudge(LASSO_POINTS.nudge)],
      [`shift+${key}`, nudge(LASSO_POINTS.largeNudge)],
    ];
  });
  const shortcuts: Shortcuts = {
    ...Object.fromEntries(nudges),
    escape: selection.clear,
    delete: () => deleteSelection(selection),
    backspace: () => deleteSelection(selection),
    'mod+c': () => copySelection(selection),
    'mod+x': () => cutSelection(selection),
    'mod+d': () => duplicateSelection(selection),
    ']': () => restackSelection(selection, 'forward'),
    '[': () => restackSelection(selection, 'backward'),
  };
  useShortcuts(isWriting ? {} : shortcuts);
  return null;
}
