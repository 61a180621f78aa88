import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Category } from '@/engine/selection/picking';
import type { LassoOptions } from '@/engine/tools/LassoTool';

interface LassoState extends Pick<LassoOptions, 'outline'> {
  readonly ignored: Category[];
}

const initialState: LassoState = { outline: 'loop', ignored: [] };

export const lassoSlice = createSlice({
  name: 'lasso',
  initialState,
  reducers: {
    outlineChosen: (state, { payload: outline }: PayloadAction<LassoState['outline']>) => ({
      ...state,
      outline,
    }),
    categoryToggled(state, { payload: category }: PayloadAction<Category>) {
      const others = state.ignored.filter((other) => other !== category);
      state.ignored = others.length < state.ignored.length ? others : [...others, category];
    },
  },
  selectors: { selectLasso: (state) => state },
});

export const { outlineChosen, categoryToggled } = lassoSlice.actions;
export const { selectLasso } = lassoSlice.selectors;
