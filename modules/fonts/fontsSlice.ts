import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MOST_RECENT = 4;

export const fontsSlice = createSlice({
  name: 'fonts',
  initialState: { recent: [] as string[] },
  reducers: {
    fontUsed(state, { payload: fontId }: PayloadAction<string>) {
      state.recent = [fontId, ...state.recent.filter((other) => other !== fontId)].slice(0, MOST_RECENT);
    },
  },
  selectors: { selectRecentFonts: (state) => state.recent },
});

export const { fontUsed } = fontsSlice.actions;
export const { selectRecentFonts } = fontsSlice.selectors;
