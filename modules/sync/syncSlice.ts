import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { overallState, type FileStatus, type SyncState } from '@/engine/sync/status';

interface Status {
  /** Nothing while signed out. */
  files?: readonly FileStatus[];
  failure?: { message: string; isFinal: boolean };
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {} as Status,
  reducers: { syncReported: (_, { payload }: PayloadAction<Status>) => payload },
  selectors: { selectSync: (state) => state },
});

/** Apart from the rest, since it survives a restart. */
export const lastSyncSlice = createSlice({
  name: 'lastSync',
  initialState: {} as { at?: number },
  reducers: { lastSyncSet: (_, { payload }: PayloadAction<number | undefined>) => ({ at: payload }) },
  selectors: { selectLastSync: ({ at }) => at },
});

export const { syncReported } = syncSlice.actions;
export const { lastSyncSet } = lastSyncSlice.actions;
export const { selectSync } = syncSlice.selectors;

function stateOf({ files, failure }: Status): SyncState {
  if (!files) return 'local';
  const state = overallState(files);
  if (state !== 'synced' || !failure) return state;
  return failure.isFinal ? 'error' : 'pending';
}

export const selectSyncSummary = createSelector(
  [createSelector([selectSync], stateOf), lastSyncSlice.selectors.selectLastSync],
  (state, lastSyncedAt) => ({ state, lastSyncedAt }),
);
