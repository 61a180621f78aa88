import type { EditorFeature } from '@/modules/notebook';

import { DictationSheet } from './DictationSheet';

/** A speech bubble that holds lines of text. */
const GLYPH = { path: 'M21 15a2 2 0 0 1-2 2H7l-4 4V5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2zM8 8h8M8 12h5' };

export const dictationFeature: EditorFeature = {
  toolbar: [{ id: 'dictation', glyph: GLYPH, label: 'dictation.tool', Sheet: DictationSheet }],
};
