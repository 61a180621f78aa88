import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = { hasStylus: false, rejectsPalm: true, tapsUndo: true, isLeftHanded: false };

export const comfortSlice = createSlice({
  name: 'comfort',
  initialState,
  reducers: {
    comfortChanged: (state, { payload }: PayloadAction<Partial<typeof initialState>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectComfort: (state) => state, selectIsLeftHanded: (state) => state.isLeftHanded },
});

export const { comfortChanged } = comfortSlice.actions;
export const { selectComfort, selectIsLeftHanded } = comfortSlice.selectors;
