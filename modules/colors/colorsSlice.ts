import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { OWN_COLORS_MAX, RECENT_COLORS_MAX } from '@/constants/colors';

const initialState: { recent: string[]; own: string[] } = { recent: [], own: [] };

const without = (colors: string[], color: string): string[] => colors.filter((other) => other !== color);

export const colorsSlice = createSlice({
  name: 'colors',
  initialState,
  reducers: {
    colorUsed(state, { payload: color }: PayloadAction<string>) {
      state.recent = [color, ...without(state.recent, color)].slice(0, RECENT_COLORS_MAX);
    },
    colorKept(state, { payload: color }: PayloadAction<string>) {
      state.own = [...without(state.own, color), color].slice(0, OWN_COLORS_MAX);
    },
    colorDropped(state, { payload: color }: PayloadAction<string>) {
      state.own = without(state.own, color);
    },
  },
  selectors: { selectRecentColors: (state) => state.recent, selectOwnColors: (state) => state.own },
});

export const { colorUsed, colorKept, colorDropped } = colorsSlice.actions;
export const { selectRecentColors, selectOwnColors } = colorsSlice.selectors;
