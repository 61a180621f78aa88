import { PDFName, PDFNumber } from '@cantoo/pdf-lib';

import { PAGE_DIMENSIONS } from '@/constants/paper';
import { PDF_PAGE_MAX_SIDE } from '@/constants/pdf';
import type { Size } from '@/engine/pdf/pageSpace';

import type { OpenPdf } from './OpenPdf';
import { plainCopy, sourcePage } from './plainCopy';

const USER_UNIT = Array.from('/UserUnit', (character) => character.charCodeAt(0));
/** A page this small on both sides is likely to be measured in some larger unit. */
const SUSPICIOUS_SIDE = 144;

const unitsByPdf = new WeakMap<OpenPdf, readonly number[]>();

function mentionsUserUnit(bytes: Uint8Array): boolean {
  const capital = USER_UNIT[1];
  for (let at = bytes.indexOf(capital); at >= 0; at = bytes.indexOf(capital, at + 1)) {
    if (USER_UNIT.every((byte, offset) => bytes[at - 1 + offset] === byte)) return true;
  }
  return false;
}

async function readUnits(pdf: OpenPdf, password?: string): Promise<number[]> {
  const copy = await plainCopy(pdf, password);
  return copy.pageRefs.map((_, index) => {
    const unit = sourcePage(copy, index + 1)?.lookup(PDFName.of('UserUnit'));
    return unit instanceof PDFNumber && unit.asNumber() > 0 ? unit.asNumber() : 1;
  });
}

/** Sizes as shown: cropped, turned and in points. A page that cannot be read is given as Letter. */
export async function pageSizes(
  pdf: OpenPdf,
  firstPageNo: number,
  count: number,
  password?: string,
): Promise<Size[]> {
  const { pdfium } = pdf;
  const { letter } = PAGE_DIMENSIONS;
  const sizes = Array.from(
    { length: Math.min(count, pdf.pageCount - firstPageNo + 1) },
    (_, at) =>
      pdfium.floats(2, (pointer) =>
        pdfium.api.FPDF_GetPageSizeByIndexF(pdf.handle, firstPageNo - 1 + at, pointer),
      ) ?? [letter.width, letter.height],
  );

  // PDFium ignores UserUnit, and parsing the file again takes long, so that is done only on a sign of one.
  let units = unitsByPdf.get(pdf);
  if (!units?.length) {
    const isTiny = sizes.some((sides) => Math.max(...sides) < SUSPICIOUS_SIDE);
    units = isTiny || (!units && mentionsUserUnit(pdf.bytes)) ? await readUnits(pdf, password) : [];
    unitsByPdf.set(pdf, units);
  }
  return sizes.map((sides, at) => {
    const unit = Math.min(units[firstPageNo - 1 + at] ?? 1, PDF_PAGE_MAX_SIDE / Math.max(...sides));
    const [width, height] = sides.map((side) => Math.max(1, Math.round(side * unit * 1000) / 1000));
    return { width, height };
  });
}
