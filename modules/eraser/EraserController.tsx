import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { EraserTool } from '@/engine/tools/EraserTool';
import type { ToolHost } from '@/engine/tools/tool';
import { selectPreviousTool, toolChosen, useActiveTool, useEditor } from '@/modules/notebook';

import { selectEraser } from './eraserSlice';

export function useEraserTool(host: ToolHost, onDone?: () => void): EraserTool {
  const { mode, size, highlighterOnly } = useSelector(selectEraser);
  return useMemo(
    () => new EraserTool(host, { mode, size, highlighterOnly, onDone }),
    [host, mode, size, highlighterOnly, onDone],
  );
}

export function EraserController(): null {
  const dispatch = useDispatch();
  const { returnsToLastTool } = useSelector(selectEraser);
  const previous = useSelector(selectPreviousTool);
  const goBack = useCallback(() => void dispatch(toolChosen(previous)), [dispatch, previous]);
  useActiveTool(useEraserTool(useEditor().stage, returnsToLastTool ? goBack : undefined));
  return null;
}

/** Lets a stylus's eraser end or button erase, whichever tool is chosen. */
export function StylusEraser(): null {
  const { stage } = useEditor();
  const eraser = useEraserTool(stage);
  useEffect(() => stage.input.eraser.set(eraser), [stage, eraser]);
  return null;
}
