import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Weekday } from '@/engine/model/page';

export type WeekStartChoice = Weekday | 'region';

const initialState: { weekStart: WeekStartChoice } = { weekStart: 'region' };

export const plannerSlice = createSlice({
  name: 'planner',
  initialState,
  reducers: {
    weekStartChosen: (_state, { payload }: PayloadAction<WeekStartChoice>) => ({ weekStart: payload }),
  },
  selectors: { selectWeekStart: (state) => state.weekStart },
});

export const { weekStartChosen } = plannerSlice.actions;
export const { selectWeekStart } = plannerSlice.selectors;
