import { Signal } from '@/engine/events';
import type { Rect } from '@/engine/geometry/rect';
import type { Id } from '@/engine/model/ids';
import type { Notebook } from '@/engine/model/notebook';
import type { Page } from '@/engine/model/page';
import type { PageText } from '@/engine/pdf/pageText';

import { assetUri } from '../storage/assets';
import { askHost } from './askHost';
import { bundledUri } from './bundledFiles';
import type { PdfFile, Pixels, ShownPage } from './protocol';

/** Passwords are never written down: they last until the app closes. */
const passwords = new Map<Id, string>();

/** The password of this asset has just become known. */
export const pdfUnlocked = new Signal<Id>();

export const storedPdf = async (assetId: Id): Promise<PdfFile> => ({
  uri: await assetUri(assetId),
  password: passwords.get(assetId),
});

export function rememberPassword(assetId: Id, password: string): void {
  passwords.set(assetId, password);
  pdfUnlocked.emit(assetId);
}

/** `page` and `area` are in whole pixels. */
export async function renderPdfArea(assetId: Id, page: ShownPage, area: Rect): Promise<Pixels> {
  const file = await storedPdf(assetId);
  for (;;) {
    const rendering = await askHost('render', file, page, area);
    if ('pixels' in rendering) return rendering.pixels;
    // Offline, the font may be out of reach. The rest of the page is still worth showing.
    await askHost('addFont', rendering.needsFont, await bundledUri(rendering.needsFont)).catch(() => {});
  }
}

export const whenUnlocked = (assetId: Id): Promise<void> =>
  new Promise((resolve) => {
    if (passwords.has(assetId)) return resolve();
    const unsubscribe = pdfUnlocked.subscribe((unlocked) => {
      if (unlocked !== assetId) return;
      unsubscribe();
      resolve();
    });
  });

/** Rejects with the fault `password` while the file is locked. `pdfUnlocked` says when to try again. */
export const readPdfText = async (assetId: Id, pageNo: number): Promise<string> =>
  askHost('plainText', await storedPdf(assetId), pageNo);

/** The file and the page in it that a notebook's page shows, if it shows one. */
export async function pdfBehind(
  { sourcePdfAssetId }: Notebook,
  { pdfPageNo, width, height }: Page,
): Promise<[PdfFile, ShownPage] | undefined> {
  if (!sourcePdfAssetId || !pdfPageNo) return undefined;
  return [await storedPdf(sourcePdfAssetId), { pageNo: pdfPageNo, width, height }];
}

/** The same text as `readPdfText` gives, with where it lies on the page. */
export async function readPlacedPdfText(notebook: Notebook, page: Page): Promise<PageText> {
  const behind = await pdfBehind(notebook, page);
  return behind ? askHost('placedText', ...behind) : { text: '', boxes: [] };
}
