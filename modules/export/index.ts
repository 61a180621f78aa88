import type { EditorFeature } from '@/modules/notebook';

import { ExportSheet } from './ExportSheet';

export { ExportDefaultsPanel } from './ExportDefaultsPanel';
export { exportSlice } from './exportSlice';

export const exportFeature: EditorFeature = {
  header: [{ id: 'export', glyph: 'share', label: 'files.export', Sheet: ExportSheet }],
};
