import { notify } from '@/components/notices';
import type { LibraryItem } from '@/engine/api/catalogue';
import { Watched } from '@/engine/events';
import type { Id } from '@/engine/model/ids';
import { openNotebookFile } from '@/modules/files';
import { importPdf } from '@/modules/pdf';
import { downloadEntry } from '@/services/api/catalogue';
import { describeFailure } from '@/services/api/describeFailure';
import type { IncomingFile } from '@/services/files/types';
import { i18n } from '@/services/i18n';

interface Download {
  /** Nothing once the file has arrived and is being stored, which cannot be cancelled. */
  readonly progress?: number;
  cancel(): void;
}

/** By item id. They go on while the user looks at something else. */
export const downloads = new Watched<Readonly<Record<string, Download | undefined>>>({});

/** Makes a new notebook of the item, offers to `open` it, and gives its id if all went well. */
export async function downloadItem(
  item: LibraryItem,
  open: (notebookId: Id) => void,
): Promise<Id | undefined> {
  if (downloads.get()[item.id]) return undefined;
  const controller = new AbortController();
  const { signal } = controller;
  const show = (download?: Download): void => downloads.set({ ...downloads.get(), [item.id]: download });
  const cancel = (): void => controller.abort();
  let isReceiving = true;
  // axios throttles progress, so a last report can come after the end.
  const onProgress = (bytes: number): void => {
    if (isReceiving) show({ cancel, progress: Math.min(1, bytes / (item.sizeBytes || 1)) });
  };
  const keep = (file: IncomingFile): Promise<Id> => {
    isReceiving = false;
    show({ cancel });
    return item.format === 'pdf' ? importPdf(file, undefined, () => {}) : openNotebookFile(file);
  };

  onProgress(0);
  try {
    const notebookId = await downloadEntry(item, keep, { signal, onProgress });
    notify({
      message: i18n.t('catalogue.added', { title: item.title }),
      action: { label: i18n.t('catalogue.open'), onPress: () => open(notebookId) },
    });
    return notebookId;
  } catch (error) {
    if (!signal.aborted) notify({ isError: true, message: describeFailure(error) });
    return undefined;
  } finally {
    isReceiving = false;
    show();
  }
}
