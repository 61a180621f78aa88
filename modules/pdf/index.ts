import type { EditorFeature } from '@/modules/notebook';
import { deviceViewer } from '@/services/pdf/deviceViewer';

import { GoToPageSheet } from './GoToPageSheet';
import { OriginalSheet } from './OriginalSheet';
import { OutlineSheet } from './OutlineSheet';
import { PdfOverlay } from './PdfOverlay';
import { useSourcePdf } from './useSourcePdf';

export { ImportPdfButton } from './ImportPdfButton';
export { importPdf, PDF_MIME } from './importPdf';
export { jumpToPage } from './jumps';
export { measurePages } from './measurePages';
export { openUrl } from './openUrl';
export { pdfFailure } from './pdfFailure';
export { useSnapToText } from './useSnapToText';
export { ViewerSheet } from './ViewerSheet';

const useHasPdf = (): boolean => !!useSourcePdf();
const useHasOriginal = (): boolean => useHasPdf() && !!deviceViewer;

export const pdfFeature: EditorFeature = {
  menu: [
    { id: 'goToPage', glyph: 'hash', label: 'pdf.goToPage', Sheet: GoToPageSheet },
    { id: 'outline', glyph: 'list', label: 'pdf.outline', Sheet: OutlineSheet, useIsShown: useHasPdf },
    {
      id: 'original',
      glyph: 'file',
      label: 'pdf.original',
      Sheet: OriginalSheet,
      useIsShown: useHasOriginal,
    },
  ],
  Overlay: PdfOverlay,
};
