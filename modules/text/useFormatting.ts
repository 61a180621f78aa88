import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import type { StepKey } from '@/engine/document/History';
import { lookOf } from '@/engine/text/editing';
import { sideOf, type Alignment, type PartialLook } from '@/engine/text/format';
import { useDerived } from '@/hooks/useWatched';

import { defaultLookChanged, selectDefaultLook } from './textSlice';
import { useTextSession } from './useTextSession';

interface Formatting {
  /** A field that is missing is mixed. */
  readonly look: Required<PartialLook>;
  /** The alignment as it shows, which by default follows the paragraph's direction. */
  readonly side?: Alignment;
  readonly isEditing: boolean;
  /** With `whole`, the selection's paragraphs change from end to end. */
  readonly change: (change: PartialLook, whole?: boolean) => void;
}

/** The selection's look and the way to change it. While no box is open, it is the look of new text. */
export function useFormatting(step?: StepKey): Formatting {
  const session = useTextSession();
  const dispatch = useDispatch();
  const defaultLook = useSelector(selectDefaultLook);
  // As text, so that a key which leaves the look as it was renders nothing.
  const described = useDerived(session.state, () => {
    const editing = session.state.get();
    return editing && JSON.stringify(lookOf(editing));
  });
  const selected = useMemo(
    () => (described ? (JSON.parse(described) as Required<PartialLook>) : undefined),
    [described],
  );
  const rtl = useDerived(session.state, () => {
    const editing = session.state.get();
    return editing !== undefined && session.carets().lineOf(editing.focus).rtl;
  });
  const look = selected ?? defaultLook;
  return {
    look,
    side: look.paragraph.align && sideOf(look.paragraph.align, rtl),
    isEditing: selected !== undefined,
    change(change, whole) {
      if (session.state.get()) session.format(change, step, whole);
      else dispatch(defaultLookChanged(change));
    },
  };
}

/** For a sheet: its changes are one undo step, and the keyboard makes way for it until it closes. */
export function useSheetFormatting(): Formatting {
  const { wantsKeys } = useTextSession();
  const [step] = useState({});
  useEffect(() => {
    Keyboard.dismiss();
    // The sheet holds the focus until it is quite gone.
    return () => void setTimeout(() => wantsKeys.emit());
  }, [wantsKeys]);
  return useFormatting(step);
}
