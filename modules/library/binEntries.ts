import type { Id } from '@/engine/model/ids';
import { forgetNotebook, withNotebook } from '@/modules/notebook';
import { i18n } from '@/services/i18n';
import {
  listBinnedPages,
  purgeNotebook,
  purgePage,
  setNotebookBinned,
  type BinnedPage,
} from '@/services/storage/bin';
import type { StoredNotebook } from '@/services/storage/notebooks';

export interface BinEntry {
  readonly id: Id;
  readonly title: string;
  readonly deletedAt: number;
  restore(): Promise<unknown>;
  purge(): Promise<void>;
}

const notebookEntry = ({ id, title }: StoredNotebook, deletedAt: number): BinEntry => ({
  id,
  title,
  deletedAt,
  restore: () => setNotebookBinned(id, false),
  async purge() {
    await purgeNotebook(id);
    forgetNotebook(id);
  },
});

const pageEntry = ({ notebookId, page, deletedAt }: BinnedPage, title: string): BinEntry => ({
  id: page.id,
  title: i18n.t('bin.pageOf', { title }),
  deletedAt,
  restore: () => withNotebook(notebookId, ({ document }) => document.edit({ putPages: [page] })),
  async purge() {
    await purgePage(notebookId, page.id);
    // Its undo history would otherwise bring the page back empty.
    forgetNotebook(notebookId);
  },
});

/** Binned notebooks, and the binned pages of the others, the latest first. */
export async function readBin(notebooks: readonly StoredNotebook[]): Promise<BinEntry[]> {
  const byId = new Map(notebooks.map((notebook) => [notebook.id, notebook]));
  const pages = (await listBinnedPages()).flatMap((binned) => {
    const notebook = byId.get(binned.notebookId);
    return notebook && !notebook.deletedAt ? pageEntry(binned, notebook.title) : [];
  });
  const binned = notebooks.flatMap((notebook) =>
    notebook.deletedAt ? notebookEntry(notebook, notebook.deletedAt) : [],
  );
  return [...binned, ...pages].sort((a, b) => b.deletedAt - a.deletedAt);
}
