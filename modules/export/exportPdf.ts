import type { NotebookDocument } from '@/engine/document/NotebookDocument';
import { linkAreasOf } from '@/engine/links/linkAreas';
import { newId, type Id } from '@/engine/model/ids';
import type { Page } from '@/engine/model/page';
import { drawingOf } from '@/engine/objects/operations';
import { backdropOf } from '@/engine/paper/backdrop';
import { measurePages } from '@/modules/pdf';
import { CHUNK_BYTES, type Chunks } from '@/services/files/types';
import { askHost } from '@/services/pdf/askHost';
import type { ExportPlan, PdfFile } from '@/services/pdf/protocol';
import { storedPdf } from '@/services/pdf/storedPdfs';
import { pagesWorthReading } from '@/services/storage/barePages';

import { OpConverter } from './OpConverter';

export interface PdfExport {
  readonly pageIds: readonly Id[];
  readonly includePaper: boolean;
  readonly signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
  /** Takes the finished file, and the password that opens it. */
  deliver(chunks: Chunks, password?: string): Promise<void>;
}

/** The share of the progress bar that the pages fill. The rest is for writing the file. */
const PAGES_SHARE = 0.85;

async function* fileChunks(exportId: string, length: number): Chunks {
  for (let start = 0; start < length; start += CHUNK_BYTES)
    yield await askHost('readExport', exportId, start, start + CHUNK_BYTES);
}

/** Reads the open document, a page at a time. Once `signal` is aborted, it ends and delivers nothing. */
export async function exportPdf(document: NotebookDocument, job: PdfExport): Promise<void> {
  const { signal } = job;
  const notebook = document.notebook.get();
  const source = notebook.sourcePdfAssetId ? await storedPdf(notebook.sourcePdfAssetId) : undefined;
  if (source) await measurePages(document, source);
  const pages = job.pageIds.flatMap((id) => document.page(id) ?? []);
  const worthReading = await pagesWorthReading(document);
  const exportId = newId();
  const converter = new OpConverter(exportId);

  const markPage = async (page: Page, index: number): Promise<void> => {
    const objects = worthReading.has(page.id)
      ? await document.withPages([page.id], ([content]) => content.all())
      : [];
    const paper = job.includePaper ? page : { ...page, paper: 'blank' as const };
    // A PDF page is its own backdrop.
    const backdrop = source && page.pdfPageNo ? [] : backdropOf(paper, notebook);
    const ops = await converter.convert([
      ...backdrop,
      ...objects.flatMap((object) => drawingOf(object, page)),
    ]);
    const links = linkAreasOf(page, objects, pages).map((link) => ({
      rect: link.rect,
      target: 'url' in link ? link.url : pages.findIndex(({ id }) => id === link.pageId),
    }));
    if (ops.length || links.length) await askHost('markPage', exportId, index, { ops, links });
  };
  try {
    await askHost('beginExport', exportId, planOf(notebook.title, pages, worthReading, source));
    for (const [index, page] of pages.entries()) {
      if (signal.aborted) return;
      await markPage(page, index);
      job.onProgress(((index + 1) / pages.length) * PAGES_SHARE);
    }
    const length = await askHost('finishExport', exportId);
    if (!signal.aborted) await job.deliver(fileChunks(exportId, length), source?.password);
  } finally {
    await askHost('endExport', exportId);
  }
}

const planOf = (
  title: string,
  pages: readonly Page[],
  marked: ReadonlySet<Id>,
  source?: PdfFile,
): ExportPlan => ({
  title,
  source,
  pages: pages.map(({ id, width, height, pdfPageNo }) => ({
    width,
    height,
    pageNo: pdfPageNo,
    mayHaveMarks: marked.has(id),
  })),
});
