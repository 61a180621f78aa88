import { download, pageReady, pickFiles, press } from './app';

export const pickPdf = (page, buffer, name = 'Course.pdf') =>
  pickFiles(page, 'Import PDF', { name, mimeType: 'application/pdf', buffer });

/** From the Library (or a blank tab) to the Editor of an imported PDF. */
export async function importPdf(page, buffer, name?) {
  if (page.url() === 'about:blank') await page.goto('/');
  await pickPdf(page, buffer, name);
  await pageReady(page);
}

export async function exportPdf(page) {
  await press(page, 'Export');
  return download(page, 'Export PDF');
}
