import { useEditor, type EditorFeature } from '@/modules/notebook';

import { ComfortSheet } from './ComfortSettings';
import { FINGER } from './StylusSwitch';
import { useTouchRules } from './useTouchRules';

export { ComfortPanel } from './ComfortSettings';
export { comfortSlice } from './comfortSlice';
export { StylusSwitch } from './StylusSwitch';
export { useHandedRow } from './useHandedRow';
export { useTouchRules };

function TouchRules(): null {
  useTouchRules(useEditor().stage.input);
  return null;
}

export const comfortFeature: EditorFeature = {
  menu: [{ id: 'comfort', glyph: FINGER, label: 'comfort.title', Sheet: ComfortSheet }],
  Overlay: TouchRules,
};
