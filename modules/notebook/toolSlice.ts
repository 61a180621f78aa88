import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState = { chosen: 'pen', previous: 'pen' };

/** Which toolbar entry is chosen, by its id. */
export const toolSlice = createSlice({
  name: 'tool',
  initialState,
  reducers: {
    toolChosen(state, { payload: id }: PayloadAction<string>) {
      if (id !== state.chosen) return { chosen: id, previous: state.chosen };
      return state;
    },
    toolsReset: () => initialState,
  },
  selectors: {
    selectChosenTool: (state) => state.chosen,
    selectPreviousTool: (state) => state.previous,
  },
});

export const { toolChosen, toolsReset } = toolSlice.actions;
export const { selectChosenTool, selectPreviousTool } = toolSlice.selectors;
