import type { EditorFeature } from '@/modules/notebook';

import { DictationSheet } from './DictationSheet';

export const dictationFeature: EditorFeature = {
  toolbar: [{ id: 'dictation', glyph: 'message-square', label: 'dictation.tool', Sheet: DictationSheet }],
};
