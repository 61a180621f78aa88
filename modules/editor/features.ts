import { comfortFeature } from '@/modules/comfort';
import { dictationFeature } from '@/modules/dictation';
import { eraserFeature } from '@/modules/eraser';
import { exportFeature } from '@/modules/export';
import { editImageAction, imagesFeature } from '@/modules/images';
import { linksFeature } from '@/modules/links';
import { lassoFeature } from '@/modules/lasso';
import { mediaFeature } from '@/modules/media';
import type { EditorFeature } from '@/modules/notebook';
import { pagesFeature } from '@/modules/pages';
import { pdfFeature } from '@/modules/pdf';
import { pensFeature } from '@/modules/pens';
import { searchFeature } from '@/modules/search';
import { rulerFeature } from '@/modules/ruler';
import { sessionFeature } from '@/modules/session';
import { shapesFeature } from '@/modules/shapes';
import { saveStickerAction, stickersFeature } from '@/modules/stickers';
import { textFeature } from '@/modules/text';
import { zoomWindowFeature } from '@/modules/zoomWindow';
import { syncFeature } from '@/modules/sync';

import { readFeature } from './readFeature';

/** In the order of their buttons, one a line. */
export const FEATURES: readonly EditorFeature[] = [
  // The toolbar begins with the tools that write.
  pensFeature,
  eraserFeature,
  textFeature,
  shapesFeature,
  lassoFeature([
    // What other modules add to the selection's menu.
    editImageAction,
    saveStickerAction,
  ]),
  imagesFeature,
  stickersFeature,
  mediaFeature,
  dictationFeature,
  zoomWindowFeature,
  rulerFeature,
  linksFeature,
  readFeature,
  pagesFeature,
  syncFeature,
  sessionFeature,
  comfortFeature,
  pdfFeature,
  exportFeature,
  searchFeature,
];

export const TOOLBAR = FEATURES.flatMap(({ toolbar = [] }) => toolbar);
export const HEADER = FEATURES.flatMap(({ header = [] }) => header);
export const MENU = FEATURES.flatMap(({ menu = [] }) => menu);
