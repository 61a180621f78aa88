import { LRUCache } from 'lru-cache';

import type { Matrix } from '@/engine/geometry/matrix';
import { pageToPdf } from '@/engine/pdf/pageSpace';

import type { PdfFault, ShownPage } from '../protocol';
import { reframeDrawings } from './annotations';
import type { Pdfium } from './Pdfium';

const PAGES_KEPT = 6;
/** Opening costs more the more pages there are, so a long file is opened afresh only so many times in one pass. */
const REOPEN = { afterPages: 64, timesAPass: 32 };
const LOAD_ERRORS: Partial<Record<number, PdfFault>> = { 4: 'password', 5: 'unsupportedProtection' };
/** Readers accept a header anywhere in this many bytes. */
const HEADER_REACH = 1024;

const hasHeader = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(0, HEADER_REACH)).includes('%PDF-');

/** A document in PDFium's memory, with its most recently used pages. */
export class OpenPdf {
  handle: number;
  readonly pageCount: number;
  private readonly pointer: number;
  private readonly size: number;
  private pagesLoaded = 0;
  private forms?: { info: number; handle: number };
  private readonly pages = new LRUCache<number, number>({
    max: PAGES_KEPT,
    dispose: (page) => {
      this.pdfium.api.FORM_OnBeforeClosePage(page, this.form);
      this.pdfium.api.FPDF_ClosePage(page);
    },
  });

  constructor(
    readonly pdfium: Pdfium,
    bytes: Uint8Array,
    private readonly password = '',
  ) {
    const { api } = pdfium;
    this.size = bytes.length;
    this.pointer = pdfium.allocate(this.size);
    pdfium.heap.set(bytes, this.pointer);
    this.handle = api.FPDF_LoadMemDocument(this.pointer, this.size, password);
    this.pageCount = this.handle && api.FPDF_GetPageCount(this.handle);
    if (this.pageCount > 0) return;
    const known = this.handle ? undefined : LOAD_ERRORS[api.FPDF_GetLastError()];
    this.close();
    throw new Error(known ?? (hasHeader(bytes) ? 'damaged' : 'notPdf'));
  }

  /** The file as it was opened. Valid only until the next call into PDFium. */
  get bytes(): Uint8Array {
    return this.pdfium.heap.subarray(this.pointer, this.pointer + this.size);
  }

  /** The environment that draws form fields. */
  get form(): number {
    if (!this.forms) {
      const info = this.pdfium.api.PDFiumExt_OpenFormFillInfo();
      this.forms = { info, handle: this.pdfium.api.PDFiumExt_InitFormFillEnvironment(this.handle, info) };
    }
    return this.forms.handle;
  }

  /** One page can be damaged in a file that otherwise reads. */
  canRead(pageNo: number): boolean {
    return this.load(pageNo) !== 0;
  }

  page(pageNo: number): number {
    const page = this.load(pageNo);
    if (!page) throw new Error('damaged');
    return page;
  }

  /**
   * PDFium keeps every object that it has parsed, pictures included, until the document closes. This opens it afresh
   * once many pages have been read, after which no earlier handle is valid.
   */
  shedParsed(): void {
    if (this.pagesLoaded < Math.max(REOPEN.afterPages, this.pageCount / REOPEN.timesAPass)) return;
    this.closeDocument();
    this.handle = this.pdfium.api.FPDF_LoadMemDocument(this.pointer, this.size, this.password);
    this.pagesLoaded = 0;
  }

  /** From points on the page as it is shown to the PDF's own coordinates. */
  matrixOf(shown: ShownPage): Matrix {
    const { api } = this.pdfium;
    const page = this.page(shown.pageNo);
    const box = this.pdfium.rect((pointer) => api.FPDF_GetPageBoundingBox(page, pointer));
    if (!box) throw new Error('damaged');
    return pageToPdf(shown, box, api.FPDFPage_GetRotation(page));
  }

  /** The document written afresh, which repairs what PDFium could read past. */
  save(): Uint8Array {
    const { pdfium } = this;
    const writer = pdfium.api.PDFiumExt_OpenFileWriter();
    try {
      if (!pdfium.api.PDFiumExt_SaveAsCopy(this.handle, writer)) throw new Error('damaged');
      const size = pdfium.api.PDFiumExt_GetFileWriterSize(writer);
      return pdfium.withMemory(size, (pointer) => {
        pdfium.api.PDFiumExt_GetFileWriterData(writer, pointer, size);
        return pdfium.heap.slice(pointer, pointer + size);
      });
    } finally {
      pdfium.api.PDFiumExt_CloseFileWriter(writer);
    }
  }

  close(): void {
    this.closeDocument();
    this.pdfium.free(this.pointer);
  }

  private load(pageNo: number): number {
    let page = this.pages.get(pageNo);
    if (page) return page;
    page = this.pdfium.api.FPDF_LoadPage(this.handle, pageNo - 1);
    if (!page) return 0;
    reframeDrawings(this.pdfium, page);
    this.pdfium.api.FORM_OnAfterLoadPage(page, this.form);
    this.pages.set(pageNo, page);
    this.pagesLoaded++;
    return page;
  }

  private closeDocument(): void {
    const { api } = this.pdfium;
    this.pages.clear();
    if (this.forms) {
      api.PDFiumExt_ExitFormFillEnvironment(this.forms.handle);
      api.PDFiumExt_CloseFormFillInfo(this.forms.info);
    }
    this.forms = undefined;
    if (this.handle) api.FPDF_CloseDocument(this.handle);
  }
}
