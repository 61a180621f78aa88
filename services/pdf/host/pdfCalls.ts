import { LRUCache } from 'lru-cache';

import { invert, mapPoint } from '@/engine/geometry/matrix';
import { heightOf, widthOf } from '@/engine/geometry/rect';

import type { PdfCalls, PdfFile } from '../protocol';
import { ExportFile } from '../writer/ExportFile';
import { FallbackFonts } from './FallbackFonts';
import { OpenPdf } from './OpenPdf';
import { pageSizes } from './pageSizes';
import type { Pdfium } from './Pdfium';
import { plainCopy, protect, type Protection } from './plainCopy';
import { linkAt, readOutline } from './readLinks';
import { placedText, plainText } from './readText';
import { renderArea } from './renderArea';
import type { Surroundings } from './surroundings';

/** The open notebook's file, and one that is being indexed. */
const FILES_KEPT = 2;

const keyOf = ({ uri, password = '' }: PdfFile): string => JSON.stringify([uri, password]);

interface Export {
  readonly file: ExportFile;
  readonly source?: PdfFile;
  readonly protection?: Protection;
  bytes?: Uint8Array;
}

/**
 * The host's side of every call. Calls must not overlap, since one may close a file that another has open.
 * `onSpent` says that this PDFium has grown for an export that is now over, and is best replaced.
 */
export function pdfCalls(pdfium: Pdfium, surroundings: Surroundings, onSpent: () => void): PdfCalls {
  const files = new LRUCache<string, OpenPdf>({ max: FILES_KEPT, dispose: (pdf) => pdf.close() });
  const fonts = new FallbackFonts(pdfium);
  const exports = new Map<string, Export>();

  async function open(file: PdfFile): Promise<OpenPdf> {
    const pdf =
      files.get(keyOf(file)) ?? new OpenPdf(pdfium, await surroundings.load(file.uri), file.password);
    files.set(keyOf(file), pdf);
    pdf.shedParsed();
    return pdf;
  }

  function exportNamed(exportId: string): Export {
    const found = exports.get(exportId);
    if (!found) throw new Error('stopped');
    return found;
  }

  return {
    start: async () => {},
    close: async (file) => void files.delete(keyOf(file)),
    pageCount: async (file) => (await open(file)).pageCount,
    pageSizes: async (file, first, count) => pageSizes(await open(file), first, count, file.password),
    async render(file, page, area) {
      const rgba = renderArea(await open(file), page, area);
      const needsFont = fonts.takeWanted();
      const size = { width: widthOf(area), height: heightOf(area) };
      return needsFont ? { needsFont } : { pixels: surroundings.packPixels(rgba, size) };
    },
    async addFont(script, uri) {
      if (fonts.has(script)) return;
      fonts.add(script, await surroundings.load(uri));
      // An open document remembers that it found no font.
      files.clear();
    },
    plainText: async (file, pageNo) => plainText(await open(file), pageNo),
    placedText: async (file, page) => placedText(await open(file), page),
    linkAt: async (file, page, point) => linkAt(await open(file), page, point),
    outline: async (file) => readOutline(await open(file)),
    locate: async (file, page, point) => mapPoint(invert((await open(file)).matrixOf(page)), point),

    async beginExport(exportId, plan) {
      const { source, pages } = plan;
      const marked = pages.flatMap(({ pageNo, mayHaveMarks }) => (pageNo && mayHaveMarks ? pageNo : []));
      const copy = source && (await plainCopy(await open(source), source.password, marked));
      const file = await ExportFile.begin(plan, copy, surroundings);
      exports.set(exportId, { file, source, protection: copy?.protection });
    },
    addExportFont: async (exportId, key, font) => exportNamed(exportId).file.embedder.addFont(key, font),
    async markPage(exportId, index, marks) {
      const { file, source } = exportNamed(exportId);
      const { pageNo, ...size } = file.plan.pages[index];
      const pdf = source && (await open(source));
      const toPdf = pageNo && pdf?.canRead(pageNo) ? pdf.matrixOf({ ...size, pageNo }) : undefined;
      await file.mark(index, marks, toPdf);
    },
    async finishExport(exportId) {
      const job = exportNamed(exportId);
      const plain = job.file.finish();
      job.bytes = job.protection ? protect(pdfium, plain, job.protection) : plain;
      return job.bytes.length;
    },
    readExport: async (exportId, start, end) =>
      exportNamed(exportId).bytes?.slice(start, end) ?? new Uint8Array(),
    async endExport(exportId) {
      const source = exports.get(exportId)?.source;
      exports.delete(exportId);
      if (source && !exports.size) onSpent();
    },
  };
}
