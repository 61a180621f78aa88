import { COVER_COLORS } from '@/constants/paper';
import { PAGES_MEASURED_AT_IMPORT, PDF_MAX_MEGABYTES, PDF_MAX_PAGES } from '@/constants/pdf';
import { fittedTitle, newNotebook } from '@/engine/library/newNotebook';
import type { Id } from '@/engine/model/ids';
import { pdfPageSetups } from '@/engine/pdf/guessedSizes';
import type { Chunks, IncomingFile } from '@/services/files/types';
import { i18n } from '@/services/i18n';
import { askHost } from '@/services/pdf/askHost';
import { rememberPassword } from '@/services/pdf/storedPdfs';
import { storeAsset } from '@/services/storage/assets';
import { storeBareNotebook } from '@/services/storage/barePages';

export const PDF_MIME = 'application/pdf';

const titleOf = (fileName: string): string =>
  fittedTitle(fileName.replace(/\.pdf$/i, '').trim()).trim() || i18n.t('pdf.untitled');

/** Makes a notebook of the file. Nothing is stored until the file has proved to open. */
export async function importPdf(
  picked: IncomingFile,
  password: string | undefined,
  onProgress: (share: number) => void,
): Promise<Id> {
  if (picked.size > PDF_MAX_MEGABYTES * 1024 * 1024)
    throw new Error(i18n.t('pdf.tooLarge', { megabytes: PDF_MAX_MEGABYTES }));
  const file = { uri: picked.uri, password };
  const pageCount = await askHost('pageCount', file);
  if (pageCount > PDF_MAX_PAGES) throw new Error(i18n.t('pdf.tooManyPages', { limit: PDF_MAX_PAGES }));

  let bytesRead = 0;
  async function* read(): Chunks {
    for await (const chunk of picked.chunks()) {
      // Storing reads the file twice.
      onProgress((bytesRead += chunk.length) / picked.size / 2);
      yield chunk;
    }
  }
  const [sizes, asset] = await Promise.all([
    askHost('pageSizes', file, 1, PAGES_MEASURED_AT_IMPORT),
    storeAsset(read, { kind: 'pdf', mime: PDF_MIME }),
  ]);
  // From here on the stored copy is read.
  await askHost('close', file);
  if (password) rememberPassword(asset.id, password);
  const contents = newNotebook(
    {
      title: titleOf(picked.name),
      coverColor: COVER_COLORS[0],
      paperDefault: 'blank',
      pageSize: 'a4',
      sourcePdfAssetId: asset.id,
    },
    pdfPageSetups(sizes, pageCount),
  );
  await storeBareNotebook(contents);
  return contents.notebook.id;
}
