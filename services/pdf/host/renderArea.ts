import { heightOf, widthOf, type Rect } from '@/engine/geometry/rect';

import type { ShownPage } from '../protocol';
import type { OpenPdf } from './OpenPdf';

const FOUR_CHANNELS = 4;
const WITH_ANNOTATIONS = 0x01;
const AS_RGBA = 0x10;

/** The RGBA pixels of a part of a page that is `shown` pixels large, on white. */
export function renderArea(pdf: OpenPdf, shown: ShownPage, area: Rect): Uint8Array {
  const { pdfium } = pdf;
  const { api } = pdfium;
  const page = pdf.page(shown.pageNo);
  const [width, height] = [widthOf(area), heightOf(area)];
  const size = width * height * 4;
  return pdfium.withMemory(size, (pointer) => {
    pdfium.heap.fill(0xff, pointer, pointer + size);
    const bitmap = api.FPDFBitmap_CreateEx(width, height, FOUR_CHANNELS, pointer, width * 4);
    const view = [-area.minX, -area.minY, shown.width, shown.height, 0, WITH_ANNOTATIONS | AS_RGBA] as const;
    api.FPDF_RenderPageBitmap(bitmap, page, ...view);
    api.FPDF_FFLDraw(pdf.form, bitmap, page, ...view);
    api.FPDFBitmap_Destroy(bitmap);
    return pdfium.heap.slice(pointer, pointer + size);
  });
}
