import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/constants/languages';
import type { Scheme } from '@/constants/theme';
import type { SortKey } from '@/engine/library/arrange';

export interface Preferences {
  theme: Scheme | 'system';
  language: Language | 'device';
  libraryView: 'grid' | 'list';
  sortKey: SortKey;
}

const initialState: Preferences = {
  theme: 'system',
  language: 'device',
  libraryView: 'grid',
  sortKey: 'edited',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
