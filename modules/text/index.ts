import type { EditorFeature } from '@/modules/notebook';

import { FormatBar } from './FormatBar';
import { LettersSheet } from './LettersSheet';
import { PageText } from './PageText';
import { TextController } from './TextController';

export { placeText } from './placeText';
export { selectDefaultLook, textSlice } from './textSlice';

export const textFeature: EditorFeature = {
  toolbar: [
    {
      id: 'text',
      glyph: 'type',
      label: 'text.tool',
      Controller: TextController,
      QuickRow: FormatBar,
      Sheet: LettersSheet,
    },
  ],
  Overlay: PageText,
};
