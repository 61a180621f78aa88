import type { EditorFeature } from '@/modules/notebook';

import { TOOL_GLYPH } from './glyphs';
import { ShapeController } from './ShapeController';
import { ShapeQuickRow } from './ShapeQuickRow';
import { ShapeSheet } from './ShapeSheet';

export const shapesFeature: EditorFeature = {
  toolbar: [
    {
      id: 'shape',
      glyph: TOOL_GLYPH,
      label: 'shapes.shape',
      Controller: ShapeController,
      QuickRow: ShapeQuickRow,
      Sheet: ShapeSheet,
    },
  ],
};
