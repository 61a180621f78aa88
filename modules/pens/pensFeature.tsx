import type { Glyph } from '@/components/Icon';
import type { EditorFeature, ToolEntry } from '@/modules/notebook';

import { PenController } from './PenController';
import { PenQuickRow } from './PenQuickRow';
import { PenSheet } from './PenSheet';
import type { Kit } from './pensSlice';

const HIGHLIGHTER_GLYPH = {
  path: 'M8 12l8.5-8.5a2 2 0 0 1 2.8 0l1.2 1.2a2 2 0 0 1 0 2.8L12 16zM8 12l-4 5h5l3-1M3 21h13',
};

const entryFor = (kit: Kit, glyph: Glyph): ToolEntry => ({
  id: kit,
  glyph,
  label: `pens.${kit}`,
  Controller: () => <PenController kit={kit} />,
  QuickRow: () => <PenQuickRow kit={kit} />,
  Sheet: ({ onClose }) => <PenSheet kit={kit} onClose={onClose} />,
});

export const pensFeature: EditorFeature = {
  toolbar: [entryFor('pen', 'edit-2'), entryFor('highlighter', HIGHLIGHTER_GLYPH)],
};
