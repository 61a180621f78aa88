import { useCurrentPage, type EditorFeature } from '@/modules/notebook';

import { EndOfPages } from './EndOfPages';
import { PaperSheet } from './PaperSheet';

export { PageRail, PageStripButton } from './PageRail';
export { PageStrip } from './PageStrip';
export { PageThumbnail } from './PageThumbnail';
export { PaperChoice } from './PaperChoice';
export { TemplateFields } from './TemplateFields';

const useHasPaper = (): boolean => !useCurrentPage()?.page.pdfPageNo;

export const pagesFeature: EditorFeature = {
  menu: [
    { id: 'paper', glyph: 'grid', label: 'pages.changePaper', Sheet: PaperSheet, useIsShown: useHasPaper },
  ],
  Overlay: EndOfPages,
};
