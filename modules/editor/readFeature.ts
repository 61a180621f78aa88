import type { EditorFeature } from '@/modules/notebook';

/** Read mode is the absence of a tool: nothing writes, and one pointer scrolls or taps. */
export const readFeature: EditorFeature = {
  toolbar: [{ id: 'read', glyph: 'book-open', label: 'editor.read', Controller: () => null }],
};
