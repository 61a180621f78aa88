import { invert, mapRect } from '@/engine/geometry/matrix';
import type { Rect } from '@/engine/geometry/rect';
import type { PageText } from '@/engine/pdf/pageText';

import type { ShownPage } from '../protocol';
import { mapAnnotations, SUBTYPE } from './annotations';
import type { OpenPdf } from './OpenPdf';

const AS_ON_SCREEN = 0;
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

const hasAnnotatedText = ({ pdfium }: OpenPdf, page: number): boolean =>
  mapAnnotations(
    pdfium,
    page,
    (subtype) => subtype === SUBTYPE.freeText || subtype === SUBTYPE.widget,
  ).includes(true);

/** PDFium reads only a page's content, so form fields and typed comments are first merged into a copy's. */
function visitFlattened(pdf: OpenPdf, pageNo: number, visit: Visit): void {
  const { api } = pdf.pdfium;
  const copy = api.FPDF_CreateNewDocument();
  api.FPDF_ImportPages(copy, pdf.handle, String(pageNo), 0);
  const withPage = (work: (page: number) => unknown): void => {
    const page = api.FPDF_LoadPage(copy, 0);
    work(page);
    api.FPDF_ClosePage(page);
  };
  withPage((page) => api.FPDFPage_Flatten(page, AS_ON_SCREEN));
  withPage((page) => visitCharacters(pdf, page, visit));
  api.FPDF_CloseDocument(copy);
}

function visitText(pdf: OpenPdf, pageNo: number, visit: Visit): void {
  const page = pdf.page(pageNo);
  if (hasAnnotatedText(pdf, page)) visitFlattened(pdf, pageNo, visit);
  else visitCharacters(pdf, page, visit);
}

export function plainText(pdf: OpenPdf, pageNo: number): string {
  let text = '';
  if (pdf.canRead(pageNo)) visitText(pdf, pageNo, (piece) => (text += piece));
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
