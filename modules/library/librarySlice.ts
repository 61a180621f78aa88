import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';

import { saveAll } from '@/modules/notebook';
import { listNotebooks, type StoredNotebook } from '@/services/storage/notebooks';

interface LibraryState {
  /** Those in the bin too. Nothing until they are first read. */
  notebooks?: StoredNotebook[];
  failure?: string;
}

export const libraryRead = createAsyncThunk('library/read', async () => {
  await saveAll();
  return listNotebooks();
});

export const librarySlice = createSlice({
  name: 'library',
  initialState: {} as LibraryState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(libraryRead.fulfilled, (_, { payload }) => ({ notebooks: payload }))
      .addCase(libraryRead.rejected, (state, { error }) => ({ ...state, failure: error.message })),
  selectors: { selectLibrary: (state) => state },
});
