import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { PLAIN_LOOK, withLook, type PartialLook, type TextLook } from '@/engine/text/format';
import type { StyleLook } from '@/engine/text/styles';

export interface NamedStyle {
  readonly name: string;
  readonly look: StyleLook;
}

const initialState: { defaultLook: TextLook; styles: NamedStyle[] } = { defaultLook: PLAIN_LOOK, styles: [] };

export const textSlice = createSlice({
  name: 'text',
  initialState,
  reducers: {
    defaultLookChanged(state, { payload }: PayloadAction<PartialLook>) {
      const look = withLook(state.defaultLook, payload);
      state.defaultLook = withLook(look, { paragraph: { ticked: false } });
    },
    /** A style with a name that is in use takes that one's place. */
    styleSaved(state, { payload }: PayloadAction<NamedStyle>) {
      const at = state.styles.findIndex(({ name }) => name === payload.name);
      state.styles[at < 0 ? state.styles.length : at] = payload;
    },
    styleRemoved(state, { payload }: PayloadAction<string>) {
      state.styles = state.styles.filter(({ name }) => name !== payload);
    },
  },
  selectors: {
    selectDefaultLook: (state) => state.defaultLook,
    selectStyles: (state) => state.styles,
  },
});

export const { defaultLookChanged, styleRemoved, styleSaved } = textSlice.actions;
export const { selectDefaultLook, selectStyles } = textSlice.selectors;
