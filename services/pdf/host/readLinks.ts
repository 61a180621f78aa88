import { OUTLINE_MAX } from '@/constants/pdf';
import { mapPoint } from '@/engine/geometry/matrix';
import type { Point } from '@/engine/geometry/point';

import type { Destination, OutlineItem, PdfLink, ShownPage } from '../protocol';
import type { OpenPdf } from './OpenPdf';

const GO_TO_ACTION = 1;
const URI_ACTION = 3;

function destinationOf({ pdfium, handle, pageCount }: OpenPdf, dest: number): Destination | undefined {
  const pageNo = dest && pdfium.api.FPDFDest_GetDestPageIndex(handle, dest) + 1;
  if (pageNo < 1 || pageNo > pageCount) return undefined;
  // Three flags, which read as zero or not also as floats, and then x, y and zoom.
  const [, hasY, , x, y] =
    pdfium.floats(6, (at) => {
      pdfium.heap.fill(0, at, at + 24);
      return pdfium.api.FPDFDest_GetLocationInPage(dest, at, at + 4, at + 8, at + 12, at + 16, at + 20);
    }) ?? [];
  return { pageNo, point: hasY ? { x, y } : undefined };
}

/** Actions of any other kind, such as running a script or opening a file, lead nowhere. */
function linkOf(pdf: OpenPdf, action: number, dest: number): PdfLink {
  const { api } = pdf.pdfium;
  const type = action ? api.FPDFAction_GetType(action) : GO_TO_ACTION;
  if (type === URI_ACTION)
    return {
      url: pdf.pdfium.text('utf-8', (...buffer) => api.FPDFAction_GetURIPath(pdf.handle, action, ...buffer)),
    };
  return { destination: type === GO_TO_ACTION ? destinationOf(pdf, dest) : undefined };
}

export function linkAt(pdf: OpenPdf, shown: ShownPage, point: Point): PdfLink | null {
  const { api } = pdf.pdfium;
  const { x, y } = mapPoint(pdf.matrixOf(shown), point);
  const link = api.FPDFLink_GetLinkAtPoint(pdf.page(shown.pageNo), x, y);
  return link ? linkOf(pdf, api.FPDFLink_GetAction(link), api.FPDFLink_GetDest(pdf.handle, link)) : null;
}

export function readOutline(pdf: OpenPdf): OutlineItem[] {
  const { pdfium, handle } = pdf;
  const { api } = pdfium;
  const items: OutlineItem[] = [];
  // A damaged outline can lead in a circle.
  const seen = new Set([0]);
  const readChildren = (parent: number, depth: number): void => {
    let item = api.FPDFBookmark_GetFirstChild(handle, parent);
    for (
      ;
      !seen.has(item) && items.length < OUTLINE_MAX.items;
      item = api.FPDFBookmark_GetNextSibling(handle, item)
    ) {
      seen.add(item);
      items.push({
        title: pdfium.text('utf-16le', (...buffer) => api.FPDFBookmark_GetTitle(item, ...buffer)).trim(),
        depth,
        link: linkOf(pdf, api.FPDFBookmark_GetAction(item), api.FPDFBookmark_GetDest(handle, item)),
      });
      if (depth < OUTLINE_MAX.depth) readChildren(item, depth + 1);
    }
  };
  readChildren(0, 0);
  return items;
}
