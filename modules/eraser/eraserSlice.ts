import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EraserOptions } from '@/engine/tools/EraserTool';

interface EraserSettings extends Omit<EraserOptions, 'onDone'> {
  readonly returnsToLastTool: boolean;
  readonly scribbleErases: boolean;
}

const initialState: EraserSettings = {
  mode: 'whole',
  size: 12,
  highlighterOnly: false,
  returnsToLastTool: false,
  scribbleErases: false,
};

export const eraserSlice = createSlice({
  name: 'eraser',
  initialState,
  reducers: {
    eraserChanged: (state, { payload }: PayloadAction<Partial<EraserSettings>>) => ({ ...state, ...payload }),
  },
  selectors: { selectEraser: (state) => state },
});

export const { eraserChanged } = eraserSlice.actions;
export const { selectEraser } = eraserSlice.selectors;
