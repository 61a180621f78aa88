import type { EditorFeature } from '@/modules/notebook';

import { EraserController, StylusEraser } from './EraserController';
import { EraserQuickRow } from './EraserQuickRow';
import { EraserSheet } from './EraserSheet';

export { useEraserTool } from './EraserController';
export { eraserSlice, selectEraser } from './eraserSlice';

const glyph = {
  path: 'M8 20l-4.4-4.4a2 2 0 0 1 0-2.8l9.2-9.2a2 2 0 0 1 2.8 0l4.8 4.8a2 2 0 0 1 0 2.8L11.6 20M8 20h13M7.5 9l7.5 7.5',
};

export const eraserFeature: EditorFeature = {
  toolbar: [
    {
      id: 'eraser',
      glyph,
      label: 'eraser.title',
      Controller: EraserController,
      QuickRow: EraserQuickRow,
      Sheet: EraserSheet,
    },
  ],
  Overlay: StylusEraser,
};
