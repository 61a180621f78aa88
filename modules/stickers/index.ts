import type { SelectionAction } from '@/modules/lasso';
import type { EditorFeature } from '@/modules/notebook';

import { SaveStickerSheet } from './SaveStickerSheet';
import { StickersSheet } from './StickersSheet';

export const stickersFeature: EditorFeature = {
  toolbar: [{ id: 'sticker', glyph: 'smile', label: 'stickers.tool', Sheet: StickersSheet }],
};

export const saveStickerAction: SelectionAction = {
  id: 'saveSticker',
  glyph: 'smile',
  label: 'stickers.saveAs',
  // A picture of a clip or a link would do nothing.
  appliesTo: (objects) => !objects.some(({ kind }) => ['audio', 'video', 'link'].includes(kind)),
  Sheet: SaveStickerSheet,
};
