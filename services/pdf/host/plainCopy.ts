import { PDFDict, PDFDocument, PDFRef, ParseSpeeds } from '@cantoo/pdf-lib';

import { makeLooks } from './annotations';
import { OpenPdf } from './OpenPdf';
import type { Pdfium } from './Pdfium';

export interface Protection {
  readonly password: string;
  readonly permissions: number;
}

/** A decrypted copy that pdf-lib can edit, with its pages in the order in which PDFium shows them. */
export interface PlainCopy {
  readonly document: PDFDocument;
  readonly pageRefs: readonly PDFRef[];
  readonly protection?: Protection;
}

function withPdf<Result>(pdf: OpenPdf, work: (pdf: OpenPdf) => Result): Result {
  try {
    return work(pdf);
  } finally {
    pdf.close();
  }
}

/**
 * PDFium does the decrypting, since pdf-lib's own corrupts AES-256 files. On the pages in `shownPageNos`, annotations
 * that have no look of their own get the one that the screen shows.
 */
export async function plainCopy(
  original: OpenPdf,
  password = '',
  shownPageNos: readonly number[] = [],
): Promise<PlainCopy> {
  const { api } = original.pdfium;
  const copy = new OpenPdf(original.pdfium, original.bytes.slice(), password);
  const { bytes, ...facts } = withPdf(copy, ({ handle, pageCount }) => {
    const protection = api.EPDF_IsEncrypted(handle)
      ? { password, permissions: api.FPDF_GetDocUserPermissions(handle) }
      : undefined;
    if (protection) api.EPDF_RemoveEncryption(handle);
    const pageRefs = Array.from({ length: pageCount }, (_, index) =>
      PDFRef.of(api.EPDFDoc_GetPageObjectNumberByIndex(handle, index)),
    );
    for (const pageNo of shownPageNos) makeLooks(copy.pdfium, handle, pageNo - 1, () => copy.page(pageNo));
    return { protection, pageRefs, bytes: copy.save() };
  });
  const document = await PDFDocument.load(bytes, { updateMetadata: false, parseSpeed: ParseSpeeds.Fastest });
  return { document, ...facts };
}

export function sourcePage({ document, pageRefs }: PlainCopy, pageNo: number): PDFDict | undefined {
  const page = document.context.lookup(pageRefs[pageNo - 1]);
  return page instanceof PDFDict ? page : undefined;
}

/** The original's owner password is unknown, so the copy gets one that nobody knows, and its limits hold. */
export function protect(
  pdfium: Pdfium,
  bytes: Uint8Array,
  { password, permissions }: Protection,
): Uint8Array {
  const owner = crypto.getRandomValues(new Uint32Array(4)).join('');
  return withPdf(new OpenPdf(pdfium, bytes), (pdf) => {
    if (!pdfium.api.EPDF_SetEncryption(pdf.handle, password, owner, permissions))
      throw new Error('unsupportedProtection');
    return pdf.save();
  });
}
