import { PAGES_MEASURED_AT_IMPORT } from '@/constants/pdf';
import type { NotebookDocument } from '@/engine/document/NotebookDocument';
import { withTrueSizes } from '@/engine/pdf/guessedSizes';
import { askHost } from '@/services/pdf/askHost';
import type { PdfFile } from '@/services/pdf/protocol';

/** Few enough that the tiles in view are not kept waiting behind them. */
const PAGES_A_CALL = 100;

/**
 * Corrects the sizes that import guessed. It runs whenever the notebook is opened or exported, so that an app that
 * was closed half-way catches up. Rejects if the file does not open.
 */
export async function measurePages(document: NotebookDocument, file: PdfFile): Promise<void> {
  const pageCount = await askHost('pageCount', file);
  if (pageCount <= PAGES_MEASURED_AT_IMPORT) return;
  const [guess] = await askHost('pageSizes', file, PAGES_MEASURED_AT_IMPORT, 1);
  for (let first = PAGES_MEASURED_AT_IMPORT + 1; first <= pageCount; first += PAGES_A_CALL) {
    const sizes = await askHost('pageSizes', file, first, PAGES_A_CALL);
    const putPages = withTrueSizes(document.pages.get(), guess, sizes, first);
    // Not the user's edit, so not theirs to undo.
    if (putPages.length) await document.receive({ putPages });
  }
}
