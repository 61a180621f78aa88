import { invert, mapRect } from '@/engine/geometry/matrix';
import type { Rect } from '@/engine/geometry/rect';
import type { PageText } from '@/engine/pdf/pageText';

import type { ShownPage } from '../protocol';
import type { OpenPdf } from './OpenPdf';

const WIDGET = 20;
const TEXT_FIELD_TYPES = [4, 5, 6];
const MAX_CODE_POINT = 0x10ffff;
/** PDFium marks a hyphen at a line's end with one of these, so leaving them out joins the word. */
const UNSEEN = /[^\P{Cc}\n\t]|[\u00ad\ufffe\uffff]/u;

/** `box` is in the PDF's coordinates, and may be called only during the visit. */
type Visit = (text: string, box: () => Rect | undefined) => void;

function visitCharacters({ pdfium }: OpenPdf, page: number, visit: Visit): void {
  const { api } = pdfium;
  const text = api.FPDFText_LoadPage(page);
  for (let at = 0, count = api.FPDFText_CountChars(text); at < count; at++) {
    const character = String.fromCodePoint(Math.min(api.FPDFText_GetUnicode(text, at) >>> 0, MAX_CODE_POINT));
    if (!UNSEEN.test(character))
      visit(character, () => pdfium.rect((pointer) => api.FPDFText_GetLooseCharBox(text, at, pointer)));
  }
  api.FPDFText_ClosePage(text);
}

function visitFields({ pdfium, form }: OpenPdf, page: number, visit: Visit): void {
  const { api } = pdfium;
  for (let at = 0, count = api.FPDFPage_GetAnnotCount(page); at < count; at++) {
    const field = api.FPDFPage_GetAnnot(page, at);
    if (
      api.FPDFAnnot_GetSubtype(field) === WIDGET &&
      TEXT_FIELD_TYPES.includes(api.FPDFAnnot_GetFormFieldType(form, field))
    ) {
      const value = pdfium.text('utf-16le', (...buffer) =>
        api.FPDFAnnot_GetFormFieldValue(form, field, ...buffer),
      );
      if (value) visit(`\n${value}`, () => pdfium.rect((pointer) => api.FPDFAnnot_GetRect(field, pointer)));
    }
    api.FPDFPage_CloseAnnot(field);
  }
}

function visitText(pdf: OpenPdf, pageNo: number, visit: Visit): void {
  const page = pdf.page(pageNo);
  visitCharacters(pdf, page, visit);
  visitFields(pdf, page, visit);
}

/** The page's text layer, then what its form fields hold. */
export function plainText(pdf: OpenPdf, pageNo: number): string {
  let text = '';
  visitText(pdf, pageNo, (piece) => (text += piece));
  return text;
}

export function placedText(pdf: OpenPdf, shown: ShownPage): PageText {
  const toPage = invert(pdf.matrixOf(shown));
  const boxes: (Rect | null)[] = [];
  let text = '';
  visitText(pdf, shown.pageNo, (piece, readBox) => {
    const inPdf = readBox();
    const box = inPdf ? mapRect(toPage, inPdf) : null;
    text += piece;
    for (const unit of piece.split('')) boxes.push(unit.trim() ? box : null);
  });
  return { text, boxes };
}
