import { PAGES_MEASURED_AT_IMPORT } from '@/constants/pdf';

import type { Page, PageSetup } from '../model/page';
import type { Size } from './pageSpace';

/** A page for each of the PDF's. Those that were not measured are guessed to be like the last that was. */
export const pdfPageSetups = (measured: readonly Size[], pageCount: number): PageSetup[] =>
  Array.from({ length: pageCount }, (_, at) => ({
    ...measured[Math.min(at, measured.length - 1)],
    pdfPageNo: at + 1,
  }));

const isSameSize = (a: Size, b: Size): boolean => a.width === b.width && a.height === b.height;

/** The pages that still have a wrongly guessed size, put right. `sizes` are those of the pages from `firstPageNo` on. */
export const withTrueSizes = (
  pages: readonly Page[],
  guess: Size,
  sizes: readonly Size[],
  firstPageNo: number,
): Page[] =>
  pages.flatMap((page) => {
    const pageNo = page.pdfPageNo ?? 0;
    const size = pageNo > PAGES_MEASURED_AT_IMPORT && sizes[pageNo - firstPageNo];
    return size && isSameSize(page, guess) && !isSameSize(page, size) ? { ...page, ...size } : [];
  });
