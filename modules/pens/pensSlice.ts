import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { HIGHLIGHT_COLORS, INK_COLORS } from '@/constants/ink';
import { BALLPOINT, HIGHLIGHT_OPACITY } from '@/engine/ink/inkStyle';
import type { Pen } from '@/engine/tools/PenTool';

export type Kit = 'pen' | 'highlighter';

export const MOST_PRESETS = 12;

const PEN: Pen = { ...BALLPOINT, sensitivity: 0.7, stabiliser: 0 };
const HIGHLIGHTER: Pen = {
  ...PEN,
  isHighlighter: true,
  color: HIGHLIGHT_COLORS[0],
  width: 14,
  opacity: HIGHLIGHT_OPACITY,
  tip: 'chisel',
};

const initialState = {
  pen: {
    current: PEN,
    presets: [
      PEN,
      { ...PEN, style: 'fountain', color: INK_COLORS[1], width: 2 },
      { ...PEN, style: 'brush', color: INK_COLORS[2], width: 4 },
    ] as Pen[],
  },
  highlighter: {
    current: HIGHLIGHTER,
    presets: [HIGHLIGHTER, { ...HIGHLIGHTER, color: HIGHLIGHT_COLORS[1], tip: 'round', width: 10 }] as Pen[],
  },
  alwaysStraight: false,
  snapsToText: true,
};

export const isSamePen = (a: Pen, b: Pen): boolean => shallowEqual(a, b);

type ForKit<Fields = unknown> = PayloadAction<{ kit: Kit } & Fields>;

export const pensSlice = createSlice({
  name: 'pens',
  initialState,
  reducers: {
    penChanged(state, { payload: { kit, change } }: ForKit<{ change: Partial<Pen> }>) {
      Object.assign(state[kit].current, change);
    },
    presetAdded(state, { payload: { kit } }: ForKit) {
      state[kit].presets.push({ ...state[kit].current });
    },
    presetRemoved(state, { payload: { kit, index } }: ForKit<{ index: number }>) {
      state[kit].presets.splice(index, 1);
    },
    presetMoved(state, { payload: { kit, index, by } }: ForKit<{ index: number; by: -1 | 1 }>) {
      state[kit].presets.splice(index + by, 0, ...state[kit].presets.splice(index, 1));
    },
    snapsToTextSet(state, { payload }: PayloadAction<boolean>) {
      state.snapsToText = payload;
    },
    alwaysStraightSet(state, { payload }: PayloadAction<boolean>) {
      state.alwaysStraight = payload;
    },
  },
  selectors: { selectPens: (state) => state },
});

export const { penChanged, presetAdded, presetRemoved, presetMoved, alwaysStraightSet, snapsToTextSet } =
  pensSlice.actions;
export const { selectPens } = pensSlice.selectors;
