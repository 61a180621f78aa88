import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Id } from '@/engine/model/ids';

export const catalogueSlice = createSlice({
  name: 'catalogue',
  /** By item id, the notebook that was last made of it. */
  initialState: { notebookIds: {} as Record<string, Id | undefined> },
  reducers: {
    itemDownloaded(state, { payload }: PayloadAction<{ itemId: string; notebookId: Id }>) {
      state.notebookIds[payload.itemId] = payload.notebookId;
    },
  },
  selectors: { selectNotebookIds: (state) => state.notebookIds },
});

export const { itemDownloaded } = catalogueSlice.actions;
export const { selectNotebookIds } = catalogueSlice.selectors;
