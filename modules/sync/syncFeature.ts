import { useEffect } from 'react';

import { useEditor, type EditorFeature } from '@/modules/notebook';

import { editorIsOpen, penIsDown } from './penState';

function PenWatcher(): null {
  const { isWriting } = useEditor().stage.input;
  useEffect(() => {
    editorIsOpen.set(true);
    const stop = isWriting.subscribe((down) => penIsDown.set(down));
    return () => {
      stop();
      penIsDown.set(false);
      editorIsOpen.set(false);
    };
  }, [isWriting]);
  return null;
}

export const syncFeature: EditorFeature = { Overlay: PenWatcher };
