import { createContext, useContext, useLayoutEffect } from 'react';

import type { Stage } from '@/canvas/Stage';
import type { Tool } from '@/engine/tools/tool';

import type { OpenNotebook } from './openNotebooks';

export interface Editor extends OpenNotebook {
  readonly stage: Stage;
}

export const EditorContext = createContext<Editor | undefined>(undefined);

/** The notebook and the view that the surrounding Editor shows. */
export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('This view belongs inside the Editor');
  return editor;
}

/** Gives the pointers to `tool` while the caller is mounted. A new tool ends the gesture that is under way. */
export function useActiveTool(tool: Tool): void {
  const { input } = useEditor().stage;
  useLayoutEffect(() => {
    input.tool.set(tool);
    return () => {
      tool.hover?.();
      input.tool.set(undefined);
    };
  }, [input, tool]);
}
