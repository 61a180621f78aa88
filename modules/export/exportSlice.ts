import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** What the Export sheet begins with. */
export const exportSlice = createSlice({
  name: 'export',
  initialState: { includePaper: true },
  reducers: {
    includePaperSet(state, { payload }: PayloadAction<boolean>) {
      state.includePaper = payload;
    },
  },
  selectors: { selectIncludePaper: (state) => state.includePaper },
});

export const { includePaperSet } = exportSlice.actions;
export const { selectIncludePaper } = exportSlice.selectors;
