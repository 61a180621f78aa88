import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { PLAIN_STYLE } from '@/engine/shapes/shapePayload';
import type { ShapeSettings } from '@/engine/tools/ShapeTool';

export type ShapePreferences = ShapeSettings & { readonly holdMakesShapes: boolean };

const initialState: ShapePreferences = {
  ...PLAIN_STYLE,
  kind: 'rectangle',
  heads: 'end',
  radius: 0,
  sides: 6,
  tips: 5,
  snaps: true,
  holdMakesShapes: true,
};

export const shapesSlice = createSlice({
  name: 'shapes',
  initialState,
  reducers: {
    shapesChanged: (state, { payload }: PayloadAction<Partial<ShapePreferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectShapes: (state) => state },
});

export const { shapesChanged } = shapesSlice.actions;
export const { selectShapes } = shapesSlice.selectors;
