import { eraserFeature } from '@/modules/eraser';
import { exportFeature } from '@/modules/export';
import type { EditorFeature } from '@/modules/notebook';
import { pagesFeature } from '@/modules/pages';
import { pdfFeature } from '@/modules/pdf';
import { pensFeature } from '@/modules/pens';

import { readFeature } from './readFeature';

/** In the order of their buttons, one a line. */
export const FEATURES: readonly EditorFeature[] = [
  // The toolbar begins with the tools that write.
  pensFeature,
  eraserFeature,
  readFeature,
  pagesFeature,
  pdfFeature,
  exportFeature,
];

export const TOOLBAR = FEATURES.flatMap(({ toolbar = [] }) => toolbar);
export const HEADER = FEATURES.flatMap(({ header = [] }) => header);
export const MENU = FEATURES.flatMap(({ menu = [] }) => menu);
