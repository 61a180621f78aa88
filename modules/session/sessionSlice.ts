import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Id } from '@/engine/model/ids';

export const sessionSlice = createSlice({
  name: 'session',
  /** The latest session that was started from each notebook, whose snapshot the server keeps. */
  initialState: { hosted: {} as Partial<Record<Id, Id>> },
  reducers: {
    sessionHosted(state, { payload }: PayloadAction<{ notebookId: Id; sessionId: Id }>) {
      state.hosted[payload.notebookId] = payload.sessionId;
    },
  },
  selectors: { selectHostedSessions: (state) => state.hosted },
});

export const { sessionHosted } = sessionSlice.actions;
export const { selectHostedSessions } = sessionSlice.selectors;
