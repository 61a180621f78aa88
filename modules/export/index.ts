import type { EditorFeature } from '@/modules/notebook';

import { ExportSheet } from './ExportSheet';

export const exportFeature: EditorFeature = {
  header: [{ id: 'export', glyph: 'share', label: 'files.export', Sheet: ExportSheet }],
};
